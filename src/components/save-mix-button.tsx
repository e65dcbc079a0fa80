import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveMix } from '../hooks/use-save-mix';
import { Button } from './button';
import { MixNameForm } from './mix-name-form';
import { TransportAction } from './playback/transport-action';
import { Sheet } from './sheet';

type SaveStep = { kind: 'choice' } | { kind: 'name'; initialName: string };

/** Saves the Mixer's mix. A loaded mix that was changed can be updated or saved as new. */
export function SaveMixButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation('savedMixes');
  const { loadedMix, isSaved, takenNames, suggestName, saveAsNew, updateMix } = useSaveMix();
  const [step, setStep] = useState<SaveStep | null>(null);
  const closeSheet = (): void => setStep(null);
  const askForName = (): void => setStep({ kind: 'name', initialName: suggestName() });

  async function closeAfter(save: Promise<boolean>): Promise<void> {
    if (await save) closeSheet();
  }

  return (
    <>
      <TransportAction
        icon={isSaved ? 'check' : 'bookmark'}
        label={t(isSaved ? 'saved' : 'saveMix')}
        disabled={disabled}
        onPress={() => (loadedMix && !isSaved ? setStep({ kind: 'choice' }) : askForName())}
      />
      {step?.kind === 'choice' && loadedMix && (
        <Sheet
          isOpen
          title={t('changedTitle')}
          description={t('changedDescription', { name: loadedMix.name })}
          onClose={closeSheet}
        >
          <View className="gap-3 pt-2">
            <Button label={t('update')} onPress={() => closeAfter(updateMix(loadedMix))} />
            <Button variant="secondary" label={t('saveAsNew')} onPress={askForName} />
          </View>
        </Sheet>
      )}
      {step?.kind === 'name' && (
        <Sheet isOpen title={t(loadedMix ? 'copyTitle' : 'nameTitle')} onClose={closeSheet}>
          <MixNameForm
            initialName={step.initialName}
            takenNames={takenNames}
            onSubmit={(name) => closeAfter(saveAsNew(name))}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
