import {
  createAlarm,
  DEFAULT_ALARM_DRAFT,
  getNextRingMs,
  getTimeUntil,
  snoozeAlarm,
} from '../../src/core/alarm';
import { parseTime, setTimeZone } from '../support/clock';

test.each([
  ['06:59', '2027-01-11'],
  ['07:00', '2027-01-12'],
])('a one-time 07:00 alarm set at %s is for %s', (time, expectedDate) => {
  const alarm = createAlarm('id', DEFAULT_ALARM_DRAFT, parseTime(`2027-01-11T${time}`));

  expect(alarm.oneTimeDate).toBe(expectedDate);
});

test("a weekly alarm whose time has passed rings in a week's time", () => {
  const nowMs = parseTime('2027-01-11T08:00');
  const alarm = createAlarm('id', { ...DEFAULT_ALARM_DRAFT, days: [1] }, nowMs);

  expect(getNextRingMs([alarm], nowMs)).toBe(parseTime('2027-01-18T07:00'));
});

test('the night on which daylight saving starts is an hour shorter', () => {
  setTimeZone('Europe/Lisbon');
  const nowMs = parseTime('2027-03-27T23:00');
  const ringMs = getNextRingMs([createAlarm('id', DEFAULT_ALARM_DRAFT, nowMs)], nowMs);

  expect(getTimeUntil(ringMs, nowMs)).toEqual({ days: 0, hours: 7, minutes: 0 });
});

test('a snooze counts as 10 minutes throughout the minute in which it was set', () => {
  const alarm = createAlarm('id', DEFAULT_ALARM_DRAFT, parseTime('2027-01-11T06:00'));
  const minuteStartMs = parseTime('2027-01-11T07:00');
  const ringMs = getNextRingMs([snoozeAlarm(alarm, minuteStartMs + 20_000)], minuteStartMs);

  expect(getTimeUntil(ringMs, minuteStartMs).minutes).toBe(10);
});
