import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIndicatorDelay } from '@/hooks/use-indicator-delay';
import { usePalette } from '@/hooks/use-palette';

export function LoadingState(): ReactNode {
  const palette = usePalette();
  const hasDelayElapsed = useIndicatorDelay();
  return (
    <View style={styles.container}>
      {hasDelayElapsed && <ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
});
