import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A block in the shape of content that is loading; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={`bg-active/10 ${className}`} />;
}
