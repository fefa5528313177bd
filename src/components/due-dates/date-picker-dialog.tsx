import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppColorScheme } from '@/hooks/use-palette';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { useServices } from '@/store/services-context';

import { Dialog } from '../overlays/dialog';
import { Button } from '../ui/button';

interface Props {
  initialDate: CalendarDate;
  onClose: (date?: CalendarDate) => void;
}

export function DatePickerDialog({ initialDate, onClose }: Props): ReactNode {
  const { Picker, hasOwnDialog } = useServices().datePicker;
  const colorScheme = useAppColorScheme();
  const [date, setDate] = useState(initialDate);
  const picker = (
    <Picker
      date={date}
      colorScheme={colorScheme}
      onDateChange={hasOwnDialog ? onClose : setDate}
      onDismiss={() => onClose()}
    />
  );
  if (hasOwnDialog) return picker;

  return (
    <Dialog
      title="Pick a date"
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Set date" onPress={() => onClose(date)} />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </>
      }
    >
      <View style={styles.picker}>{picker}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
