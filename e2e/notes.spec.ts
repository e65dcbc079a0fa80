import { expect, getButton, getTab, openApp, test } from './support/fixtures';
import {
  addTasks,
  dragTask,
  getCheckbox,
  getTextbox,
  listTaskTitles,
  openNotes,
  seedNotesAndTasks,
  waitForWrites,
  writeNote,
} from './support/notes';
import { getItem, swipeAway } from './support/premium';
import { advanceClock, installClock } from './support/reminders';

test.describe('tasks', () => {
  test('acceptance check 11: a checked task is still done after a relaunch', async ({
    page,
    apiUrl,
  }) => {
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['Water the fern']);
    await getCheckbox(page, 'Water the fern').click();
    await expect(getCheckbox(page, 'Water the fern')).toBeChecked();

    await openNotes(page, apiUrl, 'Tasks');

    await expect(getCheckbox(page, 'Water the fern')).toBeChecked();
  });

  test('a dragged task keeps its position after a relaunch', async ({ page, apiUrl }) => {
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['a', 'b', 'c', 'd']);

    const endDrag = await dragTask(page, 'a', 135);
    await endDrag();

    await expect.poll(() => listTaskTitles(page)).toEqual(['b', 'c', 'a', 'd']);
    await waitForWrites(page);
    await openNotes(page, apiUrl, 'Tasks');
    await expect.poll(() => listTaskTitles(page)).toEqual(['b', 'c', 'a', 'd']);
  });

  test('a task held at the edge scrolls past the first page', async ({ page, apiUrl }) => {
    await openApp(page, apiUrl);
    await seedNotesAndTasks(page, 70);
    await openNotes(page, apiUrl, 'Tasks');

    const endDrag = await dragTask(page, 'Task 1.', 600);
    await expect(getCheckbox(page, 'Task 70.')).toBeInViewport({ ratio: 1, timeout: 60_000 });
    await endDrag();

    await expect
      .poll(async () => (await listTaskTitles(page)).slice(-2))
      .toEqual(['Task 70.', 'Task 1.']);
  });

  test('Undo returns a swiped task to its position', async ({ page, apiUrl }) => {
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['a', 'b', 'c']);
    await swipeAway(page, getButton(page, 'b'));
    await expect(getCheckbox(page, 'b')).toBeHidden();

    await getButton(page, 'Undo').click();

    await expect.poll(() => listTaskTitles(page)).toEqual(['a', 'b', 'c']);
  });

  test('a task due today becomes overdue at midnight', async ({ page, apiUrl }) => {
    await installClock(page, '2027-01-10T22:41:00Z');
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['Call']);
    await getButton(page, 'Call').click();
    await page.getByRole('radio', { name: 'Today' }).click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Call, Today')).toBeVisible();

    await advanceClock(page, '2027-01-11T00:01:00Z');

    await expect(getButton(page, 'Call, Overdue · Yesterday')).toBeVisible();
  });

  test('closing an edited task asks first', async ({ page, apiUrl }) => {
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['Call']);
    await getButton(page, 'Call').click();
    await getTextbox(page, 'Task').fill('Call the dentist');

    await getButton(page, 'Close').click({ position: { x: 100, y: 100 } });
    await getButton(page, 'Discard changes').click();

    await expect(getButton(page, 'Call')).toBeVisible();
  });

  test('the More menu counts the open tasks', async ({ page, apiUrl }) => {
    await openNotes(page, apiUrl, 'Tasks');
    await addTasks(page, ['a', 'b', 'c']);
    await getCheckbox(page, 'b').click();

    await getTab(page, 'More').click();

    await expect(getButton(page, 'Notes & Tasks, 2 open')).toBeVisible();
  });
});

test.describe('notes', () => {
  test.beforeEach(({ page, apiUrl }) => openNotes(page, apiUrl, 'Notes'));

  test('a note survives the app being killed in the editor', async ({ page, apiUrl }) => {
    await getButton(page, 'Write a note').click();
    await getTextbox(page, 'Note text').pressSequentially('Buy tea\nGreen or mint');
    await waitForWrites(page);

    await openNotes(page, apiUrl, 'Notes');

    await getItem(page, 'Buy tea').click();
    await expect(getTextbox(page, 'Note text')).toHaveValue('Buy tea\nGreen or mint');
  });

  test('an untouched new note is discarded', async ({ page }) => {
    await getButton(page, 'Write a note').click();

    await getButton(page, 'Back').click();

    await waitForWrites(page);
    await expect(getButton(page, 'Write a note')).toBeVisible();
  });

  test('search ignores case and accents', async ({ page }) => {
    await writeNote(page, 'Sunday', 'The café by the river');
    await writeNote(page, 'Monday', 'The last slide');

    await getTextbox(page, 'Search notes').fill('CAFE');

    await expect(getItem(page, 'Monday')).toBeHidden();
    await expect(getItem(page, 'Sunday')).toBeVisible();
  });

  test('Undo restores the whole body of a swiped note', async ({ page }) => {
    const body = 'A long thought. '.repeat(100);
    await writeNote(page, 'Sunday', body);
    await swipeAway(page, getItem(page, 'Sunday'));

    await getButton(page, 'Undo').click();

    await getItem(page, 'Sunday').click();
    await expect(getTextbox(page, 'Note text')).toHaveValue(body);
  });

  test('deleting in the editor returns to the list', async ({ page }) => {
    await writeNote(page, 'Sunday', 'The river');
    await getItem(page, 'Sunday').click();

    await getButton(page, 'Delete note').click();

    await expect(getButton(page, 'Write a note')).toBeVisible();
  });
});
