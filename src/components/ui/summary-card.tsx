import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';

interface Props extends ComponentProps<typeof AppPressable> {
  titleIcon?: ReactNode;
  title: ReactNode;
  caption: string;
  description: ReactNode;
  badge?: ReactNode;
}

/** The two-line card of a note or a version in a list. */
export function SummaryCard({
  titleIcon,
  title,
  caption,
  description,
  badge,
  ...pressableProps
}: Props): ReactNode {
  return (
    <AppPressable color="surface" pressedColor="surfacePressed" style={styles.card} {...pressableProps}>
      <View style={styles.line}>
        {titleIcon}
        <AppText variant="cardTitle" numberOfLines={1} style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.text}>
          {description}
        </AppText>
        {badge}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xxs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SPACING.xl },
  text: { flex: 1 },
});
