export const createChat = `
  CREATE TABLE chat_conversations (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE chat_messages (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    conversation_id TEXT NOT NULL REFERENCES chat_conversations (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    is_crisis INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE INDEX chat_messages_by_conversation ON chat_messages (conversation_id, sequence);
  CREATE INDEX chat_messages_sending ON chat_messages (status) WHERE status = 'sending';
`;
