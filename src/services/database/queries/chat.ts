import {
  chatMessageSchema,
  conversationSchema,
  type ChatMessage,
  type Conversation,
} from '../../../core/chat';
import type { Database, SqlExecutor } from '../database';

const PAGE_SIZE = 50;

/** Returns the most recently used conversation first. */
export function selectConversations(database: SqlExecutor): Promise<Conversation[]> {
  return database.select(
    conversationSchema,
    `SELECT id, title, created_at AS createdAt, updated_at AS updatedAt
     FROM chat_conversations ORDER BY updated_at DESC, rowid DESC`,
  );
}

/** Returns the page that precedes `beforeMessageId`, or the last page, oldest message first. */
export async function selectMessagePage(
  database: SqlExecutor,
  conversationId: string,
  beforeMessageId: string | null = null,
): Promise<ChatMessage[]> {
  const messages = await database.select(
    chatMessageSchema,
    `SELECT id, conversation_id AS conversationId, role, text, status, error_code AS errorCode,
       is_crisis AS isCrisis, created_at AS createdAt
     FROM chat_messages
     WHERE conversation_id = ?
       AND sequence < COALESCE((SELECT sequence FROM chat_messages WHERE id = ?), ?)
     ORDER BY sequence DESC LIMIT ?`,
    [conversationId, beforeMessageId, Number.MAX_SAFE_INTEGER, PAGE_SIZE],
  );
  return messages.reverse();
}

/** Appends `messages` atomically. One whose id already exists is replaced and moves to the end. */
export function appendMessages(
  database: Database,
  conversation: Conversation,
  messages: ChatMessage[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO chat_conversations (id, title, created_at, updated_at) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at`,
      [conversation.id, conversation.title, conversation.createdAt, conversation.updatedAt],
    );
    for (const { id, role, text, status, errorCode, isCrisis, createdAt } of messages) {
      await transaction.run(
        `INSERT OR REPLACE INTO chat_messages
           (id, conversation_id, role, text, status, error_code, is_crisis, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, conversation.id, role, text, status, errorCode, Number(isCrisis), createdAt],
      );
    }
  });
}

export function failSendingMessages(database: SqlExecutor): Promise<void> {
  return database.run("UPDATE chat_messages SET status = 'failed' WHERE status = 'sending'");
}

export function deleteConversation(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM chat_conversations WHERE id = ?', [id]);
}
