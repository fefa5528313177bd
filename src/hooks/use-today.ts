import { createContext } from 'react';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import { useRequiredContext } from '@/store/use-required-context';

export const TodayContext = createContext<CalendarDate | null>(null);

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
