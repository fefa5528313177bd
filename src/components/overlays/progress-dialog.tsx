import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIndicatorDelay } from '@/hooks/use-indicator-delay';
import { usePalette } from '@/hooks/use-palette';

import { Backdrop } from './backdrop';
import { Dialog } from './dialog';

interface Props {
  title: string;
  fraction: number;
  /** Otherwise the dialog only blocks input at first, so that it does not flash during a fast operation. */
  isShownImmediately: boolean;
}

export function ProgressDialog({ title, fraction, isShownImmediately }: Props): ReactNode {
  const palette = usePalette();
  const hasDelayElapsed = useIndicatorDelay();
  const percentage = Math.round(fraction * 100);
  if (!hasDelayElapsed && !isShownImmediately) return <Backdrop isTransparent />;

  return (
    <Dialog title={title} message="Keep Jotick open until this finishes.">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.track, { backgroundColor: palette.separator }]}
      >
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: palette.primary }]} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: SPACING.sm, borderRadius: SPACING.xxs, overflow: 'hidden' },
  fill: { height: SPACING.sm, minWidth: SPACING.sm },
});
