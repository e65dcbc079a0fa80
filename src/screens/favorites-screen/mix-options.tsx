import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MixNameForm } from '../../components/mix-name-form';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { Sheet } from '../../components/sheet';
import type { SavedMix } from '../../core/saved-mix';
import { useStores, useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { useFavoriteActions } from './use-favorite-actions';
import { useMixSummary } from './use-mix-summary';

interface MixOptionsProps {
  mix: SavedMix;
  onClose(): void;
}

/** The sheet behind a mix's options button. It is open while it is mounted. */
export function MixOptions({ mix, onClose }: MixOptionsProps): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const stores = useStores();
  const { openMixer } = usePlaybackActions();
  const { playSavedMix, deleteMix } = useFavoriteActions();
  const { detail, isLocked, sounds } = useMixSummary(mix);
  const mixes = useStoreState('savedMixes', (state) => state.mixes);
  const [isRenaming, setIsRenaming] = useState(false);

  /** A mix that cannot play is loaded silently, so that its slots can be replaced. */
  function editMix(): void {
    onClose();
    if (isLocked || sounds.length === 0) {
      stores.mix.replace({ items: mix.items, name: mix.name, savedMixId: mix.id });
    } else playSavedMix(mix);
    openMixer();
  }

  async function renameMix(name: string): Promise<void> {
    const result = await stores.savedMixes.update(mix, { name });
    if (result.ok) onClose();
  }

  if (isRenaming) {
    return (
      <Sheet isOpen title={t('renameTitle')} onClose={onClose}>
        <MixNameForm
          initialName={mix.name}
          takenNames={mixes.filter(({ id }) => id !== mix.id).map(({ name }) => name)}
          onSubmit={renameMix}
          onCancel={onClose}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen title={mix.name} description={detail} onClose={onClose}>
      <RowGroup>
        <Row icon="sliders" title={t('editInMixer')} accessory={null} onPress={editMix} />
        <Row
          icon="edit-2"
          title={t('rename')}
          accessory={null}
          onPress={() => setIsRenaming(true)}
        />
        <Row
          icon="trash-2"
          title={t('common:delete')}
          isDestructive
          accessory={null}
          onPress={() => {
            onClose();
            void deleteMix(mix);
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
