import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useCanSend } from './use-can-send';

const ARTWORK_SOUND_ID = 'ocean';

const OPENERS = [
  { key: 'sleep', icon: 'moon' },
  { key: 'reflect', icon: 'book-open' },
  { key: 'breathe', icon: 'wind' },
] as const;

/** Fills a conversation that has no messages yet. An opener is sent as the first message. */
export function Welcome(): ReactElement {
  const { t } = useTranslation('chat');
  const { chatReply } = useStores();
  const canSend = useCanSend();
  const sound = useStoreState('catalog', (state) => state.soundsById.get(ARTWORK_SOUND_ID));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName="grow px-5 pb-2"
    >
      <View className="grow items-center justify-center pb-5">
        {sound && (
          <View className="mb-5 aspect-square max-h-40 min-h-16 grow overflow-hidden rounded-full">
            <Artwork url={sound.imageUrl} contentPosition={{ top: '22%' }} />
          </View>
        )}
        <Text variant="sheetTitle" role="heading" className="text-center">
          {t('welcome.title')}
        </Text>
        <Text color="secondary" className="mt-1.5 max-w-[300px] text-center">
          {t('welcome.message')}
        </Text>
      </View>
      <View className="gap-2">
        {OPENERS.map(({ key, icon }) => (
          <Touchable
            key={key}
            label={t(`openers.${key}`)}
            disabled={!canSend}
            onPress={() => chatReply.send(t(`openers.${key}`))}
            className="min-h-12 flex-row items-center gap-3 rounded-card border border-outline bg-surface px-4 py-2"
          >
            <Icon name={icon} size={18} color="secondary" />
            <Text className="flex-1">{t(`openers.${key}`)}</Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}
