export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 64 } as const;

export const RADII = { mark: 4, chip: 8, segment: 12, card: 16, sheet: 24, enlarged: 32 } as const;

export const SIZES = {
  touchTarget: 44,
  toolbar: 48,
  tabBar: 56,
  sheetRow: 56,
  checkbox: 22,
  textMargin: 20,
  maxDialogWidth: 400,
  maxSheetWidth: 480,
  maxContentWidth: 720,
} as const;

export const ICON_SIZES = {
  label: 12,
  small: 16,
  field: 18,
  regular: 20,
  large: 24,
  illustration: 36,
} as const;

export const BREAKPOINTS = { tabIcons: 350, segmentLabels: 380, splitEditor: 768, shortWindow: 480 } as const;

export const DURATIONS_MS = {
  checkbox: 160,
  dialog: 180,
  row: 220,
  sheet: 260,
  lineHighlight: 2000,
} as const;
