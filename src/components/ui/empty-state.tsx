import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const TILE_SIZE = 88;

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: ReactNode;
  isError?: boolean;
}>;

export function EmptyState({ icon, title, message, isError = false, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: isError ? palette.dangerContainer : palette.primaryContainer },
        ]}
      >
        <Icon name={icon} size="illustration" color={isError ? 'danger' : 'primary'} />
      </View>
      <AppText role="heading" variant="dialogTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.buttons}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
    paddingBottom: 2.5 * SPACING.xxxl,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADII.sheet,
    borderBottomRightRadius: 2 * RADII.sheet,
    borderCurve: 'continuous',
  },
  text: { width: '100%', maxWidth: SIZES.maxDialogWidth, textAlign: 'center' },
  buttons: { gap: SPACING.sm, marginTop: SPACING.lg },
});
