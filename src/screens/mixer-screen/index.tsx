import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TransportControls } from '../../components/playback/transport-controls';
import { SaveMixButton } from '../../components/save-mix-button';
import { Scrim } from '../../components/scrim';
import { Sheet } from '../../components/sheet';
import { ToastAnchor } from '../../components/toast-anchor';
import { MIX_SOURCE } from '../../core/playback';
import { EmptySlot } from './empty-slot';
import { MixSlot } from './mix-slot';
import { MixerHeader } from './mixer-header';
import { SoundPicker } from './sound-picker';
import { StarterMixes } from './starter-mixes';
import { useMixerScreen } from './use-mixer-screen';

export function MixerScreen(): ReactElement {
  const { t } = useTranslation('mixer');
  const { name, soundIds, availableSounds, emptySlotCount } = useMixerScreen();
  const insets = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);
  const isEmpty = soundIds.length === 0;

  const controls = (
    <ToastAnchor className="mt-auto py-4">
      <TransportControls
        source={MIX_SOURCE}
        disabled={availableSounds.length === 0}
        action={<SaveMixButton disabled={availableSounds.length === 0} />}
      />
    </ToastAnchor>
  );

  return (
    <View className="flex-1 bg-background">
      <ScrollView
        key={isEmpty ? 'empty' : 'mix'}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <MixerHeader name={name} soundCount={soundIds.length} sounds={availableSounds} />
        <View className="gap-2.5 px-5">
          {soundIds.map((soundId) => (
            <MixSlot key={soundId} soundId={soundId} />
          ))}
          {Array.from({ length: emptySlotCount }, (_, index) => (
            <EmptySlot key={index} isCompact={isEmpty} onPress={() => setIsPickerOpen(true)} />
          ))}
        </View>
        {isEmpty && <StarterMixes />}
        {/* Without a mix, the disabled controls give way to the starter mixes on small phones. */}
        {isEmpty && controls}
      </ScrollView>
      <Scrim edge="top" height={insets.top} opacity={0.8} />
      {!isEmpty && controls}
      <Sheet isOpen={isPickerOpen} title={t('addSound')} hasOwnScroll onClose={closePicker}>
        <SoundPicker onDone={closePicker} />
      </Sheet>
    </View>
  );
}
