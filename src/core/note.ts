import * as v from 'valibot';

export const noteSchema = v.object({
  id: v.string(),
  title: v.string(),
  body: v.string(),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type Note = v.InferOutput<typeof noteSchema>;
export type NoteText = Pick<Note, 'title' | 'body'>;

/** What a list shows of a note: `excerpt` is the start of its body. */
export const noteSummarySchema = v.object({
  ...v.omit(noteSchema, ['body']).entries,
  excerpt: v.string(),
});

export type NoteSummary = v.InferOutput<typeof noteSummarySchema>;

export function joinNoteText({ title, body }: NoteText): string {
  return `${title}\n\n${body}`.trim();
}

export function isNoteBlank(text: NoteText): boolean {
  return joinNoteText(text) === '';
}

/** The first line of the body is the heading of a note without a title. */
export function getNotePreview({ title, excerpt }: NoteSummary): { heading: string; text: string } {
  const [heading = '', ...lines] = joinNoteText({ title, body: excerpt }).split('\n');
  return { heading: heading.trim(), text: lines.join(' ').replace(/\s+/g, ' ').trim() };
}
