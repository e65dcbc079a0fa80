import { useTranslation } from 'react-i18next';

import type { Favorite } from '../../core/favorite';
import type { SavedMix } from '../../core/saved-mix';
import { useApplication } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

interface FavoriteActions {
  /** Returns false after it has explained a refusal. */
  playSavedMix(mix: SavedMix): boolean;
  toggleMixFavorite(mix: SavedMix): void;
  /** Offers Undo. */
  deleteMix(mix: SavedMix): Promise<void>;
  /** Offers Undo. */
  removeSound(favorite: Favorite, name: string): Promise<void>;
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation(['favorites', 'common']);
  const { services, stores } = useApplication();
  const { favorites, savedMixes, toast } = stores;
  const { playMix } = usePlaybackActions();

  function offerUndo(message: string, undo: () => void): void {
    toast.show({ message, action: { label: t('common:undo'), onPress: undo } });
  }

  return {
    playSavedMix: ({ id, name, items }) => playMix({ items, name, savedMixId: id }),

    toggleMixFavorite({ id }) {
      services.haptics.playLightImpact();
      void favorites.toggle('mix', id);
    },

    async deleteMix(mix) {
      const deletedMix = await savedMixes.delete(mix);
      if (!deletedMix) return;
      offerUndo(t('mixDeleted', { name: mix.name }), () => savedMixes.restore(deletedMix));
    },

    async removeSound(favorite, name) {
      if (!(await favorites.remove(favorite))) return;
      offerUndo(t('soundRemoved', { name }), () => favorites.add(favorite));
    },
  };
}
