import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/use-today';
import { formatDueDate } from '@/lib/dates/date-labels';
import type { InboxItem } from '@/lib/inbox/inbox-item';
import { formatItemText, formatSourceLabel } from '@/lib/inbox/item-labels';

import { DueDateLabel } from '../due-dates/due-date-label';
import { ActionText } from '../preview/action-text';
import { AppPressable, type GestureAction } from '../ui/app-pressable';
import { IconLabel } from '../ui/icon-label';

const MAX_TEXT_LINES = 6;

interface Props {
  item: InboxItem;
  gestureActions: GestureAction[];
  onPress: () => void;
}

export function InboxItemDetails({ item, gestureActions, onPress }: Props): ReactNode {
  const today = useToday();
  const isQuickTodo = item.kind === 'quick';
  const sourceLabel = formatSourceLabel(item);
  const labelParts = [
    formatItemText(item.text),
    sourceLabel,
    item.dueDate && `due ${formatDueDate(item.dueDate, today)}`,
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={isQuickTodo ? 'Edits the text' : 'Opens the note at this line'}
      gestureActions={gestureActions}
      style={styles.details}
      onPress={onPress}
    >
      <ActionText text={item.text} isDone={item.done} variant="body" numberOfLines={MAX_TEXT_LINES} />
      <View style={styles.labels}>
        <IconLabel canShrink icon={isQuickTodo ? 'zap' : 'file-text'} text={sourceLabel} />
        {item.dueDate !== null && <DueDateLabel dueDate={item.dueDate} isDone={item.done} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
  labels: { flexDirection: 'row', gap: SPACING.md },
});
