import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SIZES } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/store/services-context';

import { AppPressable } from './app-pressable';
import { Icon } from './icon';

interface Props {
  label: string;
  isChecked: boolean;
  /** Without it, the checkbox is read-only. */
  onToggle?: () => void;
  /** Positions the box inside its touch target. */
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({ label, isChecked, onToggle, style }: Props): ReactNode {
  const palette = usePalette();
  const { playHapticFeedback, logError } = useServices();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: DURATIONS_MS.checkbox }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.6, { duration: DURATIONS_MS.checkbox }) }],
  }));

  function handlePress(): void {
    playHapticFeedback().catch(logError);
    onToggle?.();
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!onToggle}
      style={style}
      onPress={handlePress}
    >
      <View style={styles.box}>
        <View style={[styles.layer, styles.border, { borderColor: palette.outline }]} />
        <Animated.View style={[styles.layer, { backgroundColor: palette.primary }, fillStyle]}>
          <Icon name="check" size="small" color="onPrimary" />
        </Animated.View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZES.checkbox, height: SIZES.checkbox },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderCurve: 'continuous',
  },
  border: { borderWidth: 1.5 },
});
