/** The design tokens of the app and the HR console. No other file names a colour. */
export const colors = {
  brand: '#004643',
  brandLight: '#00695C',
  tile: '#F0F7F7',
  selected: '#E6F0EF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  hairline: '#E8F0EF',
  inputBorder: '#7F9492',
  text: '#1F2937',
  secondaryText: '#5B6776',
  onBrand: '#FFFFFF',
  onBrandMuted: '#C5DAD8',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.22)',
  glassFaint: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  skeleton: '#E5EAEE',
  mapGround: '#EAF1EF',
  mapGrid: '#DFE9E6',
} as const;

/** `mark` is too faint for text: it draws stripes, dots and circles, and `text` writes on `tint` or white. */
export const tones = {
  good: { mark: '#4CAF50', text: '#2D7A47', tint: '#E8F5E9' },
  warning: { mark: '#FF9800', text: '#9A5B00', tint: '#FFF4E5' },
  bad: { mark: '#F44336', text: '#C62828', tint: '#FFEBEE' },
  info: { mark: '#2196F3', text: '#1565C0', tint: '#E3F2FD' },
  neutral: { mark: '#94A3B8', text: '#5B6776', tint: '#F1F5F9' },
} as const;

export const radii = { chip: 8, input: 12, button: 14, card: 16, sheet: 20, panel: 32 } as const;

export const spacing = { gutter: 20, card: 14, gap: 12, control: 54, target: 44 } as const;

export const fontSizes = {
  clock: 28,
  figure: 22,
  header: 18,
  section: 16,
  body: 15,
  secondary: 13,
  smallest: 12,
} as const;
