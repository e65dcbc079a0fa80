import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmArtwork } from '../../components/alarm-artwork';
import { Icon } from '../../components/icon';
import { PlayingBars } from '../../components/playing-bars';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { ALARM_SOUND_IDS, type AlarmDraft, type AlarmSoundId } from '../../core/alarm';
import { useStores, useStoreState } from '../../hooks/use-application';

/** A tap chooses a sound and plays a few seconds of it; a second tap stops it. */
export function SoundField({ control }: { control: Control<AlarmDraft> }): ReactElement {
  const { t } = useTranslation('alarms');
  const { alarmSound } = useStores();
  const previewSoundId = useStoreState('alarmSound', (state) => state.previewSoundId);
  const { value, onChange } = useController({ control, name: 'soundId' }).field;

  function chooseSound(soundId: AlarmSoundId): void {
    onChange(soundId);
    if (soundId === previewSoundId) alarmSound.stopPreview();
    else alarmSound.preview(soundId);
  }

  return (
    <>
      <SectionHeading title={t('editor.sound')} />
      <View role="radiogroup" aria-label={t('editor.sound')} className="-mx-1 flex-row">
        {ALARM_SOUND_IDS.map((soundId) => {
          const isChosen = soundId === value;
          return (
            <Touchable
              key={soundId}
              label={t(`sounds.${soundId}`)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => chooseSound(soundId)}
              className="flex-1 gap-1.5 px-0.5"
            >
              <View
                className={`rounded-card border-2 p-0.5 ${isChosen ? 'border-active' : 'border-transparent'}`}
              >
                <View className="aspect-square items-end justify-end overflow-hidden rounded-xl bg-raised p-1">
                  <AlarmArtwork soundId={soundId} />
                  <View className="h-7 w-7 items-center justify-center rounded-full bg-background/70">
                    {soundId === previewSoundId ? (
                      <PlayingBars />
                    ) : (
                      <Icon name="play-filled" size={13} color="active" />
                    )}
                  </View>
                </View>
              </View>
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={1.3}
                color={isChosen ? 'active' : 'secondary'}
                className="text-center"
              >
                {t(`sounds.${soundId}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
