import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/colors';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/constants/layout';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { usePalette } from '@/hooks/use-palette';

import { Backdrop } from './backdrop';
import { OptionRow, type SheetOption } from './option-row';
import { AppText } from '../ui/app-text';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.sheet };

export interface SheetContent {
  title?: string;
  subtitle?: string;
  options: SheetOption[];
}

interface Props extends SheetContent {
  onClose: (selectedOption?: SheetOption) => void;
}

export function OptionSheet({ title, subtitle, options, onClose }: Props): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(SPACING.lg, (width - SIZES.maxSheetWidth) / 2);

  return (
    <>
      <Backdrop onDismiss={onClose} />
      <BottomSheet
        detached
        enablePanDownToClose
        // By default the whole sheet is a single element for a screen reader.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        animationConfigs={ANIMATION_CONFIG}
        topInset={useSafeAreaInsets().top + SPACING.lg}
        bottomInset={useBottomMargin()}
        style={[styles.sheet, { marginHorizontal, backgroundColor: palette.surfaceElevated }]}
        onClose={() => onClose()}
      >
        <BottomSheetScrollView showsVerticalScrollIndicator={false}>
          <View
            role="dialog"
            aria-label={title ?? 'Menu'}
            onAccessibilityEscape={() => onClose()}
            style={styles.content}
          >
            {title !== undefined && (
              <View style={styles.header}>
                <AppText role="heading" variant="cardTitle" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
            )}
            {options.map((option) => (
              <OptionRow key={option.label} option={option} onPress={() => onClose(option)} />
            ))}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADII.sheet, borderCurve: 'continuous', boxShadow: FLOATING_SHADOW },
  content: { padding: SPACING.sm },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
