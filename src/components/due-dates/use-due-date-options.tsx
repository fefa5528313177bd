import { useOverlay } from '@/hooks/use-overlay';
import { useToday } from '@/hooks/use-today';
import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatWeekdayAndDate } from '@/lib/dates/date-labels';

import { DatePickerDialog } from './date-picker-dialog';
import type { SheetOption } from '../overlays/option-row';
import type { IconName } from '../ui/icon';

const PRESETS: { label: string; icon: IconName; dayCount: number }[] = [
  { label: 'Today', icon: 'sun', dayCount: 0 },
  { label: 'Tomorrow', icon: 'sunrise', dayCount: 1 },
  { label: 'Next week', icon: 'fast-forward', dayCount: 7 },
];

type OptionFactory = (
  currentDate: CalendarDate | null,
  onChange: (dueDate: CalendarDate | null) => void,
) => SheetOption[];

/** The due date choices that the toolbar and the Inbox share. */
export function useDueDateOptions(): OptionFactory {
  const { requestValue } = useOverlay();
  const today = useToday();

  return (currentDate, onChange) => {
    async function pickDate(): Promise<void> {
      const date = await requestValue<CalendarDate>((closeOverlay) => (
        <DatePickerDialog initialDate={currentDate ?? today} onClose={closeOverlay} />
      ));
      if (date) onChange(date);
    }

    const options = PRESETS.map(({ label, icon, dayCount }): SheetOption => {
      const date = addCalendarDays(today, dayCount);
      return { label, icon, detail: formatWeekdayAndDate(date, today), onSelect: () => onChange(date) };
    });
    options.push({ label: 'Pick a date', icon: 'calendar', onSelect: pickDate });
    if (currentDate !== null)
      options.push({ label: 'Remove date', icon: 'x-circle', onSelect: () => onChange(null) });
    return options;
  };
}
