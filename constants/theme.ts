import type { TextStyle } from 'react-native';

const lightColors = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F0F4F8',
  text: '#0F1419',
  secondary: '#536471',
  divider: '#EFF3F4',
  border: '#DFE6EA',
  outline: '#6F8795',
  scrim: '#0F141999',
  accentFill: '#32BCAD',
  onAccentFill: '#0F1419',
  accent: '#217C72',
  accentTint: '#E8F8F6',
  green: '#154A22',
  greenTint: '#E4F4E8',
  red: '#C62828',
  redTint: '#FFEBEE',
  amber: '#A16000',
  amberTint: '#FFF6E5',
  orange: '#C44500',
  orangeTint: '#FFF3EB',
  blue: '#026DCA',
  blueTint: '#EBF4FD',
  secondaryTint: '#F0F4F8',
  bannerFill: '#FFF8E1',
  bannerBorder: '#FFE082',
  bannerText: '#5D4037',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A text colour that has a matching `${Tone}Tint` background. */
export type Tone = 'accent' | 'green' | 'red' | 'amber' | 'orange' | 'blue' | 'secondary';

const darkColors: Colors = {
  page: '#0F1419',
  card: '#171E25',
  panel: '#202A33',
  text: '#EFF3F4',
  secondary: '#A0B0B9',
  divider: '#2C3843',
  border: '#2C3843',
  outline: '#6F8795',
  scrim: '#000000B3',
  accentFill: '#32BCAD',
  onAccentFill: '#0F1419',
  accent: '#32BCAD',
  accentTint: '#32BCAD24',
  green: '#7BD49A',
  greenTint: '#1F352E',
  red: '#EF9A9A',
  redTint: '#382B31',
  amber: '#F5B455',
  amberTint: '#373227',
  orange: '#FF9D5C',
  orangeTint: '#3A2E28',
  blue: '#7DBDF7',
  blueTint: '#213243',
  secondaryTint: '#202A33',
  bannerFill: '#2B2518',
  bannerBorder: '#6B5224',
  bannerText: '#F5D9A8',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20 } as const;
export const RADIUS = { badge: 6, chip: 8, input: 10, card: 12, sheet: 24 } as const;
export const SIZE = { touchTarget: 44, tabBar: 56, avatar: 46, column: 560 } as const;

export const TYPOGRAPHY = {
  figure: { fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 22, fontWeight: '700' },
  header: { fontSize: 14, fontWeight: '700', letterSpacing: 3, textTransform: 'uppercase' },
  section: { fontSize: 11, fontWeight: '700', letterSpacing: 1.5, textTransform: 'uppercase' },
  strong: { fontSize: 16, fontWeight: '700' },
  number: { fontSize: 15, fontWeight: '700', fontVariant: ['tabular-nums'] },
  input: { fontSize: 16 },
  body: { fontSize: 15 },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13 },
  badge: { fontSize: 11, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
