import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/colors';
import { BREAKPOINTS, RADII, SIZES, SPACING } from '@/constants/layout';
import { openNewNote } from '@/hooks/navigation';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { useInboxCounts } from '@/store/inbox/inbox-queries';

import { TabButton } from './tab-button';
import { AppPressable } from '../ui/app-pressable';
import { BlurPanel } from '../ui/blur-panel';
import { Icon } from '../ui/icon';

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export function BottomNavigation({ state, navigation }: Props): ReactNode {
  const bottom = useBottomMargin();
  const counts = useInboxCounts();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= BREAKPOINTS.tabIcons;
  const routeName = state.routes[state.index].name;

  return (
    <View style={[styles.container, { bottom }]}>
      <BlurPanel role="tablist" style={styles.tabBar}>
        <TabButton
          label="Notes"
          icon={hasIcons ? 'file-text' : undefined}
          isSelected={routeName === 'index'}
          onPress={() => navigation.navigate('index')}
        />
        <TabButton
          label="Inbox"
          icon={hasIcons ? 'inbox' : undefined}
          activeCount={counts?.active}
          isSelected={routeName === 'inbox'}
          onPress={() => navigation.navigate('inbox')}
        />
      </BlurPanel>
      <AppPressable
        aria-label="New note"
        color="primary"
        pressedColor="primaryPressed"
        style={styles.createButton}
        onPress={openNewNote}
      >
        <Icon name="plus" size="large" color="onPrimary" />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: SIZES.tabBar,
    pointerEvents: 'box-none',
  },
  tabBar: { flexDirection: 'row', padding: SPACING.xs },
  createButton: {
    width: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderBottomRightRadius: RADII.enlarged,
    boxShadow: FLOATING_SHADOW,
  },
});
