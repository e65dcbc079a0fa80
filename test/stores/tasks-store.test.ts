import * as fc from 'fast-check';

import { moveItem } from '../../src/core/reorder';
import { launchApplication } from '../support/launch-application';

/** The tasks are listed in the order of `titles`. */
async function launchWithTasks(titles) {
  const application = await launchApplication();
  const { tasks } = application.stores;
  for (const title of titles.toReversed()) await tasks.add({ title, due: null });
  const byTitle = Object.fromEntries(tasks.getState().items.map((task) => [task.title, task]));
  return { ...application, tasks, byTitle };
}

function listTitles(tasks) {
  return tasks.getState().items.map((task) => task.title);
}

test('a pasted title is stored on one line', async () => {
  const { tasks } = await launchWithTasks(['  Water\n the fern ']);

  expect(listTitles(tasks)).toEqual(['Water the fern']);
});

test('an edit survives a relaunch', async () => {
  const { tasks, byTitle, relaunch } = await launchWithTasks(['a']);

  await tasks.update(byTitle.a.id, { title: 'Book the dentist', due: '2027-01-15' });

  expect((await relaunch()).stores.tasks.getState().items).toMatchObject([
    { title: 'Book the dentist', due: '2027-01-15' },
  ]);
});

test('a done task follows the open ones', async () => {
  const { tasks, byTitle } = await launchWithTasks(['a', 'b', 'c']);

  await tasks.setDone(byTitle.a.id, true);

  expect(listTitles(tasks)).toEqual(['b', 'c', 'a']);
});

test('a reopened task returns to its position', async () => {
  const { tasks, byTitle } = await launchWithTasks(['a', 'b', 'c']);
  await tasks.setDone(byTitle.b.id, true);

  await tasks.setDone(byTitle.b.id, false);

  expect(listTitles(tasks)).toEqual(['a', 'b', 'c']);
});

test('the open count includes tasks that are not loaded, and no done ones', async () => {
  const { tasks, byTitle } = await launchWithTasks(Array.from({ length: 80 }, (_, i) => `t${i}`));

  await tasks.setDone(byTitle.t0.id, true);

  expect(tasks.getState().openCount).toBe(79);
});

test('the database follows any series of moves, each made before the last is stored', async () => {
  const { tasks } = await launchWithTasks(['a', 'b', 'c', 'd', 'e', 'f']);
  const moves = fc.array(fc.record({ fromIndex: fc.nat(5), toIndex: fc.nat(5) }));

  await fc.assert(
    fc.asyncProperty(moves, async (series) => {
      const expectedTitles = series.reduce(moveItem, listTitles(tasks));

      await Promise.all(
        series.map(({ fromIndex, toIndex }) => {
          const { items } = tasks.getState();
          return tasks.move(items[fromIndex].id, items[toIndex].id);
        }),
      );

      expect(listTitles(tasks)).toEqual(expectedTitles);
    }),
    { seed: 1 },
  );
});

test('a move that cannot be stored is reverted', async () => {
  const { tasks, byTitle, database } = await launchWithTasks(['a', 'b']);
  await database.run('PRAGMA query_only = ON');

  await tasks.move(byTitle.a.id, byTitle.b.id);

  expect(listTitles(tasks)).toEqual(['a', 'b']);
});

test('a restored task returns to its position', async () => {
  const { tasks, byTitle } = await launchWithTasks(['a', 'b', 'c']);
  await tasks.remove(byTitle.b.id);

  await tasks.restore(byTitle.b);

  expect(listTitles(tasks)).toEqual(['a', 'b', 'c']);
});

test('a restored task can swap with the task that took its order', async () => {
  const { tasks, byTitle } = await launchWithTasks(['a', 'b']);
  await tasks.remove(byTitle.a.id);
  await tasks.add({ title: 'new', due: null });
  await tasks.restore(byTitle.a);

  await tasks.move(byTitle.a.id, tasks.getState().items[0].id);

  expect(listTitles(tasks)).toEqual(['a', 'new', 'b']);
});

test('the segment and the quick-add text survive a relaunch', async () => {
  const { stores, relaunch } = await launchApplication();
  const state = { segment: 'tasks', taskDraft: 'Water the' };

  stores.notesScreen.update(state);

  expect((await relaunch()).stores.notesScreen.getState()).toEqual(state);
});
