import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useToday } from '@/hooks/use-today';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatDueDate } from '@/lib/dates/date-labels';

import { IconLabel } from '../ui/icon-label';

function getLabelColor(dueDate: CalendarDate, today: CalendarDate, isDone: boolean): ColorName {
  if (isDone || dueDate > today) return 'textMuted';
  return dueDate === today ? 'warning' : 'danger';
}

interface Props {
  dueDate: CalendarDate;
  isDone: boolean;
}

export function DueDateLabel({ dueDate, isDone }: Props): ReactNode {
  const today = useToday();
  return (
    <IconLabel
      icon="calendar"
      variant="badge"
      text={formatDueDate(dueDate, today)}
      color={getLabelColor(dueDate, today, isDone)}
    />
  );
}
