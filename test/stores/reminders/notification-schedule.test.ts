import { WEEKDAYS } from '../../../src/core/alarm';
import { setNow } from '../../support/clock';
import { launchReminders, MONDAY } from '../../support/reminders';
import { flushPromises } from '../../support/wait-until';

async function launchWithDailyAlarm() {
  const application = await launchReminders();
  const alarm = await application.addAlarm({ days: WEEKDAYS });
  return { ...application, alarm, schedule: jest.spyOn(application.notifications, 'schedule') };
}

test('without permission, an alarm is saved and not scheduled', async () => {
  const { stores, notifications, addAlarm } = await launchReminders({
    notifications: { promptAnswer: 'denied' },
  });

  await addAlarm();

  expect(stores.alarms.getState().alarms).toHaveLength(1);
  expect(notifications.pending.size).toBe(0);
});

test('an inactive alarm is scheduled when the user returns with permission', async () => {
  const { notifications, addAlarm, setForeground } = await launchReminders({
    notifications: { promptAnswer: 'denied' },
  });
  await addAlarm();
  await setForeground(false);

  notifications.permission.status = 'granted';
  await setForeground(true);

  expect(notifications.pending.size).toBe(1);
});

test('an unchanged plan makes no scheduling call', async () => {
  const { stores, schedule } = await launchWithDailyAlarm();

  await stores.notificationSchedule.reconcile();

  expect(schedule).not.toHaveBeenCalled();
});

test('a changed sound replaces the pending request', async () => {
  const { stores, notifications, alarm } = await launchWithDailyAlarm();

  await stores.alarms.save({ ...alarm, soundId: 'soft_piano' }, alarm.id);
  await flushPromises();

  expect([...notifications.pending.values()]).toMatchObject([
    { content: { soundId: 'soft_piano' } },
  ]);
});

test.each([
  ['time zone', ({ services }) => services.getTimeZone.mockReturnValue('Asia/Tokyo')],
  [
    'exact-alarm permission',
    ({ notifications }) => (notifications.permission.allowsExactAlarms = false),
  ],
])('a changed %s schedules everything again', async (_name, applyChange) => {
  const application = await launchWithDailyAlarm();
  await application.setForeground(false);

  applyChange(application);
  await application.setForeground(true);

  expect(application.schedule).toHaveBeenCalledTimes(1);
});

test('a cold start schedules everything again, since a force-stop disarms listed requests', async () => {
  const { relaunch, schedule } = await launchWithDailyAlarm();

  await relaunch();
  await flushPromises();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a refused request is reported', async () => {
  const { stores, schedule, addAlarm } = await launchWithDailyAlarm();
  schedule.mockRejectedValue(new Error('refused'));

  await addAlarm();

  expect(stores.notificationSchedule.getState().hasFailed).toBe(true);
});

test('a refused request is scheduled by the next reconciliation', async () => {
  const { stores, notifications, schedule, addAlarm } = await launchWithDailyAlarm();
  schedule.mockRejectedValueOnce(new Error('refused'));
  await addAlarm();

  await stores.notificationSchedule.reconcile();

  expect(notifications.pending.size).toBe(2);
});

test('a burst of edits never exceeds 64 pending requests on iOS', async () => {
  const { stores, notifications, addAlarm } = await launchReminders({
    notifications: { platform: 'ios' },
  });
  const { schedule } = notifications;
  let maxPendingCount = 0;
  notifications.schedule = async (notification) => {
    await schedule(notification);
    maxPendingCount = Math.max(maxPendingCount, notifications.pending.size);
  };
  await stores.water.updateSettings({
    enabled: true,
    start: '00:00',
    end: '23:30',
    intervalMin: 30,
    goal: 1,
  });

  await Promise.all([
    stores.water.addGlass(),
    ...WEEKDAYS.map(() => addAlarm({ days: [1, 2, 3, 4, 5] })),
    stores.water.updateSettings({ start: '00:15' }),
  ]);

  expect(maxPendingCount).toBe(64);
});

test("a water reminder's delivery leaves a one-time alarm of the same minute pending", async () => {
  const { stores, notifications, addAlarm } = await launchReminders();
  const { id } = await addAlarm();
  setNow(`${MONDAY}T07:00`);

  await stores.notificationEvents.handle({
    id: 'water_daily_07:00',
    deliveredAtMs: Date.now(),
    action: 'deliver',
  });

  expect([...notifications.pending.values()]).toMatchObject([{ content: { alarmId: id } }]);
});

test.each([
  [
    'exact alarms are not allowed',
    ({ notifications }) => (notifications.permission.allowsExactAlarms = false),
  ],
  [
    'the time zone has changed',
    ({ services }) => services.hasTimeZoneChanged.mockReturnValue(true),
  ],
])(
  'a background run keeps an overdue one-time alarm when %s',
  async (_description, applyCondition) => {
    const application = await launchReminders();
    const { stores, notifications, addAlarm, setForeground } = application;
    const { id } = await addAlarm();
    await setForeground(false);
    applyCondition(application);
    await stores.notificationPermission.refresh();
    setNow(`${MONDAY}T07:20`);

    await stores.notificationSchedule.reconcile();

    expect([...notifications.pending.values()]).toMatchObject([{ content: { alarmId: id } }]);
  },
);

test('the runtime is reloaded on the return to the foreground in another time zone', async () => {
  const { services, setForeground } = await launchReminders();
  await setForeground(false);
  services.hasTimeZoneChanged.mockReturnValue(true);

  await setForeground(true);

  expect(services.reloadRuntime).toHaveBeenCalledTimes(1);
});
