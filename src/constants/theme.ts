import type { TextStyle } from 'react-native';

const light = {
  page: '#F5F5F7',
  surface: '#FFFFFF',
  well: '#F0F1F3',
  border: '#E5E7EB',
  text: '#0D0D0D',
  muted: '#5B6270',
  brand: '#0A2385',
  brandFill: '#0A2385',
  brandDeep: '#061A6E',
  brandWash: '#DBE3F7',
  warning: '#92400E',
  warningFill: '#F59E0B',
  warningWash: '#FEF3C7',
  danger: '#B91C1C',
  dangerFill: '#B91C1C',
  dangerWash: '#FEE2E2',
  success: '#166534',
  successFill: '#1D9E58',
  successWash: '#DCFCE7',
  toast: '#16181F',
  scrim: 'rgba(0, 0, 0, 0.3)',
  /** Text and shapes on a fill, a card face or the camera. */
  onFill: '#FFFFFF',
  onFillSoft: 'rgba(255, 255, 255, 0.92)',
  onFillWash: 'rgba(255, 255, 255, 0.18)',
  onFillGlint: 'rgba(255, 255, 255, 0.07)',
  /** A till reads only black on white, so these two never follow dark mode. */
  paper: '#FFFFFF',
  ink: '#000000',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0B0D14',
  surface: '#171A24',
  well: '#222634',
  border: '#2C3142',
  text: '#F4F5F8',
  muted: '#A0A7B8',
  brand: '#A9BCFF',
  brandFill: '#3452D1',
  brandDeep: '#2840A6',
  brandWash: '#222C55',
  warning: '#FCD34D',
  warningWash: '#3A2E0E',
  danger: '#FCA5A5',
  dangerWash: '#431B1B',
  success: '#86EFAC',
  successWash: '#12331F',
  toast: '#363C50',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, dark };

/** What a colour means. Amber is money about to expire, red its last week or a failure. */
export const tones = {
  neutral: { text: 'muted', wash: 'well' },
  brand: { text: 'brand', wash: 'brandWash' },
  warning: { text: 'warning', wash: 'warningWash' },
  danger: { text: 'danger', wash: 'dangerWash' },
  success: { text: 'success', wash: 'successWash' },
} as const satisfies Record<string, { text: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;

export type Gradient = readonly [string, string];

export const brandGradient: Gradient = ['#1E3FC0', '#061A6E'];

/** Each is deep enough to carry white text at 4.5:1. */
export const cardGradients: readonly Gradient[] = [
  ['#0F766E', '#0A4F4A'],
  ['#9F1239', '#650B26'],
  ['#92400E', '#5F2808'],
  ['#1E40C4', '#0F2890'],
  ['#6D28D9', '#46199A'],
  ['#166534', '#0C4021'],
  ['#0369A1', '#07446A'],
  ['#A21CAF', '#66146E'],
  ['#B93C0B', '#7C2409'],
  ['#3F4C63', '#1E2738'],
];

export const space = { xs: 4, sm: 6, base: 8, md: 12, lg: 16, xl: 28, xxl: 44 } as const;

export const radius = { tile: 8, control: 10, row: 12, panel: 16, sheet: 20, round: 999 } as const;

/** The smallest thing that a thumb is asked to hit. */
export const TOUCH_SIZE = 44;

/** On a wide window the app is a column this wide. */
export const COLUMN_WIDTH = 520;

export const shadow = {
  small: '0 1px 2px rgba(0, 0, 0, 0.05)',
  medium: '0 2px 8px rgba(0, 0, 0, 0.08)',
  large: '0 4px 16px rgba(0, 0, 0, 0.1)',
  stacked: '0 -6px 8px -4px rgba(0, 0, 0, 0.28)',
} as const;

export const typeScale = {
  screenTitle: { fontSize: 34, lineHeight: 39, fontWeight: '800', letterSpacing: -1 },
  sheetTitle: { fontSize: 24, lineHeight: 29, fontWeight: '800', letterSpacing: -0.4 },
  amount: { fontSize: 20, lineHeight: 25, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.3 },
  control: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  input: { fontSize: 17, fontWeight: '500' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
