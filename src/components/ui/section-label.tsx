import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

interface Props {
  title: string;
}

export function SectionLabel({ title }: Props): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" color="textMuted" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
