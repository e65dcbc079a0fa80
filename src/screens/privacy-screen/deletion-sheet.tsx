import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useDataAction } from './use-data-action';

interface DeletionSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function DeletionSheet({ isOpen, onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation('privacy');
  const isSignedIn = useStoreState('account', (state) => state.email !== null);
  const deletion = useDataAction(useStores().privacy.deleteAllData, t('deletion.failed'));

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('deletion.title')}
      description={t('deletion.description')}
      confirmLabel={t('deletion.confirm')}
      isBusy={deletion.isBusy}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      {isSignedIn && <Banner icon="user" message={t('deletion.signedIn')} />}
    </ConfirmSheet>
  );
}
