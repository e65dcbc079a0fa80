import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sound } from '../../core/catalog';
import type { TrackStatus } from '../../core/playback';
import { useStores } from '../../hooks/use-application';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface TrackNoticeProps {
  sound: Sound;
  status: TrackStatus | undefined;
}

/** Returns whether `status` is a download or a failure, which TrackNotice shows. */
export function hasTrackNotice(status: TrackStatus | undefined): boolean {
  if (status?.kind !== 'loading') return status?.kind === 'failed';
  // Opening and decoding a local file is too brief to replace the slider.
  return status.progress > 0 && status.progress < 1;
}

/** A sound's download progress, or its failure with Retry. */
export function TrackNotice({ sound, status }: TrackNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { playback } = useStores();

  if (status?.kind === 'failed') {
    return (
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="caption" color="danger" role="alert" className="flex-1">
          {t(status.stage === 'download' ? 'playback.downloadFailed' : 'playback.decodeFailed')}
        </Text>
        <Touchable
          label={t('playback.retrySound', { name: sound.name })}
          onPress={() => playback.retryTrack(sound.id)}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="button">{t('retry')}</Text>
        </Touchable>
      </View>
    );
  }

  if (status?.kind !== 'loading') return null;
  const percent = Math.round(status.progress * 100);
  return (
    <View className="min-h-11 justify-center gap-1.5">
      <Text variant="caption" color="secondary" tabular>
        {t('playback.downloading', { percent })}
      </Text>
      <View className="h-1 overflow-hidden rounded-full bg-track">
        <View className="h-1 bg-secondary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
