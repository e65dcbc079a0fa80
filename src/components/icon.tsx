import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '../theme';

/** Feather has only outlines, so the three filled icons are drawn on its 24-unit grid. */
const filledPaths = {
  'play-filled': 'M7.5 4.5v15L20 12z',
  'pause-filled': 'M6.5 5h3v14h-3zM14.5 5h3v14h-3z',
  'heart-filled': 'M12 20.5 4 12.4a5.1 5.1 0 0 1 8-6.4 5.1 5.1 0 0 1 8 6.4z',
};

export type IconName = ComponentProps<typeof Feather>['name'] | keyof typeof filledPaths;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isFilledIcon(name: IconName): name is keyof typeof filledPaths {
  return name in filledPaths;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const tint = colors[color];
  if (!isFilledIcon(name)) return <Feather name={name} size={size} color={tint} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={filledPaths[name]}
        fill={tint}
        stroke={tint}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
