import * as v from 'valibot';

const MAX_MESSAGE_LENGTH = 2000;
const CONTEXT_MESSAGE_COUNT = 20;
const MAX_TITLE_LENGTH = 80;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const conversationSchema = v.object({
  id: v.string(),
  title: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const chatMessageSchema = v.object({
  id: v.string(),
  conversationId: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  /** A user's message is "sending" until its reply is complete. */
  status: v.picklist(['sending', 'sent', 'failed']),
  /** Why the message failed: the code of an ApiError, or "stopped". */
  errorCode: v.nullable(v.string()),
  /** Whether this reply suggests crisis help. */
  isCrisis: v.pipe(v.number(), v.toBoolean()),
  createdAt: timestampSchema,
});

export type Conversation = v.InferOutput<typeof conversationSchema>;
export type ChatMessage = v.InferOutput<typeof chatMessageSchema>;
export type ContextMessage = Pick<ChatMessage, 'role' | 'text'>;

/** Returns the number of code points beyond MAX_MESSAGE_LENGTH, as the server counts them. */
export function countExcessCharacters(draft: string): number {
  return Math.max(0, Array.from(draft.trim()).length - MAX_MESSAGE_LENGTH);
}

export function isDraftValid(draft: string): boolean {
  return draft.trim() !== '' && countExcessCharacters(draft) === 0;
}

export function createConversation({ conversationId, text, createdAt }: ChatMessage): Conversation {
  const title = Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_TITLE_LENGTH).join('');
  return { id: conversationId, title, createdAt, updatedAt: createdAt };
}

/** Returns the last 20 messages, ending with `message`. Failed messages are left out. */
export function getContextMessages(history: ChatMessage[], message: ChatMessage): ContextMessage[] {
  return [...history.filter(({ status }) => status === 'sent'), message]
    .slice(-CONTEXT_MESSAGE_COUNT)
    .map(({ role, text }) => ({ role, text }));
}
