import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsSlow } from '@/hooks/use-is-slow';
import { usePalette } from '@/hooks/use-palette';

export function LoadingState(): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow();
  return (
    <View style={styles.container}>
      {isSlow && <ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
});
