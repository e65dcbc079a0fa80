import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useOpenHelpline } from './use-open-helpline';

/** It links to the helpline too, in case the server missed a crisis in the refused message. */
export function UpgradePrompt(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { closeUpgradePrompt } = useStores().chatReply;
  const isOpen = useStoreState('chatReply', (state) => state.isUpgradePromptOpen);
  const openHelpline = useOpenHelpline();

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
        <Touchable
          role="link"
          label={t('upgrade.helpline')}
          onPress={openHelpline}
          className="-my-1 min-h-11 justify-center"
        >
          <Text variant="caption" color="secondary" className="text-center underline">
            {t('upgrade.helpline')}
          </Text>
        </Touchable>
      </View>
    </Sheet>
  );
}
