import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { parseDueDate } from '@/lib/actions/due-date';
import type { ExtractedAction } from '@/lib/actions/extract-actions';
import { formatItemText } from '@/lib/inbox/item-labels';
import { isRightToLeft } from '@/lib/text/text-direction';

import { ActionText } from './action-text';
import { PreviewContext } from './preview-context';
import { DueDateLabel } from '../due-dates/due-date-label';
import { Checkbox } from '../ui/checkbox';

export const ACTION_TEXT_MARGIN = (SIZES.touchTarget - TEXT_STYLES.previewBody.lineHeight) / 2;
const CHECKBOX_PADDING = (SIZES.touchTarget - SIZES.checkbox) / 2;

interface Props {
  action: ExtractedAction;
}

export function ActionBlock({ action }: Props): ReactNode {
  const { onToggleAction } = use(PreviewContext);
  const dueDate = parseDueDate(action.text);
  const isReversed = isRightToLeft(action.text);
  return (
    <View style={[styles.row, isReversed && styles.reversedRow]}>
      <Checkbox
        label={formatItemText(action.text)}
        isChecked={action.done}
        style={styles.checkbox}
        onToggle={onToggleAction && (() => onToggleAction(action))}
      />
      <View style={[styles.content, isReversed && styles.reversedContent]}>
        <ActionText text={action.text} isDone={action.done} variant="previewBody" />
        {dueDate !== null && <DueDateLabel dueDate={dueDate} isDone={action.done} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the margin, so that the box aligns with the text around it.
  row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -CHECKBOX_PADDING },
  reversedRow: { flexDirection: 'row-reverse', marginLeft: 0, marginRight: -CHECKBOX_PADDING },
  checkbox: { padding: CHECKBOX_PADDING },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: ACTION_TEXT_MARGIN,
    marginBottom: SPACING.xs,
  },
  reversedContent: { flexDirection: 'row-reverse' },
});
