import { useEffect, useEffectEvent } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

export function useKeyboardShownListener(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => notifyListener());
    return () => subscription.remove();
  }, []);
}
