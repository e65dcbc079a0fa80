import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/render-app';

async function renderNotes(segment, taskTitles = []) {
  const application = await renderApp();
  for (const title of taskTitles.toReversed()) {
    await act(() => application.stores.tasks.add({ title, due: null }));
  }
  await openTab('More');
  await pressButton(/^Notes & Tasks/);
  await openTab(segment);
  return application;
}

function runAccessibilityAction(name, actionName) {
  return fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function listTitles({ tasks }) {
  return tasks.getState().items.map((task) => task.title);
}

test.each([
  ['moveUp', ['a', 'c', 'b', 'd']],
  ['moveDown', ['a', 'b', 'd', 'c']],
  ['moveToTop', ['c', 'a', 'b', 'd']],
  ['remove', ['a', 'b', 'd']],
])('a screen reader can run "%s" on a task', async (actionName, expectedTitles) => {
  const { stores } = await renderNotes('Tasks', ['a', 'b', 'c', 'd']);

  await runAccessibilityAction('c', actionName);

  expect(listTitles(stores)).toEqual(expectedTitles);
});

test('the last open task offers no move into the done tasks', async () => {
  await renderNotes('Tasks', ['a', 'b']);

  await userEvent.press(screen.getByRole('checkbox', { name: 'b' }));

  expect(screen.getByRole('button', { name: 'a' })).toHaveProp('accessibilityActions', [
    { name: 'remove', label: 'Delete' },
  ]);
});

test('a date from the system dialog that has passed marks the task as overdue', async () => {
  const { services } = await renderNotes('Tasks', ['Call']);
  await pressButton('Call');
  await userEvent.press(screen.getByRole('radio', { name: 'Other' }));
  await pressButton(/^Due date,/);

  await act(() => services.systemPicker.open.mock.lastCall[0].onChange(new Date(2020, 0, 15)));
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Call, Overdue.*2020/ })).toBeOnTheScreen();
});

test('a task without a title is refused beside its field', async () => {
  await renderNotes('Tasks');
  await pressButton('Add your first task');

  await pressButton('Add task');

  expect(await screen.findByText('Write what needs doing.')).toBeOnTheScreen();
});

test('quick add keeps its text when the save fails', async () => {
  const { database } = await renderNotes('Tasks', ['Call']);
  await database.run('PRAGMA query_only = ON');
  await userEvent.paste(screen.getByLabelText('Add a task'), 'Water the fern');

  await pressButton('Add task');

  expect(await screen.findByDisplayValue('Water the fern')).toBeOnTheScreen();
});

describe('a note that failed to save', () => {
  async function renderUnsavedNote() {
    const application = await renderNotes('Notes');
    await pressButton('Write a note');
    await application.database.run('PRAGMA query_only = ON');
    await userEvent.paste(screen.getByLabelText('Note text'), 'Buy tea');
    await screen.findByText(/^Your latest changes aren't saved/);
    return application;
  }

  test('is not left without a question', async () => {
    await renderUnsavedNote();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is stored by Retry', async () => {
    const { database } = await renderUnsavedNote();
    await database.run('PRAGMA query_only = OFF');

    await pressButton('Retry');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Buy tea,/ })).toBeOnTheScreen();
  });
});
