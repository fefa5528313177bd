import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

export function HelpText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="secondary" color="textMuted" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
