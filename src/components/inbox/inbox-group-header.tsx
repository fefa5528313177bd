import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { formatListTime } from '@/lib/dates/date-labels';
import type { Timestamp } from '@/lib/dates/timestamp';
import { useAppStore } from '@/store/app-store';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

interface Props {
  groupKey: string;
  title: string;
  noteUpdatedAt?: Timestamp;
  isCollapsed: boolean;
}

export const InboxGroupHeader = memo(function InboxGroupHeader({
  groupKey,
  title,
  noteUpdatedAt,
  isCollapsed,
}: Props): ReactNode {
  const { inboxCommands } = useAppStore();
  const { reportFailure } = useToast();
  const today = useToday();

  return (
    <AppPressable
      aria-label={`${title} group`}
      aria-expanded={!isCollapsed}
      style={styles.header}
      onPress={() => reportFailure(inboxCommands.setGroupCollapsed(groupKey, !isCollapsed))}
    >
      <AppText variant="button" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {noteUpdatedAt !== undefined && (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatListTime(noteUpdatedAt, today)}
        </AppText>
      )}
      <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size="small" color="textMuted" />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
});
