import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { TodayContext } from '@/hooks/use-today';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { useServices } from '@/store/services-context';

/** Updates the date at midnight, and on return to the app, because timers do not run in the background. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { getCurrentTime } = useServices();
  const [checkedAt, setCheckedAt] = useState(getCurrentTime);
  const today = toCalendarDate(checkedAt);

  useEffect(() => {
    function checkDate(): void {
      setCheckedAt(getCurrentTime());
    }
    const midnight = parseCalendarDate(addCalendarDays(today, 1));
    const timer = setTimeout(checkDate, midnight.getTime() - checkedAt.getTime());
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getCurrentTime, checkedAt, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
