import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsSlow } from '@/hooks/use-is-slow';
import { usePalette } from '@/hooks/use-palette';

import { Backdrop } from './backdrop';
import { Dialog } from './dialog';

interface Props {
  title: string;
  fraction: number;
  /** Otherwise the dialog only blocks input at first, so that it does not flash during a fast operation. */
  isShownAtOnce: boolean;
}

export function ProgressDialog({ title, fraction, isShownAtOnce }: Props): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow();
  const percentage = Math.round(fraction * 100);
  if (!isSlow && !isShownAtOnce) return <Backdrop isTransparent />;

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
