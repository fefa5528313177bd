import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/layout';
import { navigateBack } from '@/hooks/navigation';

import { IconButton } from './icon-button';

export function BackButton(): ReactNode {
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      color="surface"
      style={styles.button}
      onPress={navigateBack}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderTopLeftRadius: RADII.enlarged },
});
