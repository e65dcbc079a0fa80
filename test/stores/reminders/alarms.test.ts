import { WEEKDAYS } from '../../../src/core/alarm';
import { launchReminders, MONDAY } from '../../support/reminders';
import { flushPromises } from '../../support/wait-until';

test('the permission is asked for with the first alarm, not at launch', async () => {
  const { notifications, addAlarm } = await launchReminders();
  expect(notifications.permission.status).toBe('undetermined');

  await addAlarm();

  expect(notifications.permission.status).toBe('granted');
});

test('an alarm is kept across a relaunch', async () => {
  const { addAlarm, relaunch } = await launchReminders();
  const alarm = await addAlarm({ days: [1, 3], label: "Kid's nap; 100%" });

  const { stores } = await relaunch();

  expect(stores.alarms.getState().alarms).toEqual([alarm]);
});

test('a one-time alarm turns itself off', async () => {
  const { stores, addAlarm, advanceTo } = await launchReminders();
  const { id } = await addAlarm();

  await advanceTo(`${MONDAY}T07:00`);

  expect(stores.alarms.find(id).enabled).toBe(false);
});

test('an alarm that is turned off does not ring', async () => {
  const { stores, addAlarm, advanceTo, getDeliveryTimes } = await launchReminders();
  const { id } = await addAlarm({ days: WEEKDAYS });

  await stores.alarms.disable(id);
  await advanceTo(`${MONDAY}T08:00`);

  expect(getDeliveryTimes()).toEqual([]);
});

test('an edited alarm rings only at its new time', async () => {
  const { stores, addAlarm, advanceTo, getDeliveryTimes } = await launchReminders();
  const alarm = await addAlarm();

  await stores.alarms.save({ ...alarm, time: '07:30' }, alarm.id);
  await advanceTo(`${MONDAY}T08:00`);

  expect(getDeliveryTimes()).toEqual([`${MONDAY}T07:30`]);
});

test('Undo brings a deleted alarm back', async () => {
  const { stores, addAlarm } = await launchReminders();
  const alarm = await addAlarm();
  await stores.alarms.remove(alarm.id);

  stores.toast.getState().toast.action.onPress();
  await flushPromises();

  expect(stores.alarms.getState().alarms).toEqual([alarm]);
});

test("an alarm beyond iOS's limit is refused with a message", async () => {
  const { stores, addAlarm } = await launchReminders({ notifications: { platform: 'ios' } });
  for (let index = 0; index < 8; index += 1) await addAlarm({ days: [1, 2, 3, 4, 5, 6] });

  expect(await addAlarm()).toBeUndefined();
  expect(stores.toast.getState().toast.message).toMatch(/can't hold more alarms/);
});

test('an alarm that could not be stored is not listed', async () => {
  const { stores, services, addAlarm } = await launchReminders();
  jest.spyOn(services.sqlConnection, 'runAsync').mockRejectedValue(new Error('disk full'));

  await addAlarm();

  expect(stores.alarms.getState().alarms).toEqual([]);
});
