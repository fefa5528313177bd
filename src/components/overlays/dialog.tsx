import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Backdrop, OVERLAY_ENTER_ANIMATION } from './backdrop';
import { AppText } from '../ui/app-text';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  message?: string;
  buttons?: ReactNode;
  onDismiss?: () => void;
}>;

export function Dialog({ title, subtitle, message, buttons, onDismiss, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Backdrop onDismiss={onDismiss} />
      <SafeAreaView style={styles.container}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={() => onDismiss?.()}
          entering={OVERLAY_ENTER_ANIMATION}
          style={[styles.dialog, { backgroundColor: palette.surfaceElevated }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="dialogTitle">
              {title}
            </AppText>
            {subtitle !== undefined && <AppText variant="cardTitle">{subtitle}</AppText>}
            {message !== undefined && (
              <AppText variant="secondary" color="textMuted">
                {message}
              </AppText>
            )}
            {children}
            {buttons && <View style={styles.buttons}>{buttons}</View>}
          </ScrollView>
        </Animated.View>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    maxHeight: '100%',
    borderRadius: RADII.sheet,
    borderCurve: 'continuous',
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});
