import { createStore } from 'zustand/vanilla';

import { createConversation, type ChatMessage, type Conversation } from '../../core/chat';
import {
  appendMessages,
  deleteConversation,
  failSendingMessages,
  selectConversations,
  selectMessagePage,
} from '../../services/database/queries/chat';
import type { ReadonlyStore, StoreContext } from '../store-context';

interface ChatHistoryState {
  /** Most recently used first. */
  conversations: Conversation[];
  /** The open conversation. A new one is not in `conversations` until its first message. */
  conversationId: string;
  /** The loaded pages of the open conversation, oldest first. */
  messages: ChatMessage[];
}

/** Messages of one conversation, oldest first. */
export type MessageBatch = [ChatMessage, ...ChatMessage[]];

export interface ChatHistoryStore extends ReadonlyStore<ChatHistoryState> {
  startConversation(): void;
  openConversation(conversationId: string): Promise<void>;
  deleteConversation(conversationId: string): Promise<void>;
  loadOlderMessages(): Promise<void>;
  /** Appends `batch` to the database only, and resolves to whether that succeeded. */
  saveMessages(batch: MessageBatch): Promise<boolean>;
  /** Appends `batch` to the state only. */
  showMessages(batch: MessageBatch): void;
}

export async function createChatHistoryStore(context: StoreContext): Promise<ChatHistoryStore> {
  const { database, services, trySave } = context;

  // A message that is still "sending" at launch was interrupted by the end of the process.
  await trySave(failSendingMessages(database));
  const storedConversations = await selectConversations(database);
  const initialId = storedConversations[0]?.id ?? services.createId();
  const initialMessages = await selectMessagePage(database, initialId);
  const store = createStore<ChatHistoryState>(() => ({
    conversations: storedConversations,
    conversationId: initialId,
    messages: initialMessages,
  }));

  function getUpdatedConversation([message]: MessageBatch): Conversation {
    const { conversations } = store.getState();
    const conversation = conversations.find(({ id }) => id === message.conversationId);
    return { ...(conversation ?? createConversation(message)), updatedAt: message.createdAt };
  }

  function startConversation(): void {
    store.setState({ conversationId: services.createId(), messages: [] });
  }

  return {
    ...store,
    startConversation,

    async openConversation(conversationId) {
      if (conversationId === store.getState().conversationId) return;
      const messages = await selectMessagePage(database, conversationId);
      store.setState({ conversationId, messages });
    },

    async deleteConversation(conversationId) {
      if (!(await trySave(deleteConversation(database, conversationId)))) return;
      store.setState(({ conversations }) => ({
        conversations: conversations.filter(({ id }) => id !== conversationId),
      }));
      if (conversationId === store.getState().conversationId) startConversation();
    },

    async loadOlderMessages() {
      const [oldestMessage] = store.getState().messages;
      if (!oldestMessage) return;
      const page = await selectMessagePage(
        database,
        oldestMessage.conversationId,
        oldestMessage.id,
      );
      const { messages } = store.getState();
      if (page.length > 0 && messages[0] === oldestMessage) {
        store.setState({ messages: [...page, ...messages] });
      }
    },

    saveMessages: (batch) =>
      trySave(appendMessages(database, getUpdatedConversation(batch), batch)),

    showMessages(batch) {
      const { conversations, conversationId, messages } = store.getState();
      const conversation = getUpdatedConversation(batch);
      const otherMessages = messages.filter(({ id }) => !batch.some((each) => each.id === id));
      store.setState({
        conversations: [conversation, ...conversations.filter(({ id }) => id !== conversation.id)],
        messages: conversation.id === conversationId ? [...otherMessages, ...batch] : messages,
      });
    },
  };
}
