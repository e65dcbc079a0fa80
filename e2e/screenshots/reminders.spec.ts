import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, openApp, openMoreScreen } from '../support/fixtures';
import {
  addAlarm,
  advanceClock,
  installClock,
  pickTime,
  setPermission,
  waitForSchedule,
} from '../support/reminders';

const WORKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

test.beforeEach(async ({ page, apiUrl }) => {
  await installClock(page);
  await openApp(page, apiUrl);
});

test('alarms', async ({ page }) => {
  await openMoreScreen(page, 'Alarms');
  await captureScreen(page, 'alarms-empty');
  await addAlarm(page, { time: '07:00', days: WORKDAYS, label: 'Wake up' });
  await addAlarm(page, {
    time: '09:15',
    days: ['Saturday', 'Sunday'],
    sound: 'Soft piano',
    label: 'Slow start',
  });
  await addAlarm(page, {
    time: '15:30',
    sound: 'Singing bowl',
    label: 'A long walk around the lake before dark',
  });
  await page.getByRole('switch', { name: '15:30 alarm' }).click();
  await setPermission(page, { allowsExactAlarms: false });
  await captureScreen(page, 'alarms-notices');
  await getButton(page, 'Got it').click();
  await setPermission(page, { status: 'denied', allowsExactAlarms: true });
  await captureScreen(page, 'alarms-inactive');
  await setPermission(page, { status: 'granted' });
  await captureScreen(page, 'alarms');

  await page.getByRole('button', { name: /^07:00, Wake up/ }).click();
  await captureScreen(page, 'alarm-editor');
  await page.getByRole('radio', { name: 'Gentle chimes' }).click();
  await getButton(page, 'Back').last().click();
  await captureScreen(page, 'alarm-editor-discard');
  await getButton(page, 'Discard').click();

  await waitForSchedule(page);
  await advanceClock(page, '2027-01-11T07:00:00Z');
  await getButton(page, 'Stop').waitFor();
  await captureScreen(page, 'alarm-ringing');
  await getButton(page, 'Snooze (10 min)').click();
  await captureScreen(page, 'alarms-snoozed');
});

test('water and the More menu', async ({ page }) => {
  await page.evaluate(async () => {
    const { database } = await lowtideDev.launcher.getApplication();
    for (const [index, glassCount] of [8, 6, 9, 3, 8, 7].entries()) {
      await database.run('INSERT INTO water_log VALUES (?, ?)', [
        `2027-01-0${index + 4}`,
        glassCount,
      ]);
    }
    await lowtideDev.launcher.restart();
    const { stores } = await lowtideDev.launcher.getApplication();
    await stores.alarms.save({ time: '07:00', days: [], soundId: 'soft_piano', label: '' });
    await stores.quote.updateSettings({ enabled: true });
  });
  await openMoreScreen(page, 'Water Reminder');
  await captureScreen(page, 'water-empty');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await getButton(page, '+1 glass').click({ clickCount: 5 });
  await page.getByRole('img', { name: '5 of 8 glasses' }).waitFor();
  await captureScreen(page, 'water');
  await page.getByRole('button', { name: /^Between/ }).click();
  await captureScreen(page, 'water-window');
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Every/ }).click();
  await captureScreen(page, 'water-interval');
  await getButton(page, 'Done').last().click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'more');
  await page.getByText(/^Lowtide \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-end');
  await openMoreScreen(page, 'Water Reminder');
  await getButton(page, '+1 glass').click({ clickCount: 3 });
  await page.getByText(/^That's your goal/).waitFor();
  await captureScreen(page, 'water-goal-met');
  await setPermission(page, { status: 'denied' });
  await page.getByRole('img', { name: /^Sunday/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'water-inactive');
});

test('daily quote', async ({ page }) => {
  const heldRequest = Promise.withResolvers();
  await page.route('**/quote?*', (route) => heldRequest.resolve(route), { times: 1 });
  await openMoreScreen(page, 'Daily Quote');
  await captureScreen(page, 'quote-loading');
  await (await heldRequest.promise).abort();
  await captureScreen(page, 'quote-error');
  await getButton(page, 'Retry').click();
  await getButton(page, 'Share quote').waitFor();
  await page.getByRole('switch', { name: 'Send me the quote' }).click();
  await captureScreen(page, 'quote');
  await page.getByRole('button', { name: /^Delivery time/ }).click();
  await pickTime(page, '07:30');
  await captureScreen(page, 'quote-time');
  await page.context().setOffline(true);
  await getButton(page, 'Done').click();
  await advanceClock(page, '2027-01-13T09:00:00Z');
  await captureScreen(page, 'quote-offline');
  await page.context().setOffline(false);
  await setPermission(page, { status: 'denied' });
  await captureScreen(page, 'quote-inactive');
});

test.describe('on a 12-hour phone', () => {
  test.use({ locale: 'en-US' });

  test('alarms', async ({ page }) => {
    await openMoreScreen(page, 'Alarms');
    await getButton(page, 'Add an alarm').click();
    await pickTime(page, '10:45');
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.getByRole('radio', { name: 'Gentle chimes' }).click();
    await captureScreen(page, 'alarm-editor-12-hour');
    await getButton(page, 'Save alarm').click();
    await getButton(page, 'Got it').click();
    await captureScreen(page, 'alarms-12-hour');
    await waitForSchedule(page);
    await advanceClock(page, '2027-01-11T10:45:00Z');
    await getButton(page, 'Stop').waitFor();
    await captureScreen(page, 'alarm-ringing-12-hour');
  });
});
