import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createChatDraftStore, type ChatDraftStore } from './draft-store';
import { createChatHistoryStore, type ChatHistoryStore } from './history-store';
import { createChatReplyStore, type ChatReplyStore } from './reply-store';

export interface ChatStores {
  chatDraft: ChatDraftStore;
  chatHistory: ChatHistoryStore;
  chatReply: ChatReplyStore;
}

export async function createChatStores(
  context: StoreContext,
  baseStores: BaseStores,
): Promise<ChatStores> {
  const [chatDraft, chatHistory] = await Promise.all([
    createChatDraftStore(context),
    createChatHistoryStore(context),
  ]);
  const chatReply = createChatReplyStore(context, { ...baseStores, chatDraft, chatHistory });

  /** A reply that ended after the deletion would create its conversation again. */
  async function deleteConversation(conversationId: string): Promise<void> {
    if (chatReply.getState().pendingReply?.conversationId === conversationId) {
      await chatReply.stop();
    }
    await chatHistory.deleteConversation(conversationId);
  }

  return { chatDraft, chatHistory: { ...chatHistory, deleteConversation }, chatReply };
}
