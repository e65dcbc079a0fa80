import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useStores, useStoreState } from '../../hooks/use-application';

interface ChatScreenModel {
  conversationId: string;
  hasMessages: boolean;
  hasConversations: boolean;
  isConversationListOpen: boolean;
  openConversationList(): void;
  closeConversationList(): void;
  startConversation(): void;
}

/** Announces a reply once it is complete; a live region would announce every fragment. */
function useReplyAnnouncements(): void {
  const { chatHistory } = useStores();
  useEffect(
    () =>
      chatHistory.subscribe(({ messages }, { messages: previousMessages }) => {
        const lastMessage = messages.at(-1);
        const wasSending = previousMessages.at(-1)?.status === 'sending';
        if (wasSending && lastMessage?.role === 'assistant') {
          AccessibilityInfo.announceForAccessibility(lastMessage.text);
        }
      }),
    [chatHistory],
  );
}

export function useChatScreen(): ChatScreenModel {
  const { chatHistory } = useStores();
  const conversationId = useStoreState('chatHistory', (state) => state.conversationId);
  const hasMessages = useStoreState('chatHistory', (state) => state.messages.length > 0);
  const hasConversations = useStoreState('chatHistory', (state) => state.conversations.length > 0);
  const [isListRequested, setIsListRequested] = useState(false);
  useReplyAnnouncements();

  // Deleting the last conversation closes the list.
  if (isListRequested && !hasConversations) setIsListRequested(false);

  return {
    conversationId,
    hasMessages,
    hasConversations,
    isConversationListOpen: isListRequested,
    openConversationList() {
      Keyboard.dismiss();
      setIsListRequested(true);
    },
    closeConversationList: () => setIsListRequested(false),
    startConversation: chatHistory.startConversation,
  };
}
