import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { volumeSchema } from '../../core/mix';
import { clampVolume, DEFAULT_VOLUME } from '../../core/volume';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';

const PREFERENCE_KEY = 'playbackSettings';

const settingsSchema = v.object({
  /** The volume of a single sound or a scene. */
  soloVolume: volumeSchema,
  allowsOtherAudio: v.boolean(),
});

type PlaybackSettings = v.InferOutput<typeof settingsSchema>;

export interface PlaybackSettingsStore extends ReadonlyStore<PlaybackSettings> {
  /** Changes the volume during a drag without storing it; `commitSoloVolume` follows. */
  setSoloVolume(volume: number): void;
  commitSoloVolume(): void;
  setAllowsOtherAudio(allowsOtherAudio: boolean): void;
}

export async function createPlaybackSettingsStore({
  database,
  trySave,
}: StoreContext): Promise<PlaybackSettingsStore> {
  const storedSettings = await readPreference(database, PREFERENCE_KEY, settingsSchema);
  const store = createStore<PlaybackSettings>(
    () => storedSettings ?? { soloVolume: DEFAULT_VOLUME, allowsOtherAudio: false },
  );

  function saveSettings(): void {
    void trySave(writePreference(database, PREFERENCE_KEY, store.getState()));
  }

  return {
    ...store,
    setSoloVolume: (volume) => store.setState({ soloVolume: clampVolume(volume) }),
    commitSoloVolume: saveSettings,
    setAllowsOtherAudio(allowsOtherAudio) {
      store.setState({ allowsOtherAudio });
      saveSettings();
    },
  };
}
