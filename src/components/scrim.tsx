import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { colors } from '../theme';

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
  /** The opacity at the edge, from 0 to 1. */
  opacity?: number;
}

function getScrimColor(opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors.background + alpha.padStart(2, '0');
}

/** Darkens one edge of artwork, so that text over it stays readable. */
export function Scrim({ edge, height, opacity = 1 }: ScrimProps): ReactElement {
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[
        getScrimColor(opacity),
        getScrimColor(opacity * 0.75),
        getScrimColor(opacity * 0.2),
        getScrimColor(0),
      ]}
      locations={[0, 0.35, 0.75, 1]}
      start={{ x: 0.5, y: edgeY }}
      end={{ x: 0.5, y: 1 - edgeY }}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
