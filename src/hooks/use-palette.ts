import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
