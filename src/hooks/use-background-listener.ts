import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/**
 * Calls `listener` at the last moment at which the app is sure to run. iOS has no termination event, and Android
 * stops timers while paused, so `listener` must start its write at once.
 */
export function useBackgroundListener(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const stateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') notifyListener();
    });
    // Android's app switcher takes the focus without changing the state.
    const blurSubscription =
      Platform.OS === 'android' ? AppState.addEventListener('blur', () => notifyListener()) : undefined;
    return () => {
      stateSubscription.remove();
      blurSubscription?.remove();
    };
  }, []);
}
