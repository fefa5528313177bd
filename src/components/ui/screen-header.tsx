import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsHeaderHidden } from '@/hooks/use-is-header-hidden';

import { AppText } from './app-text';
import { BackButton } from './back-button';

type Props = PropsWithChildren<{ title: string; hasBackButton?: boolean }>;

export function ScreenHeader({ title, hasBackButton = false, children }: Props): ReactNode {
  if (useIsHeaderHidden()) return null;
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
