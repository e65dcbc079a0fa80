import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { useStores, useStoreState } from '../../hooks/use-application';
import { DeletionSheet } from './deletion-sheet';
import { useDataAction } from './use-data-action';

/** Export and deletion, with the state of an earlier deletion that has not finished. */
export function DataSection(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const { privacy, toast } = useStores();
  const { deviceResult, installHeaders } = useStoreState('privacy', (state) => state);
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const dataExport = useDataAction(privacy.exportData, t('export.failed'));
  const [isConfirming, setIsConfirming] = useState(false);

  async function retryServerDeletion(): Promise<void> {
    await privacy.retryServerDeletion();
    const isPending = privacy.getState().installHeaders.length > 0;
    if (isPending) toast.show({ message: t('deletion.retryFailed') });
  }

  return (
    <>
      <SectionHeading title={t('sections.yourData')} />
      <View className="gap-3">
        {deviceResult === 'incomplete' && (
          <Banner
            isError
            icon="alert-circle"
            message={t('deletion.incompleteNotice')}
            action={{ label: t('deletion.deleteAgain'), onPress: () => setIsConfirming(true) }}
          />
        )}
        {installHeaders.length > 0 && (
          <Banner
            icon="cloud-off"
            message={t('deletion.serverPending')}
            action={
              isOnline ? { label: t('common:retry'), onPress: retryServerDeletion } : undefined
            }
          />
        )}
        <RowGroup>
          <Row
            icon="share"
            title={t('export.action')}
            value={dataExport.isBusy ? t('export.preparing') : undefined}
            onPress={dataExport.run}
          />
          <Row
            isDestructive
            icon="trash-2"
            title={t('deletion.action')}
            onPress={() => setIsConfirming(true)}
          />
        </RowGroup>
      </View>
      <Text variant="caption" color="secondary" className="px-1 pt-2.5">
        {t('export.hint')}
      </Text>
      <DeletionSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
