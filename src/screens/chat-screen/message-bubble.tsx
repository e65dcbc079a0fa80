import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { ChatMessage } from '../../core/chat';
import { FailureNotice } from './failure-notice';
import { TypingDots } from './typing-dots';
import { useOpenHelpline } from './use-open-helpline';

const BUBBLE_CLASS_NAME = 'max-w-[86%] rounded-[20px] px-4 py-3';

function HelplineButton(): ReactElement {
  const { t } = useTranslation('chat');
  const openHelpline = useOpenHelpline();
  return (
    <Button icon="life-buoy" label={t('helpline')} onPress={openHelpline} className="mb-1 mt-4" />
  );
}

export function UserBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const { text, status } = message;
  const backgroundClassName = status === 'failed' ? 'bg-secondary' : 'bg-primary';
  return (
    <View className="py-1.5">
      <View className={`${BUBBLE_CLASS_NAME} self-end rounded-br-md ${backgroundClassName}`}>
        <Text selectable color="inverse" aria-label={t('message.user', { text })}>
          {text}
        </Text>
      </View>
      {status === 'failed' && <FailureNotice message={message} />}
    </View>
  );
}

export function AssistantBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const { text, status, isCrisis } = message;
  return (
    <View className="py-1.5">
      <View className={`${BUBBLE_CLASS_NAME} self-start rounded-bl-md bg-raised`}>
        {status === 'sending' && text === '' ? (
          <TypingDots />
        ) : (
          <Text selectable aria-label={t('message.assistant', { text })}>
            {text}
          </Text>
        )}
        {isCrisis && <HelplineButton />}
      </View>
    </View>
  );
}
