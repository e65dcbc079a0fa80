import {
  createSleepTimer,
  extendSleepTimer,
  formatCountdown,
  getFadeSec,
  getRemainingSec,
  parseTimerMinutes,
} from '../../src/core/sleep-timer';

test('an extension moves the deadline by 15 minutes', () => {
  const timer = extendSleepTimer(createSleepTimer(30, 0), 60_000);

  expect(getRemainingSec(timer, 0)).toBe(45 * 60);
});

test('an extension never leaves more than 480 minutes', () => {
  const timer = extendSleepTimer(createSleepTimer(475, 0), 0);

  expect(getRemainingSec(timer, 0)).toBe(480 * 60);
});

test('a timer shorter than 30 seconds shortens the fade', () => {
  expect(getFadeSec(createSleepTimer(0.25, 0))).toBe(15);
});

test.each([
  ['1', 1],
  ['480', 480],
  [' 20 ', 20],
  ['045', 45],
  ['20 min', 20],
])('parses "%s" as %d minutes', (text, expectedMinutes) => {
  expect(parseTimerMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '0', '481', '-5', '1.5', '1,5', '1e2', 'soon'])(
  'rejects "%s" as minutes',
  (text) => {
    expect(parseTimerMinutes(text)).toBeNull();
  },
);

test.each([
  [0, '0:00'],
  [0.2, '0:01'],
  [59.5, '1:00'],
  [1694, '28:14'],
  [3600, '1:00:00'],
  [28_800, '8:00:00'],
])('formats %d seconds as %s', (remainingSec, expectedText) => {
  expect(formatCountdown(remainingSec)).toBe(expectedText);
});
