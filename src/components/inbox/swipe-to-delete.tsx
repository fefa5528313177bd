import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from '../ui/icon';

const DELETE_THRESHOLD = 96;

type Props = PropsWithChildren<{
  isEnabled: boolean;
  /** Resolves to whether the row was deleted. If not, it slides back. */
  onDelete: () => Promise<boolean>;
}>;

export function SwipeToDelete({ isEnabled, onDelete, children }: Props): ReactNode {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleSwipe(): Promise<void> {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: palette.danger }]}>
          <Icon name="trash-2" color="onPrimary" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACING.xl },
});
