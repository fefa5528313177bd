import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SEGMENT_SHADOW } from '@/constants/colors';
import { BREAKPOINTS, RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';

export type EditorMode = 'edit' | 'preview';

const SEGMENTS: { mode: EditorMode; label: string; icon: IconName }[] = [
  { mode: 'edit', label: 'Edit', icon: 'edit-3' },
  { mode: 'preview', label: 'Preview', icon: 'eye' },
];

interface Props {
  selectedMode: EditorMode;
  onSelect: (mode: EditorMode) => void;
}

export function ModeSwitch({ selectedMode, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const hasLabels = width / fontScale >= BREAKPOINTS.segmentLabels;
  const selectedStyle = { backgroundColor: palette.surfaceElevated, boxShadow: SEGMENT_SHADOW };

  return (
    <View role="tablist" style={[styles.control, { backgroundColor: palette.surface }]}>
      {SEGMENTS.map(({ mode, label, icon }) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'textPrimary' : 'textMuted';
        return (
          <AppPressable
            key={mode}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(mode)}
          >
            <View style={[styles.segment, hasLabels && styles.labelSegment, isSelected && selectedStyle]}>
              {hasLabels ? (
                <AppText variant="control" color={color}>
                  {label}
                </AppText>
              ) : (
                <Icon name={icon} size="field" color={color} />
              )}
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    borderRadius: RADII.segment,
    borderCurve: 'continuous',
  },
  labelSegment: { paddingHorizontal: SPACING.lg },
});
