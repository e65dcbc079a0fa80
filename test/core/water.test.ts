import { DEFAULT_WATER_SETTINGS, getWaterReminderTimes } from '../../src/core/water';

test.each([
  ['includes both ends', '09:00', '11:00', ['09:00', '10:00', '11:00']],
  ['stops before an end between two reminders', '09:00', '10:59', ['09:00', '10:00']],
  ['crosses midnight', '23:00', '01:00', ['23:00', '00:00', '01:00']],
  ['of no length has one reminder', '09:00', '09:00', ['09:00']],
])('a window %s', (_name, start, end, expectedTimes) => {
  expect(getWaterReminderTimes({ ...DEFAULT_WATER_SETTINGS, start, end })).toEqual(expectedTimes);
});
