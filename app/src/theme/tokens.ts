export const colors = {
  background: '#111210',
  sunken: '#141410',
  surface: '#1a1a14',
  raised: '#222218',
  border: '#2a2a1a',
  fill: '#3a3a30',
  scrim: '#000000b3',
  primary: '#e8e8e0',
  secondary: '#a8a898',
  tertiary: '#8a887a',
  onAccent: '#111210',
  accent: '#fbbf24',
  accentWash: '#fbbf241f',
  accentBorder: '#fbbf2459',
  good: '#4ade80',
  goodWash: '#1a2a1a',
  caution: '#f59e0b',
  cautionWash: '#3a2a1a',
  danger: '#f87171',
  dangerMark: '#ef4444',
  dangerWash: '#3a1a1a',
  info: '#60a5fa',
  infoWash: '#1a2433',
  /** A QR code is black on white, whatever surrounds it. */
  paper: '#ffffff',
  ink: '#000000',
} as const;
export type ColorName = keyof typeof colors;

/** Colour means status: `text` is legible on `wash`; `mark` is for dots. */
export const tones = {
  neutral: { text: 'secondary', mark: 'tertiary', wash: 'raised' },
  accent: { text: 'accent', mark: 'accent', wash: 'accentWash' },
  good: { text: 'good', mark: 'good', wash: 'goodWash' },
  caution: { text: 'caution', mark: 'caution', wash: 'cautionWash' },
  danger: { text: 'danger', mark: 'dangerMark', wash: 'dangerWash' },
  info: { text: 'info', mark: 'info', wash: 'infoWash' },
} as const satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof tones;

export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

export const radii = {
  badge: 6,
  chip: 8,
  card: 10,
  hero: 12,
  bar: 14,
  round: 999,
} as const;

export const sizes = {
  rule: 1,
  stripe: 3,
  dot: 8,
  iconTile: 32,
  touch: 44,
  control: 48,
  bar: 56,
  chart: 140,
  axis: 64,
  qr: 228,
  /** At most, so that a long name leaves the next chip in view. */
  chip: 260,
  /** Content is no wider than this, unless a screen asks to be `wide`. */
  readable: 640,
  wide: 1280,
  /** From this window width, two panes fit side by side. */
  twoPanes: 900,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40, hero: 72 } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
