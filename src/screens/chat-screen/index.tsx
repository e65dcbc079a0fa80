import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { Composer } from './composer';
import { ConversationSheet } from './conversation-sheet';
import { MessageList } from './message-list';
import { UpgradePrompt } from './upgrade-prompt';
import { useChatScreen } from './use-chat-screen';
import { Welcome } from './welcome';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const chat = useChatScreen();

  return (
    <Screen hasBottomInset>
      <NavigationBar
        title={t('title')}
        action={
          <>
            {chat.hasConversations && (
              <IconButton
                icon="list"
                label={t('conversations.title')}
                onPress={chat.openConversationList}
              />
            )}
            {chat.hasMessages && (
              <IconButton icon="edit" label={t('newChat')} onPress={chat.startConversation} />
            )}
          </>
        }
      />
      <View className="flex-1">
        {chat.hasMessages ? <MessageList key={chat.conversationId} /> : <Welcome />}
      </View>
      <Composer />
      <ConversationSheet
        isOpen={chat.isConversationListOpen}
        onClose={chat.closeConversationList}
      />
      <UpgradePrompt />
    </Screen>
  );
}
