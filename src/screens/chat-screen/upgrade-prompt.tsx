import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStores, useStoreState } from '../../hooks/use-application';
import { HelplineLink } from './helpline-link';

export function UpgradePrompt(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { closeUpgradePrompt } = useStores().chatReply;
  const isOpen = useStoreState('chatReply', (state) => state.isUpgradePromptOpen);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function openPaywall(): void {
    closeUpgradePrompt();
    navigation.navigate('Paywall', { reason: 'chatLimit' });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('upgrade.title')}
      description={t('upgrade.description')}
      onClose={closeUpgradePrompt}
    >
      <View className="gap-3 pt-2">
        <Button label={t('upgrade.action')} onPress={openPaywall} />
        <Button variant="secondary" label={t('upgrade.dismiss')} onPress={closeUpgradePrompt} />
        <HelplineLink />
      </View>
    </Sheet>
  );
}
