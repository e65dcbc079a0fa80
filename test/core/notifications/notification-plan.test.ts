import * as fc from 'fast-check';

import { getFiringTimes } from '../../../dev/stand-ins/memory-notifications';
import { createAlarm, DEFAULT_ALARM_DRAFT, WEEKDAYS } from '../../../src/core/alarm';
import {
  addLocalDays,
  addLocalMinutes,
  formatLocalDate,
  formatLocalTime,
} from '../../../src/core/local-date';
import {
  fitsAlarmLimit,
  planNotifications,
} from '../../../src/core/notifications/notification-plan';
import { parseSubject } from '../../../src/core/notifications/planned-notification';
import { DEFAULT_WATER_SETTINGS, getWaterReminderTimes } from '../../../src/core/water';
import { parseTime, setTimeZone } from '../../support/clock';

const DAY_MS = 86_400_000;

/** Each zone with the date of one of its daylight-saving changes, if it has any. */
const ZONE_DATES = [
  ['Europe/Lisbon', '2027-03-28'],
  ['Europe/Lisbon', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Asia/Kathmandu', '2027-12-31'],
  ['Pacific/Kiritimati', '2028-02-29'],
];

const timeArbitrary = fc.nat(1439).map((minute) => addLocalMinutes('00:00', minute));
const scenarioArbitrary = fc.record({
  zoneDate: fc.constantFrom(...ZONE_DATES),
  offsetMin: fc.integer({ min: -2 * 1440, max: 1440 }),
  platform: fc.constantFrom('ios', 'android'),
  drafts: fc.array(
    fc.record({ time: timeArbitrary, days: fc.subarray(WEEKDAYS), isSnoozed: fc.boolean() }),
    { maxLength: 20, size: 'max' },
  ),
  water: fc.record({
    start: timeArbitrary,
    end: timeArbitrary,
    intervalMin: fc.oneof(fc.constant(30), fc.integer({ min: 30, max: 240 })),
  }),
  isGoalMet: fc.boolean(),
});

/** Enters the scenario's time zone, and keeps the alarms that the editor would accept. */
function createInputs({
  zoneDate: [timeZone, date],
  offsetMin,
  platform,
  drafts,
  water,
  isGoalMet,
}) {
  setTimeZone(timeZone);
  const nowMs = parseTime(`${date}T00:00`) + offsetMin * 60_000;
  const alarms = [];
  for (const [index, { isSnoozed, ...draft }] of drafts.entries()) {
    const alarm = createAlarm(`id-${index}`, { ...DEFAULT_ALARM_DRAFT, ...draft }, nowMs);
    if (isSnoozed && index < 3) alarm.snoozedUntilMs = nowMs + 300_000;
    if (fitsAlarmLimit([...alarms, alarm], platform, nowMs)) alarms.push(alarm);
  }
  const waterSettings = { ...water, enabled: true, goal: 2 };
  return {
    alarms,
    waterSettings,
    waterLog: { [formatLocalDate(nowMs)]: isGoalMet ? 2 : 1 },
    platform,
    nowMs,
  };
}

function checkProperty(overrides, assertion) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const inputs = createInputs({ ...scenario, ...overrides });
      assertion(planNotifications(inputs), inputs);
    }),
    { seed: 20270110, numRuns: 100 },
  );
}

function getFirings(notifications, nowMs, dayCount) {
  return notifications
    .flatMap(({ trigger }) => getFiringTimes(trigger, nowMs, nowMs + dayCount * DAY_MS))
    .sort((first, second) => first - second);
}

function getWaterFirings({ notifications }, nowMs, dayOffset) {
  const getMidnightMs = (offset) =>
    parseTime(`${addLocalDays(formatLocalDate(nowMs), offset)}T00:00`);
  const startMs = Math.max(nowMs, getMidnightMs(dayOffset) - 1);
  const endMs = getMidnightMs(dayOffset + 1) - 1;
  return notifications
    .filter(({ content }) => content.kind === 'water')
    .flatMap(({ trigger }) => getFiringTimes(trigger, startMs, endMs));
}

/** Returns an alarm's main notifications, without its snooze and its continuations. */
function getAlarmNotifications({ notifications }, alarm) {
  return notifications.filter(
    ({ content, trigger }) =>
      content.alarmId === alarm.id && trigger.type !== 'instant' && !trigger.second,
  );
}

