import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      {...props}
      className={`overflow-hidden rounded-card border border-outline bg-surface ${className}`}
    />
  );
}
