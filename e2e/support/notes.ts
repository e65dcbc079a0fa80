import { expect, getButton, openApp, openMoreScreen } from './fixtures';

const DRAG_STEP_COUNT = 15;

/** Launches the app and opens the "Notes" or "Tasks" segment. */
export async function openNotes(page, apiUrl, segment) {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Notes & Tasks');
  await page.getByRole('tab', { name: segment, exact: true }).click();
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Adds tasks to an empty list, so that they are listed in the order of `titles`. */
export async function addTasks(page, titles) {
  const [firstAddedTitle, ...otherTitles] = titles.toReversed();
  await getButton(page, 'Add your first task').click();
  await getTextbox(page, 'Task').fill(firstAddedTitle);
  await getButton(page, 'Add task').click();
  await expect(page.getByText('New task')).toBeHidden();
  for (const title of otherTitles) {
    await getTextbox(page, 'Add a task').fill(title);
    await getTextbox(page, 'Add a task').press('Enter');
    await expect(getCheckbox(page, title)).toBeVisible();
  }
}

export async function writeNote(page, title, body) {
  await getButton(page, 'New note').click();
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Note text').fill(body);
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Note text')).toBeHidden();
}

/** Returns the titles of the mounted tasks from top to bottom, which is not their DOM order. */
export function listTaskTitles(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

/** Drags a task's handle down by `distance`, or up. Returns the function that lifts the finger. */
export async function dragTask(page, title, distance) {
  const { y, height } = await getCheckbox(page, title).boundingBox();
  const x = page.viewportSize().width - 45;
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + height / 2 + (distance * stepIndex) / DRAG_STEP_COUNT }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function runSql(page, sql, parameters) {
  return page.evaluate(
    async (query) => (await lowtideDev.launcher.getApplication()).database.run(...query),
    [sql, parameters],
  );
}

/** Stores `count` notes of about 1 KB and `count` open tasks for the next launch, number 1 first. */
export async function seedNotesAndTasks(page, count) {
  const numbers = `WITH RECURSIVE numbers (number) AS
    (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < ?1)`;
  const body = 'the rain kept on until morning, and for once nothing needed doing. '.repeat(15);
  await runSql(
    page,
    `${numbers} INSERT INTO notes (id, title, body, updated_at, search_text)
     SELECT number, 'Note ' || number || '.', ?2,
       strftime('%Y-%m-%dT%H:%M:%fZ', 'now', -number || ' hours'), ?2 || 'note ' || number || '.'
     FROM numbers`,
    [count, body],
  );
  await runSql(
    page,
    `${numbers} INSERT INTO tasks (id, title, due, done, sort_order)
     SELECT number, 'Task ' || number || '.', IIF(number % 3, NULL, date('now')), 0, number
     FROM numbers`,
    [count],
  );
}

export async function deleteAllData(page) {
  await openMoreScreen(page, 'Privacy');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('Your data was deleted from this phone')).toBeVisible();
}

/** The database runs its calls in order, so this one ends after every earlier write. */
export function waitForWrites(page) {
  return runSql(page, 'SELECT 1', []);
}