describe('any plan', () => {
  test("stays within iOS's 64 requests", () => {
    checkProperty({ platform: 'ios' }, ({ notifications }) => {
      expect(notifications.length).toBeLessThanOrEqual(64);
    });
  });

  test('has distinct ids', () => {
    checkProperty({}, ({ notifications }) => {
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
    });
  });

  test('has ids that name their subject', () => {
    checkProperty({}, ({ notifications }) => {
      for (const { id, content } of notifications) expect(content).toMatchObject(parseSubject(id));
    });
  });

  test('has no request that can never fire', () => {
    checkProperty({}, ({ notifications }, { nowMs }) => {
      expect(notifications.filter((each) => getFirings([each], nowMs, 15).length === 0)).toEqual(
        [],
      );
    });
  });

  test('rings each alarm on its days at its local time, however many reminders compete', () => {
    checkProperty({}, (plan, { alarms, nowMs }) => {
      for (const alarm of alarms) {
        const [hour, minute] = alarm.time.split(':').map(Number);
        const now = new Date(nowMs);
        const expectedTimes = Array.from(
          { length: 10 },
          (_, offset) =>
            new Date(now.getFullYear(), now.getMonth(), now.getDate() + offset, hour, minute),
        )
          .filter((date) => date > nowMs && date <= nowMs + 8 * DAY_MS)
          .filter((date, index) =>
            alarm.days.length > 0 ? alarm.days.includes(date.getDay()) : index === 0,
          )
          .map(Number);

        expect(getFirings(getAlarmNotifications(plan, alarm), nowMs, 8)).toEqual(expectedTimes);
      }
    });
  });

  test('keeps its alarms at their local time after a change of time zone', () => {
    checkProperty({}, (plan, { alarms, nowMs }) => {
      setTimeZone('Asia/Tokyo');
      for (const alarm of alarms) {
        const [firingMs] = getFirings(getAlarmNotifications(plan, alarm), nowMs - DAY_MS, 9);

        expect(formatLocalTime(firingMs)).toBe(alarm.time);
      }
    });
  });

  test('keeps every snooze', () => {
    checkProperty({}, ({ notifications }, { alarms }) => {
      for (const { id, snoozedUntilMs } of alarms.filter((alarm) => alarm.snoozedUntilMs)) {
        expect(notifications).toContainEqual(
          expect.objectContaining({
            content: expect.objectContaining({ alarmId: id }),
            trigger: { type: 'instant', timeMs: snoozedUntilMs },
          }),
        );
      }
    });
  });

  test('has water reminders only between start and end', () => {
    checkProperty({}, ({ notifications }, { waterSettings: { start, end } }) => {
      const isInWindow = (time) =>
        start <= end ? time >= start && time <= end : time >= start || time <= end;
      const times = notifications
        .filter(({ content }) => content.kind === 'water')
        .map(({ trigger }) => trigger.time);

      expect(times.filter((time) => !isInWindow(time))).toEqual([]);
    });
  });

  test('has as many daily water reminders as it reports', () => {
    checkProperty(
      { isGoalMet: false },
      ({ notifications, waterReminderLimit }, { waterSettings }) => {
        const expectedCount = waterReminderLimit ?? getWaterReminderTimes(waterSettings).length;

        expect(notifications.filter(({ content }) => content.kind === 'water')).toHaveLength(
          expectedCount,
        );
      },
    );
  });
});

describe('with the water goal met', () => {
  test('no reminder is left today', () => {
    checkProperty({ isGoalMet: true }, (plan, { nowMs }) => {
      expect(getWaterFirings(plan, nowMs, 0)).toEqual([]);
    });
  });

  test('each of the next seven days has a reminder', () => {
    checkProperty({ isGoalMet: true }, (plan, { nowMs }) => {
      for (const dayOffset of [1, 2, 3, 4, 5, 6, 7]) {
        expect(getWaterFirings(plan, nowMs, dayOffset)).not.toEqual([]);
      }
    });
  });

  test('tomorrow has every reminder when no alarm competes', () => {
    checkProperty({ isGoalMet: true, drafts: [] }, (plan, { nowMs, waterSettings }) => {
      expect(getWaterFirings(plan, nowMs, 1)).toHaveLength(
        getWaterReminderTimes(waterSettings).length,
      );
    });
  });
});

test.each([
  ['ios', ['2027-01-11', '2027-01-12']],
  ['android', []],
])('on %s, a daily alarm is continued after 30 seconds on %j', (platform, expectedDates) => {
  const nowMs = parseTime('2027-01-11T06:00');
  const alarms = [createAlarm('id', { ...DEFAULT_ALARM_DRAFT, days: WEEKDAYS }, nowMs)];

  const { notifications } = planNotifications({
    alarms,
    waterSettings: DEFAULT_WATER_SETTINGS,
    waterLog: {},
    platform,
    nowMs,
  });

  const continuations = notifications.filter(({ trigger }) => trigger.second === 30);
  expect(continuations.map(({ trigger }) => trigger.date)).toEqual(expectedDates);
});
