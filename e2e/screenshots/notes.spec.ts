import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
import {
  addTasks,
  dragTask,
  getCheckbox,
  getTextbox,
  openNotes,
  runSql,
  writeNote,
} from '../support/notes';

test('notes', async ({ page, apiUrl }) => {
  await openNotes(page, apiUrl, 'Notes');
  await captureScreen(page, 'notes-empty');
  await getButton(page, 'Write a note').click();
  await captureScreen(page, 'note-new');
  await getButton(page, 'Back').click();
  await writeNote(page, '', 'Ask about the quiet room on the third floor');
  await writeNote(page, 'For the morning', 'The opening is ready. Only the last slide needs work.');
  await writeNote(
    page,
    'Three good things from a long Sunday',
    'The walk by the river, just before the rain.\n\nSoup that turned out better than it had any right to.\n\nTwenty pages, with the phone in another room.',
  );
  await captureScreen(page, 'notes');
  await getTextbox(page, 'Search notes').fill('lighthouse');
  await captureScreen(page, 'notes-no-results');
  await getButton(page, 'Show all notes').click();
  await page.getByRole('button', { name: /^Three good things/ }).click();
  await captureScreen(page, 'note-editor');
  await runSql(page, 'PRAGMA query_only = ON', []);
  await getTextbox(page, 'Title').fill('Three good things');
  await captureScreen(page, 'note-save-failed');
});

test('tasks', async ({ page, apiUrl }) => {
  await openNotes(page, apiUrl, 'Tasks');
  await captureScreen(page, 'tasks-empty');
  await addTasks(page, [
    'Book the dentist',
    'Return the library books',
    'Water the fern',
    'Ten minutes of stretching',
  ]);
  for (const [title, offset] of [
    ['Book the dentist', '+5 days'],
    ['Return the library books', '-1 day'],
  ]) {
    await runSql(page, "UPDATE tasks SET due = date('now', ?) WHERE title = ?", [offset, title]);
  }
  await getCheckbox(page, 'Ten minutes of stretching').click();
  await getButton(page, 'New task').click();
  await getTextbox(page, 'Task').fill('Put the phone on the charger');
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'task-new');
  await getButton(page, 'Add task').click();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'tasks');
  const endDrag = await dragTask(page, 'Put the phone on the charger', 84);
  await captureScreen(page, 'tasks-dragging');
  await endDrag();
  await page.getByRole('button', { name: /^Book the dentist/ }).click();
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'task-edit');
  await getButton(page, 'Save').click();
  await getTextbox(page, 'Add a task').fill('A thought that is too long for a task. '.repeat(6));
  await captureScreen(page, 'tasks-too-long');
});
