import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The border of an artwork card, drawn over the image so that it does not shift the content. */
export function ArtworkOutline({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View
      className={`absolute inset-0 rounded-card ${isActive ? 'border-[1.5px] border-active' : 'border border-active/5'}`}
    />
  );
}
