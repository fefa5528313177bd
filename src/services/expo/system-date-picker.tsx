import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/colors';
import { parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';

import type { DatePickerProps, DatePickerService } from '../app-services';

function SystemDatePicker({ date, colorScheme, onDateChange, onDismiss }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseCalendarDate(date)}
      accentColor={PALETTES[colorScheme].primary}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedDate) => onDateChange(toCalendarDate(selectedDate))}
      onDismiss={onDismiss}
    />
  );
}

export const systemDatePicker: DatePickerService = {
  hasOwnDialog: Platform.OS === 'android',
  Picker: SystemDatePicker,
};
