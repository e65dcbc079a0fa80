import { getNotePreview } from '../../src/core/note';
import { INITIAL_ROW_LIMIT } from '../../src/stores/notes/paged-list';
import { launchApplication } from '../support/launch-application';

function createNote(id, fields) {
  return { id, title: id, body: '', updatedAt: '2027-01-10T22:00:00.000Z', ...fields };
}

async function launchWithNotes(storedNotes) {
  const { stores, relaunch } = await launchApplication();
  for (const note of storedNotes) await stores.notes.save(note);
  const application = await relaunch();
  return { ...application, notes: application.stores.notes };
}

function listIds(notes) {
  return notes.getState().items.map((note) => note.id);
}

test('a note survives a relaunch that follows the keystroke at once', async () => {
  const { stores, relaunch } = await launchApplication();
  const note = createNote('night', { body: "Robert'); DROP TABLE notes; --\n🌙" });

  void stores.notes.save(note);

  expect(await (await relaunch()).stores.notes.read('night')).toEqual(note);
});

test('the last edited note comes first', async () => {
  const { notes } = await launchWithNotes([
    createNote('newer', { updatedAt: '2027-01-11T08:00:00.000Z' }),
    createNote('older'),
  ]);

  expect(listIds(notes)).toEqual(['newer', 'older']);
});

test('a note whose text was all removed is discarded', async () => {
  const { notes } = await launchWithNotes([
    createNote('night'),
    createNote('night', { title: ' ', body: '\n' }),
  ]);

  expect(listIds(notes)).toEqual([]);
});

test('a note without a title is headed by its first line of text', async () => {
  const body = `${'\n'.repeat(300)}Buy tea\n\nGreen, \nor mint`;
  const { notes } = await launchWithNotes([createNote('night', { title: '', body })]);

  expect(getNotePreview(notes.getState().items[0])).toEqual({
    heading: 'Buy tea',
    text: 'Green, or mint',
  });
});

test.each([
  ['CAFE', ['cafe']],
  ["can't", ['cafe']],
  ['сон', ['sleep']],
  ['lighthouse sleep', ['sleep']],
  ['lighthouse cafe', []],
  ['%', ['cafe']],
  ['_', []],
  ['  ', ['sleep', 'cafe']],
])('a search for "%s" finds %j', async (query, expectedIds) => {
  const { notes } = await launchWithNotes([
    createNote('cafe', { title: 'Café', body: 'I can’t be 100% sure' }),
    createNote('sleep', { body: `СОН ${'and so on '.repeat(100)} lighthouse` }),
  ]);

  await notes.search(query);

  expect(listIds(notes)).toEqual(expectedIds);
});

test('fast typing searches only for the last query', async () => {
  const { notes, services } = await launchWithNotes([createNote('night')]);
  const getAllAsync = jest.spyOn(services.sqlConnection, 'getAllAsync');

  await Promise.all(['n', 'ni', 'nig'].map(notes.search));

  const noteQueries = getAllAsync.mock.calls.filter(([sql]) => sql.includes('FROM notes'));
  expect(noteQueries.map(([, [words]]) => words)).toEqual(['["nig"]']);
});

describe('with more notes than one page', () => {
  const storedNotes = Array.from({ length: 130 }, (_, index) => createNote(`note-${index}`));

  test('launch loads one page', async () => {
    const { notes } = await launchWithNotes(storedNotes);

    expect(listIds(notes)).toHaveLength(INITIAL_ROW_LIMIT);
  });

  test('a search covers the notes that are not loaded', async () => {
    const { notes } = await launchWithNotes([createNote('lighthouse'), ...storedNotes]);

    await notes.search('lighthouse');

    expect(listIds(notes)).toEqual(['lighthouse']);
  });

  test('paging continues past a corrupt row', async () => {
    const corruptNote = createNote('corrupt', { updatedAt: 'never' });
    const { notes } = await launchWithNotes([...storedNotes, corruptNote]);

    await notes.loadMore();
    await notes.loadMore();

    expect(listIds(notes)).toHaveLength(130);
  });
});

test('a failed read keeps the list and tells the user', async () => {
  const { notes, services, toast } = await launchWithNotes([createNote('night')]);
  jest.spyOn(services.sqlConnection, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));

  await notes.search('morning');

  expect(listIds(notes)).toEqual(['night']);
  expect(toast.getState().toast.message).toMatch(/^Couldn't read your notes/);
});
