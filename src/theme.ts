export const colors = {
  background: '#050505',
  bar: '#0a0a0a',
  surface: '#111111',
  raised: '#191919',
  outline: '#1e1e1e',
  track: '#333333',
  primary: '#f2f2f2',
  secondary: '#9a9a9a',
  inactive: '#8a8a8a',
  active: '#ffffff',
  inverse: '#050505',
  danger: '#ff8a80',
  water: '#8ec5ff',
} as const;

export type ColorName = keyof typeof colors;

export const durationsMs = { control: 180, screen: 350, crossfade: 800 } as const;

export const GUTTER = 20;
export const CARD_GAP = 12;
