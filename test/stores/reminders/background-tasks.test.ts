import { WEEKDAYS } from '../../../src/core/alarm';
import { defineBackgroundTasks } from '../../../src/stores/reminders/background-tasks';
import { parseTime, setNow } from '../../support/clock';
import { launchReminders, MONDAY } from '../../support/reminders';

/** Starts the application as the system does for a task: cold, and without a screen. */
async function startHeadless({ services, launcher, setForeground }) {
  await setForeground(false);
  void launcher.restart();
  defineBackgroundTasks(services, launcher);
  return services.registerBackgroundHandlers.mock.lastCall[0];
}

test('a snooze is scheduled by the time the task of a killed app resolves', async () => {
  const application = await launchReminders();
  const { notifications } = application;
  await application.addAlarm();
  const [id] = notifications.pending.keys();
  setNow(`${MONDAY}T07:00`);
  const handlers = await startHeadless(application);

  await handlers.handleNotificationEvent({ id, deliveredAtMs: Date.now(), action: 'snooze' });

  expect([...notifications.pending.values()]).toMatchObject([
    { trigger: { timeMs: parseTime(`${MONDAY}T07:10`) } },
  ]);
});

test('the periodic task restores daily water reminders on the day after the goal', async () => {
  const application = await launchReminders();
  await application.stores.water.updateSettings({ enabled: true, end: '09:00', goal: 1 });
  await application.stores.water.addGlass();
  await application.advanceTo('2027-01-12T03:00');
  const handlers = await startHeadless(application);

  await handlers.refreshReminders();

  expect([...application.notifications.pending.values()]).toMatchObject([
    { trigger: { type: 'daily', time: '09:00' } },
  ]);
});

test('the periodic task leaves a pending alarm untouched', async () => {
  const application = await launchReminders();
  await application.addAlarm({ days: WEEKDAYS });
  const schedule = jest.spyOn(application.notifications, 'schedule');
  const handlers = await startHeadless(application);

  await handlers.refreshReminders();

  expect(schedule).not.toHaveBeenCalled();
});
