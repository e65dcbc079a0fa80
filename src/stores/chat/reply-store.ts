import { createStore } from 'zustand/vanilla';

import {
  getContextMessages,
  isDraftValid,
  type ChatMessage,
  type ContextMessage,
} from '../../core/chat';
import { getApiErrorCode } from '../../services/api/api-error';
import { CHAT_USAGE_QUERY_KEY } from '../../services/api/chat-api';
import type { BaseStores } from '../base-stores';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { ChatDraftStore } from './draft-store';
import type { ChatHistoryStore, MessageBatch } from './history-store';

interface ChatReplyState {
  /** The reply that is streaming, with the text received so far. There is at most one. */
  pendingReply: ChatMessage | null;
  /** Set when the server refuses a message because the day's free messages are used. */
  isUpgradePromptOpen: boolean;
}

/**
 * Sending actions do nothing while offline or while a reply is pending, and resolve when the
 * exchange has ended. They never check the daily limit: the server answers a crisis beyond it.
 */
export interface ChatReplyStore extends ReadonlyStore<ChatReplyState> {
  send(text: string): Promise<void>;
  /** Sends a failed message again, at the end of its conversation. */
  retry(message: ChatMessage): Promise<void>;
  /** Ends the pending reply, keeps its text so far, and resolves when that is saved. */
  stop(): Promise<void>;
  closeUpgradePrompt(): void;
}

interface ChatReplyDependencies extends Pick<BaseStores, 'device' | 'entitlement' | 'purchases'> {
  chatDraft: ChatDraftStore;
  chatHistory: ChatHistoryStore;
}

export function createChatReplyStore(
  { addCleanup, credentials, queryClient, services }: StoreContext,
  { chatDraft, chatHistory, device, entitlement, purchases }: ChatReplyDependencies,
): ChatReplyStore {
  const store = createStore<ChatReplyState>(() => ({
    pendingReply: null,
    isUpgradePromptOpen: false,
  }));
  let abortController = new AbortController();
  let exchange = Promise.resolve();
  let isClosed = false;

  function createMessage(role: ChatMessage['role'], text: string): ChatMessage {
    return {
      id: services.createId(),
      conversationId: chatHistory.getState().conversationId,
      role,
      text,
      status: 'sending',
      errorCode: null,
      isCrisis: false,
      createdAt: new Date().toISOString(),
    };
  }

  /** Resolves to `message` with its final status, followed by the reply if there is one. */
  async function receiveReply(
    message: ChatMessage,
    reply: ChatMessage,
    contextMessages: ContextMessage[],
  ): Promise<MessageBatch> {
    const { signal } = abortController;
    let text = '';
    const completeExchange = (isCrisis: boolean): MessageBatch => [
      { ...message, status: 'sent' },
      { ...reply, status: 'sent', text: text.trim(), isCrisis },
    ];
    const failExchange = (errorCode: string | null): MessageBatch => [
      { ...message, status: 'failed', errorCode },
    ];

    if (signal.aborted) return failExchange('stopped');
    try {
      const { isCrisis } = await services.streamChatReply({
        apiUrl: services.apiUrl,
        headers: credentials.getHeaders(),
        messageId: message.id,
        messages: contextMessages,
        signal,
        onText(fragment) {
          text += fragment;
          store.setState({ pendingReply: { ...reply, text: text.trim() } });
        },
      });
      return completeExchange(isCrisis);
    } catch (error) {
      const keepsText = signal.aborted && text.trim() !== '';
      return keepsText ? completeExchange(false) : failExchange(getApiErrorCode(error));
    }
  }

  /** A premium user reaches the limit only when the server has not seen the latest renewal. */
  function handleDailyLimit(): void {
    if (entitlement.getState().isPremium) void purchases.refresh();
    else store.setState({ isUpgradePromptOpen: true });
  }

  async function runExchange(message: ChatMessage, reply: ChatMessage): Promise<void> {
    const contextMessages = getContextMessages(chatHistory.getState().messages, message);
    if (!(await chatHistory.saveMessages([message])) || isClosed) return;
    chatHistory.showMessages([message]);
    if (chatDraft.getState().draft.trim() === message.text) chatDraft.setDraft('');

    const batch = await receiveReply(message, reply, contextMessages);
    if (isClosed) return;
    // A reply that cannot be saved is still shown.
    await chatHistory.saveMessages(batch);
    chatHistory.showMessages(batch);
    if (batch[0].errorCode === 'chat_limit_reached') handleDailyLimit();
    void queryClient.invalidateQueries({ queryKey: [CHAT_USAGE_QUERY_KEY] });
  }

  async function startExchange(message: ChatMessage): Promise<void> {
    if (store.getState().pendingReply || !device.getState().isOnline) return;
    const reply = createMessage('assistant', '');
    store.setState({ pendingReply: reply });
    abortController = new AbortController();
    exchange = runExchange(message, reply).finally(() => store.setState({ pendingReply: null }));
    await exchange;
  }

  function stop(): Promise<void> {
    abortController.abort();
    return exchange;
  }

  addCleanup(() => {
    isClosed = true;
    return stop();
  });

  return {
    ...store,
    stop,
    async send(text) {
      if (isDraftValid(text)) await startExchange(createMessage('user', text.trim()));
    },
    retry: ({ id, text }) => startExchange({ ...createMessage('user', text), id }),
    closeUpgradePrompt: () => store.setState({ isUpgradePromptOpen: false }),
  };
}
