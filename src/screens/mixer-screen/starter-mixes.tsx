import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MixArtwork } from '../../components/mix-artwork';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { findSounds } from '../../core/catalog';
import { getSoundIds } from '../../core/mix';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

export function StarterMixes(): ReactElement | null {
  const { t } = useTranslation('mixer');
  const { playMix } = usePlaybackActions();
  const { starterMixes, soundsById } = useStoreState('catalog', (state) => state);
  if (starterMixes.length === 0) return null;

  return (
    <View>
      <View className="px-5">
        <SectionHeading title={t('starterMixes')} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-5"
      >
        {starterMixes.map(({ id, name, items }) => (
          <Touchable
            key={id}
            label={t('playStarterMix', { name })}
            onPress={() => playMix({ items, name, savedMixId: null })}
            className="w-[148px] gap-2"
          >
            <MixArtwork
              sounds={findSounds(soundsById, getSoundIds(items))}
              className="h-28 rounded-card"
            />
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
