import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '../../components/artwork';
import { ScreenTitle } from '../../components/screen-title';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import type { Sound } from '../../core/catalog';
import { durationsMs } from '../../theme';
import { MixerOptions } from './mixer-options';

/** On a shorter screen the name replaces the title, so that all three slots stay in view. */
const FULL_HEADER_MIN_WINDOW_HEIGHT = 660;

interface MixerHeaderProps {
  name: string;
  soundCount: number;
  sounds: Sound[];
}

/** The title over the mix's images. It takes the height that the slots leave free. */
export function MixerHeader({ name, soundCount, sounds }: MixerHeaderProps): ReactElement {
  const { t } = useTranslation('mixer');
  const isCompact = useWindowDimensions().height < FULL_HEADER_MIN_WINDOW_HEIGHT;
  const paddingTop = useSafeAreaInsets().top;

  if (soundCount === 0) {
    return (
      <View style={{ paddingTop }}>
        <ScreenTitle title={t('title')} subtitle={t('subtitle')} action={<MixerOptions />} />
      </View>
    );
  }

  return (
    <View className="grow justify-between" style={{ paddingTop }}>
      <View className="absolute inset-0 flex-row gap-px">
        {sounds.map((sound) => (
          <View key={sound.id} className="flex-1">
            <Artwork
              url={sound.imageUrl}
              placeholderUrl={sound.thumbnailUrl}
              contentPosition={{ top: '36%', left: '50%' }}
              transition={durationsMs.crossfade}
            />
          </View>
        ))}
      </View>
      <Scrim edge="top" height={paddingTop + 110} opacity={0.65} />
      <Scrim edge="bottom" height={isCompact ? 48 : 150} />
      <ScreenTitle title={isCompact ? name : t('title')} action={<MixerOptions />} />
      {!isCompact && (
        <View className="px-5 pb-4">
          <Text variant="sectionTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" className="opacity-80">
            {t('soundCount', { soundCount })}
          </Text>
        </View>
      )}
    </View>
  );
}
