import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { openNote } from '@/hooks/navigation';
import { usePalette } from '@/hooks/use-palette';
import { getItemKey, type InboxItem } from '@/lib/inbox/inbox-item';
import { formatItemText } from '@/lib/inbox/item-labels';

import { InboxItemDetails } from './inbox-item-details';
import { QuickTodoEditor } from './quick-todo-editor';
import { SwipeToDelete } from './swipe-to-delete';
import type { InboxItemActions } from './use-inbox-item-actions';
import type { GestureAction } from '../ui/app-pressable';
import { Checkbox } from '../ui/checkbox';

const CHECKBOX_COLUMN_WIDTH = SPACING.lg + SIZES.checkbox + SPACING.md;

interface Props {
  item: InboxItem;
  isFirst: boolean;
  isLast: boolean;
  isEditing: boolean;
  actions: InboxItemActions;
  onEditingChange: (itemKey: string, isEditing: boolean) => void;
}

export const InboxItemRow = memo(function InboxItemRow(props: Props): ReactNode {
  const { item, isFirst, isLast, isEditing, actions, onEditingChange } = props;
  const palette = usePalette();
  // The list recycles this row. The key resets the swipe offset and the inline edit for each item.
  const itemKey = getItemKey(item);
  const gestureActions: GestureAction[] = [
    { name: 'longpress', label: 'Set due date', onActivate: () => actions.showItemOptions(item) },
  ];
  if (item.kind === 'quick')
    gestureActions.push({ name: 'delete', label: 'Delete', onActivate: () => actions.deleteQuickTodo(item) });

  const content = (
    <View style={styles.content}>
      <Checkbox
        label={formatItemText(item.text)}
        isChecked={item.done}
        style={styles.checkbox}
        onToggle={() => actions.toggleItem(item)}
      />
      {item.kind === 'quick' && isEditing ? (
        <QuickTodoEditor item={item} onFinish={() => onEditingChange(itemKey, false)} />
      ) : (
        <InboxItemDetails
          item={item}
          gestureActions={gestureActions}
          onPress={() =>
            item.kind === 'quick' ? onEditingChange(itemKey, true) : openNote(item.noteId, item.lineIndex)
          }
        />
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.firstCard,
        isLast && styles.lastCard,
        { backgroundColor: palette.surface },
      ]}
    >
      {item.kind === 'quick' ? (
        <SwipeToDelete key={itemKey} isEnabled={!isEditing} onDelete={() => actions.deleteQuickTodo(item)}>
          {content}
        </SwipeToDelete>
      ) : (
        content
      )}
      {!isFirst && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderCurve: 'continuous' },
  firstCard: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCard: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  content: { flexDirection: 'row' },
  checkbox: { width: CHECKBOX_COLUMN_WIDTH, paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  separator: { position: 'absolute', top: 0, left: CHECKBOX_COLUMN_WIDTH, right: 0, height: 1 },
});
