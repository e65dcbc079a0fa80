export const createNotesAndTasks = `
  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    body TEXT NOT NULL,
    search_text TEXT NOT NULL
  );

  CREATE INDEX notes_by_update ON notes (updated_at);

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    due TEXT,
    done INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  );

  CREATE INDEX tasks_by_order ON tasks (done, sort_order);
`;
