// The colors are JSON so that the Expo and Tailwind configurations can read them too.
import colors from './colors.json';

export { colors };

export type ColorName = keyof typeof colors;

export const durationsMs = { control: 180, screen: 350, crossfade: 800 } as const;

export const GUTTER = 20;
