import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { ChatMessage } from '../../core/chat';
import { useStores } from '../../hooks/use-application';
import { useCanSend } from './use-can-send';

const EXPLAINED_ERROR_CODES = [
  'chat_limit_reached',
  'chat_unavailable',
  'rate_limited',
  'stopped',
  'unreachable',
] as const;

/** Says why `message` failed, and offers Retry. */
export function FailureNotice({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { chatReply } = useStores();
  const canSend = useCanSend();
  const reason = EXPLAINED_ERROR_CODES.find((code) => code === message.errorCode) ?? 'default';

  return (
    <View className="-mb-2 flex-row items-center justify-end gap-1.5">
      <Icon name="alert-circle" size={14} color="danger" />
      <Text variant="caption" color="danger" aria-live="polite" className="shrink">
        {t(`failure.${reason}`)}
      </Text>
      <Touchable
        label={t('common:retry')}
        accessibilityHint={message.text}
        disabled={!canSend}
        onPress={() => chatReply.retry(message)}
        className="min-h-11 min-w-11 items-end justify-center"
      >
        <Text variant="label" color="active">
          {t('common:retry')}
        </Text>
      </Touchable>
    </View>
  );
}
