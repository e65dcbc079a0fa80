import {
  joinNoteText,
  noteSchema,
  noteSummarySchema,
  type Note,
  type NoteSummary,
} from '../../../core/note';
import { foldText, splitQueryWords } from '../../../core/text-search';
import type { SqlExecutor } from '../database';

const EXCERPT_LENGTH = 240;

/** Returns the first `limit` notes that contain every word of `query`, last edited first. */
export function selectNoteSummaries(
  database: SqlExecutor,
  query: string,
  limit: number,
): Promise<NoteSummary[]> {
  const words = query === '' ? [] : splitQueryWords(query);
  return database.select(
    noteSummarySchema,
    `WITH words AS MATERIALIZED (SELECT value AS word FROM json_each(?))
     SELECT id, title, updated_at AS updatedAt,
       substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS excerpt
     FROM notes
     WHERE NOT EXISTS (SELECT 1 FROM words WHERE instr(search_text, word) = 0)
     ORDER BY updated_at DESC, rowid DESC LIMIT ?`,
    [JSON.stringify(words), limit],
  );
}

export async function selectNote(database: SqlExecutor, id: string): Promise<Note | null> {
  const [note] = await database.select(
    noteSchema,
    'SELECT id, title, body, updated_at AS updatedAt FROM notes WHERE id = ?',
    [id],
  );
  return note ?? null;
}

/** SQLite ignores case only in ASCII, so search reads a folded copy of the text. */
export function upsertNote(database: SqlExecutor, note: Note): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO notes (id, title, body, updated_at, search_text)
     VALUES (?, ?, ?, ?, ?)`,
    [note.id, note.title, note.body, note.updatedAt, foldText(joinNoteText(note))],
  );
}

export function deleteNote(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM notes WHERE id = ?', [id]);
}
