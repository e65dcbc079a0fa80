import * as v from 'valibot';

import {
  addLocalDays,
  addLocalMinutes,
  formatLocalDate,
  localDateSchema,
  parseLocalDate,
} from '../../src/core/local-date';
import { setTimeZone } from '../support/clock';

test("the date is the time zone's, not UTC's", () => {
  setTimeZone('Pacific/Auckland');

  expect(formatLocalDate(Date.parse('2027-01-10T12:00Z'))).toBe('2027-01-11');
});

test('a day that lacks its midnight is not skipped', () => {
  setTimeZone('America/Santiago');

  expect(addLocalDays('2027-09-04', 1)).toBe('2027-09-05');
});

test('a time that daylight saving skips moves forward', () => {
  setTimeZone('America/New_York');

  expect(parseLocalDate('2027-03-14', '02:30').toISOString()).toBe('2027-03-14T07:30:00.000Z');
});

test('added minutes wrap at midnight', () => {
  expect(addLocalMinutes('23:30', 45)).toBe('00:15');
});

test('an impossible date is invalid', () => {
  expect(v.is(localDateSchema, '2027-02-30')).toBe(false);
});
