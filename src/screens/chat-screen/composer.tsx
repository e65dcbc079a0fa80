import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { TextInput } from '../../components/text-input';
import { ToastAnchor } from '../../components/toast-anchor';
import { Touchable } from '../../components/touchable';
import { countExcessCharacters, isDraftValid } from '../../core/chat';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { HelplineLink } from './helpline-link';
import { useRemainingMessages } from './use-remaining-messages';

/** The line above the input: what prevents sending, or else the free messages left. */
function ComposerStatus({ draft }: { draft: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const remainingCount = useRemainingMessages();
  const excessCount = countExcessCharacters(draft);

  if (!isOnline) return <Banner icon="wifi-off" message={t('offline')} />;
  if (excessCount > 0) {
    return (
      <Text variant="caption" color="danger" aria-live="polite" className="text-center">
        {t('composer.tooLong', { count: excessCount })}
      </Text>
    );
  }
  if (remainingCount === null) return null;
  return (
    <Text variant="caption" color="secondary" className="text-center">
      {t('composer.remaining', { count: remainingCount })}
    </Text>
  );
}

export function Composer(): ReactElement {
  const { t } = useTranslation('chat');
  const { services, stores } = useApplication();
  const draft = useStoreState('chatDraft', (state) => state.draft);
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const hasPendingReply = useStoreState('chatReply', (state) => state.pendingReply !== null);
  const hasLastMessageFailed = useStoreState(
    'chatHistory',
    (state) => state.messages.at(-1)?.status === 'failed',
  );

  function sendDraft(): void {
    services.haptics.playLightImpact();
    void stores.chatReply.send(draft);
  }

  return (
    <ToastAnchor className="gap-2 px-5 pb-2 pt-1.5">
      {(!isOnline || hasLastMessageFailed) && <HelplineLink />}
      <View className="min-h-[18px]">
        <ComposerStatus draft={draft} />
      </View>
      <View className="flex-row items-end gap-2 rounded-[26px] bg-raised p-1 pl-5">
        <TextInput
          multiline
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={draft}
          onChangeText={stores.chatDraft.setDraft}
          className="max-h-32 min-h-11 min-w-0 flex-1 px-0 pb-2.5 pt-2.5"
        />
        {hasPendingReply ? (
          <Touchable
            label={t('composer.stop')}
            onPress={stores.chatReply.stop}
            className="h-11 w-11 items-center justify-center rounded-full bg-active"
          >
            <View className="h-3.5 w-3.5 rounded-sm bg-inverse" />
          </Touchable>
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('composer.send')}
            disabled={!isOnline || !isDraftValid(draft)}
            onPress={sendDraft}
          />
        )}
      </View>
    </ToastAnchor>
  );
}
