/** Every pairing of a colour with its `on…` colour, or with `surface`, meets WCAG AA. */
export const palette = {
  green: '#2e7d32',
  greenDark: '#1b5e20',
  /** For lines and bars only: too light to sit behind text. */
  greenBright: '#4caf50',
  greenTint: '#e8f5e9',
  blue: '#1565c0',
  blueTint: '#e3f2fd',
  navy: '#0d2b52',
  purple: '#673ab7',
  purpleTint: '#ede7f6',
  /** Takes `ink` text. */
  orange: '#ff9800',
  orangeDark: '#9a4a00',
  orangeTint: '#fff3e0',
  red: '#c62828',
  redTint: '#ffebee',
  ink: '#1a1a1a',
  inkSoft: '#555555',
  outline: '#767676',
  divider: '#e0e0e0',
  background: '#f5f5f5',
  surface: '#ffffff',
  onColour: '#ffffff',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { sm: 6, md: 8, lg: 12, xl: 16, xxl: 20, round: 999 } as const;

export const size = {
  /** The least that a gloved thumb can hit. */
  touch: 48,
  mainButton: 56,
  /** Lists and forms stop growing here, in a desktop window or on a tablet. */
  column: 640,
} as const;

export const shadow = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
} as const;

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const font = {
  regular: 'Atkinson-Regular',
  bold: 'Atkinson-Bold',
  italic: 'Atkinson-Italic',
} as const;
