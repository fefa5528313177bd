import { PALETTES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import type { DatePickerProps } from '@/services/app-services';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ date, colorScheme, onDateChange }: DatePickerProps): ReactNode {
  const palette = PALETTES[colorScheme];
  return (
    <input
      type="date"
      aria-label="Due date"
      max="9999-12-31"
      defaultValue={date}
      onChange={(event) => event.target.value !== '' && onDateChange(event.target.value)}
      style={{
        alignSelf: 'stretch',
        padding: SPACING.md,
        border: 0,
        borderRadius: RADII.card,
        font: `16px ${FONTS.regular}`,
        color: palette.textPrimary,
        background: palette.surface,
        colorScheme,
      }}
    />
  );
}
