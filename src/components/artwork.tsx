import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApplication } from '../hooks/use-application';
import { durationsMs } from '../theme';

interface ArtworkProps extends Pick<ImageProps, 'contentPosition' | 'transition' | 'recyclingKey'> {
  /** A catalog image URL. */
  url: string;
  /** A smaller catalog image that stands in until `url` loads, or when it cannot. */
  placeholderUrl?: string;
}

/** A catalog image that covers its parent. */
export function Artwork({ url, placeholderUrl, ...props }: ArtworkProps): ReactElement {
  const { mediaCache } = useApplication();
  return (
    <Image
      source={mediaCache.getImageSource(url)}
      placeholder={placeholderUrl && mediaCache.getImageSource(placeholderUrl)}
      contentFit="cover"
      placeholderContentFit="cover"
      transition={durationsMs.control}
      accessible={false}
      alt=""
      aria-hidden
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
