import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { DURATIONS_MS } from '@/constants/layout';

import { ToastMessage } from './toast-message';

const TOAST_CONFIG: ToastConfig = {
  // The library mounts its initial type before anything has been shown.
  none: () => null,
  message: ({ props, isVisible }) => <ToastMessage content={props} isVisible={isVisible} />,
};

export function ToastHost(): ReactNode {
  const duration = useReducedMotion() ? 0 : DURATIONS_MS.row;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="none"
      position="bottom"
      // The library avoids the keyboard on iOS only, so ToastMessage positions itself.
      bottomOffset={0}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
