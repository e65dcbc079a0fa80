import { isTaskOverdue, validateTaskTitle } from '../../src/core/task';

test.each([
  ['only white space', ' \n\t', 'title_empty'],
  ['200 emoji', '🌙'.repeat(200), null],
  ['201 letters', 'a'.repeat(201), 'title_too_long'],
])('validates a title of %s', (_description, title, expectedError) => {
  expect(validateTaskTitle(title)).toBe(expectedError);
});

test.each([
  [{ due: '2027-01-09', done: false }, true],
  [{ due: '2027-01-10', done: false }, false],
  [{ due: '2027-01-09', done: true }, false],
  [{ due: null, done: false }, false],
])('on 2027-01-10, whether %j is overdue: %s', (task, isOverdue) => {
  expect(isTaskOverdue(task, '2027-01-10')).toBe(isOverdue);
});
