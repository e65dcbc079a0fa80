import { launchReminders, MONDAY } from '../../support/reminders';

async function launchWithReminders() {
  const application = await launchReminders();
  await application.stores.water.updateSettings({ enabled: true, end: '11:00', goal: 1 });
  await application.setForeground(false);
  await application.advanceTo(`${MONDAY}T09:30`);
  return application;
}

test('quick taps are all counted and kept', async () => {
  const { stores, relaunch } = await launchReminders();

  await Promise.all([stores.water.addGlass(), stores.water.addGlass(), stores.water.addGlass()]);

  expect((await relaunch()).stores.water.getState().log).toEqual({ [MONDAY]: 3 });
});

test('the count does not go below zero', async () => {
  const { stores } = await launchReminders();

  await stores.water.removeGlass();

  expect(stores.water.getState().log).toEqual({});
});

test('a glass after midnight starts a new count', async () => {
  const { stores, advanceTo } = await launchReminders();
  await stores.water.addGlass();
  await advanceTo('2027-01-12T00:00');

  await stores.water.addGlass();

  expect(stores.water.getState().log).toEqual({ [MONDAY]: 1, '2027-01-12': 1 });
});

test("after the goal, the next reminders are tomorrow's, without the app being opened", async () => {
  const { stores, advanceTo, getDeliveryTimes } = await launchWithReminders();

  await stores.water.addGlass();
  await advanceTo('2027-01-12T23:00');

  expect(getDeliveryTimes()).toEqual([
    `${MONDAY}T09:00`,
    '2027-01-12T09:00',
    '2027-01-12T10:00',
    '2027-01-12T11:00',
  ]);
});

test("taking back the last glass restores today's reminders", async () => {
  const { stores, advanceTo, getDeliveryTimes } = await launchWithReminders();
  await stores.water.addGlass();
  await advanceTo(`${MONDAY}T10:30`);

  await stores.water.removeGlass();
  await advanceTo(`${MONDAY}T23:00`);

  expect(getDeliveryTimes()).toEqual([`${MONDAY}T09:00`, `${MONDAY}T11:00`]);
});

test("the notification's button adds a glass", async () => {
  const { stores, respond } = await launchWithReminders();

  await respond('add_glass');

  expect(stores.water.getState().log).toEqual({ [MONDAY]: 1 });
});
