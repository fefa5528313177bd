import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { HelpText } from '../ui/help-text';
import { SectionLabel } from '../ui/section-label';

type Props = PropsWithChildren<{ title: string; helpText?: string }>;

export function SettingsSection({ title, helpText, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <>
      <SectionLabel title={title} />
      <View style={[styles.card, { backgroundColor: palette.surface }]}>{children}</View>
      {helpText !== undefined && <HelpText>{helpText}</HelpText>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, borderRadius: RADII.card, borderCurve: 'continuous', overflow: 'hidden' },
});
