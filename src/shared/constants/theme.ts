import type {TextStyle} from 'react-native';

export const colors = {
  primary: '#2563EB',
  primaryPressed: '#1D4ED8',
  primaryDeep: '#1E3A8A',
  primaryTint: '#EFF6FF',
  primarySoft: '#DBE7FE',
  primarySoftPressed: '#C7DAFD',
  errorSoftPressed: '#FDD8D8',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EFF6FF',

  page: '#F3F4F6',
  card: '#FFFFFF',
  pressed: '#E9EBEF',
  border: '#E5E7EB',
  /** The edge of a control, which must stand out from its ground. */
  outline: '#858C99',
  inputFill: '#F9FAFB',
  scrim: '#111827',
  toast: '#1F2937',
  clear: 'transparent',

  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#646B78',

  // For dots, icons and chart marks. Text takes its colour from `tones`.
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
} as const;

/** Each tone's text is legible on its tint, on a card and on the page. */
export const tones = {
  neutral: {text: '#374151', tint: '#ECEEF1', mark: '#6B7280'},
  info: {text: '#1D4ED8', tint: '#E6EFFE', mark: colors.primary},
  success: {text: '#046C4E', tint: '#DCF7EA', mark: colors.success},
  warning: {text: '#92400E', tint: '#FEF3C7', mark: colors.warning},
  error: {text: '#B91C1C', tint: '#FEE8E8', mark: colors.error},
  accent: {text: '#5B21B6', tint: '#EDE9FE', mark: '#8B5CF6'},
} as const;
export type Tone = keyof typeof tones;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof spacing;

export const radius = {
  input: 8,
  group: 12,
  card: 16,
  hero: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touch: 44,
  control: 48,
  tile: 40,
  header: 56,
  actionButton: 56,
  tabBar: 70,
  thumbnail: 360,
  dialog: 400,
  content: 640,
  wideContent: 1120,
  /** From this window width on, there is room for two columns. */
  tablet: 720,
} as const;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '800'},
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '800'},
  header: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  title: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  meta: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  group: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 0 0 1px rgba(17, 24, 39, 0.07), 0 2px 6px rgba(17, 24, 39, 0.04)',
  floating: '0 4px 24px rgba(17, 24, 39, 0.16)',
  primary: '0 6px 16px rgba(37, 99, 235, 0.28)',
} as const;
