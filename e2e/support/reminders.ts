import { expect, getButton } from './fixtures';

/** A Sunday evening in the tests' time zone, which is UTC in January. */
const START_TIME = '2027-01-10T22:41:00Z';

/** Makes the page's date controllable through `advanceClock`. Call it before opening the app. */
export function installClock(page, time = START_TIME) {
  return page.clock.install({ time });
}

/** Moves the page's clock forward to `time`, and runs the timers that have come due. */
export async function advanceClock(page, time) {
  await page.clock.fastForward(Date.parse(time) - (await page.evaluate(() => Date.now())));
  await page.evaluate(() => lowtideDev.services.notifications.deliverDue());
}

export async function pickTime(page, time) {
  const [hour, minute] = time.split(':');
  await page.getByRole('combobox', { name: 'Hour' }).selectOption(hour);
  await page.getByRole('combobox', { name: 'Minute' }).selectOption(minute);
}

/** Adds an alarm from the Alarms screen. */
export async function addAlarm(page, { time, days = [], sound, label }) {
  await getButton(page, 'Add an alarm').click();
  await pickTime(page, time);
  for (const day of days) await page.getByRole('checkbox', { name: day }).click();
  if (sound) await page.getByRole('radio', { name: sound }).click();
  if (label) await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await getButton(page, 'Save alarm').click();
  await expect(page.getByRole('switch', { name: `${time} alarm` })).toBeChecked();
}

/** Changes the system's permission as a visit to its settings would. */
export function setPermission(page, changes) {
  return page.evaluate(async (permission) => {
    Object.assign(lowtideDev.services.notifications.permission, permission);
    const { stores } = await lowtideDev.launcher.getApplication();
    await stores.notificationPermission.refresh();
  }, changes);
}

/** Resolves once the stand-in holds the notifications that the current settings call for. */
export function waitForSchedule(page) {
  return page.evaluate(async () => {
    const { stores } = await lowtideDev.launcher.getApplication();
    await stores.notificationSchedule.reconcile();
  });
}

export function getDeliveries(page) {
  return page.evaluate(() =>
    lowtideDev.services.notifications.history.map(({ content, deliveredAtMs }) => ({
      ...content,
      time: new Date(deliveredAtMs).toISOString().slice(0, 16),
    })),
  );
}
