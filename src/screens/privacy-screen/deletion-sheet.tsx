import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useDataAction } from './use-data-action';

interface DeletionSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** The explanation scrolls with the buttons, since at large text sizes it fills the screen. */
export function DeletionSheet({ isOpen, onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const isSignedIn = useStoreState('account', (state) => state.email !== null);
  const deletion = useDataAction(useStores().privacy.deleteAllData, t('deletion.failed'));

  return (
    <Sheet isOpen={isOpen} title={t('deletion.title')} onClose={onClose}>
      <View className="gap-3">
        <Text variant="detail" color="secondary">
          {t('deletion.description')}
        </Text>
        {isSignedIn && <Banner icon="user" message={t('deletion.signedIn')} />}
        <Button
          variant="danger"
          label={t('deletion.confirm')}
          isBusy={deletion.isBusy}
          onPress={deletion.run}
          className="mt-2"
        />
        <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
