const LIGHT_PALETTE = {
  background: '#FFFFFF',
  /** `background` at zero alpha. A gradient to `transparent` would pass through grey. */
  backgroundTransparent: '#FFFFFF00',
  surface: '#F2F2F6',
  surfacePressed: '#E4E5EB',
  surfaceElevated: '#FFFFFF',
  /** `surfaceElevated` at 82%. */
  glassTint: '#FFFFFFD1',
  textPrimary: '#14151A',
  textMuted: '#5C606B',
  outline: '#7C808C',
  separator: '#14151A14',
  primary: '#4A5A9E',
  primaryPressed: '#3C4A85',
  primaryContainer: '#E4E8F8',
  onPrimary: '#FFFFFF',
  danger: '#BE2A31',
  dangerContainer: '#FCEBEC',
  warning: '#8A5200',
  backdrop: '#00000066',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  background: '#000000',
  backgroundTransparent: '#00000000',
  surface: '#1A1B1F',
  surfacePressed: '#2C2E34',
  surfaceElevated: '#2C2E34',
  glassTint: '#2C2E34D1',
  textPrimary: '#ECECF0',
  textMuted: '#A6AAB4',
  outline: '#7E828E',
  separator: '#FFFFFF1A',
  primary: '#A3B1E8',
  primaryPressed: '#8C9BD6',
  primaryContainer: '#262C47',
  onPrimary: '#10132A',
  danger: '#FF8589',
  dangerContainer: '#35181A',
  warning: '#F2B85B',
  backdrop: '#00000080',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FLOATING_SHADOW = '0px 6px 20px #00000024';
export const SEGMENT_SHADOW = '0px 1px 3px #0000001F';

/** The lines of the theme thumbnails, which have to be visible on both backgrounds. */
export const THUMBNAIL_COLORS = { heading: '#7A89C8', text: '#8A8E99' };
