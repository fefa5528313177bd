import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

/** Gives a screen reader access to what a long press or a swipe does. */
export interface GestureAction {
  name: 'longpress' | 'delete';
  label: string;
  onActivate: () => void;
}

interface Props extends Omit<PressableProps, 'style' | 'onLongPress'> {
  color?: ColorName;
  /** Without it, the control dims while pressed. */
  pressedColor?: ColorName;
  /** An action named `longpress` also handles the gesture. */
  gestureActions?: GestureAction[];
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  color,
  pressedColor,
  gestureActions,
  style,
  ...pressableProps
}: Props): ReactNode {
  const palette = usePalette();

  function findHandler(actionName: string): (() => void) | undefined {
    return gestureActions?.find((action) => action.name === actionName)?.onActivate;
  }

  return (
    <Pressable
      role="button"
      accessibilityActions={gestureActions?.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={(event) => findHandler(event.nativeEvent.actionName)?.()}
      onLongPress={findHandler('longpress')}
      style={({ pressed }) => [
        styles.target,
        color && { backgroundColor: palette[color] },
        style,
        pressed && (pressedColor ? { backgroundColor: palette[pressedColor] } : styles.dimmed),
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, borderCurve: 'continuous' },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
