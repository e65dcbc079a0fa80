import { expect, getButton, openApp, openMoreScreen, test } from './support/fixtures';
import {
  addAlarm,
  advanceClock,
  getDeliveries,
  installClock,
  pickTime,
  setPermission,
  waitForSchedule,
} from './support/reminders';

test.describe('alarms', () => {
  test.beforeEach(async ({ page, apiUrl }) => {
    await installClock(page, '2027-01-11T06:58:00Z');
    await openApp(page, apiUrl);
    await openMoreScreen(page, 'Alarms');
  });

  test('acceptance check 6: an alarm fires with its sound, and Snooze moves it 10 minutes', async ({
    page,
  }) => {
    await addAlarm(page, { time: '07:00', sound: 'Singing bowl' });
    await waitForSchedule(page);
    await page.evaluate(() => {
      const { mediaFiles } = lowtideDev.services;
      const { getBundledUri } = mediaFiles;
      mediaFiles.getBundledUri = async (asset) =>
        (globalThis.playedUri = await getBundledUri(asset));
    });

    await advanceClock(page, '2027-01-11T07:00:00Z');
    await expect
      .poll(() => page.evaluate(() => globalThis.playedUri))
      .toContain('singing_bowl_60s');
    await page.clock.setSystemTime('2027-01-11T07:00:05Z');
    await getButton(page, 'Snooze (10 min)').click();
    await expect(page.getByText('Snoozed until 07:10')).toBeVisible();
    await waitForSchedule(page);
    await advanceClock(page, '2027-01-11T07:11:00Z');

    await expect(getButton(page, 'Stop')).toBeVisible();
    expect((await getDeliveries(page)).slice(0, 2)).toMatchObject([
      { soundId: 'singing_bowl', time: '2027-01-11T07:00' },
      { soundId: 'singing_bowl', time: '2027-01-11T07:10' },
    ]);
  });

  test('an alarm is inactive until the permission is granted', async ({ page }) => {
    await setPermission(page, { status: 'denied' });
    await addAlarm(page, { time: '08:00' });
    await expect(getButton(page, '08:00, Morning birds, Today, Inactive')).toBeVisible();

    await setPermission(page, { status: 'granted' });

    await expect(getButton(page, '08:00, Morning birds, Today')).toBeVisible();
  });

  test('Undo brings back an alarm deleted in the editor', async ({ page }) => {
    await addAlarm(page, { time: '08:00' });
    await page.getByRole('button', { name: /^08:00, / }).click();
    await getButton(page, 'Delete alarm').click();
    await expect(page.getByText('Wake up gently')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(page.getByRole('switch', { name: '08:00 alarm' })).toBeChecked();
  });

  test('the silent-mode notice is shown once', async ({ page, apiUrl }) => {
    await addAlarm(page, { time: '08:00' });
    await getButton(page, 'Got it').click();
    await addAlarm(page, { time: '09:00' });

    await openApp(page, apiUrl);
    await openMoreScreen(page, 'Alarms');

    await expect(page.getByText('Next alarm')).toBeVisible();
    await expect(page.getByText(/^Silent mode/)).toBeHidden();
  });
});

test.describe('water', () => {
  test.beforeEach(async ({ page, apiUrl }) => {
    await installClock(page, '2027-01-11T08:30:00Z');
    await openApp(page, apiUrl);
    await openMoreScreen(page, 'Water Reminder');
  });

  test('acceptance check 7: meeting the goal silences the rest of today', async ({ page }) => {
    await page.getByRole('switch', { name: 'Remind me' }).click();
    await expect(getButton(page, 'Between, 09:00 – 21:00')).toBeVisible();
    await expect(getButton(page, 'Every, 60 min')).toBeVisible();
    await getButton(page, 'Daily goal, 8 glasses').click();
    for (let goal = 8; goal > 2; goal -= 1) await getButton(page, 'Decrease').click();
    await getButton(page, 'Done').click();
    await waitForSchedule(page);
    await advanceClock(page, '2027-01-11T10:30:00Z');

    await getButton(page, '+1 glass').click({ clickCount: 2 });
    await expect(page.getByRole('img', { name: '2 of 2 glasses' })).toBeVisible();
    await waitForSchedule(page);
    await advanceClock(page, '2027-01-12T10:30:00Z');

    expect((await getDeliveries(page)).map(({ time }) => time)).toEqual([
      '2027-01-11T09:00',
      '2027-01-11T10:00',
      '2027-01-12T09:00',
      '2027-01-12T10:00',
    ]);
  });

  test('the count rolls over at midnight while the screen is open', async ({ page }) => {
    await getButton(page, '+1 glass').click();
    await expect(page.getByRole('img', { name: '1 of 8 glasses' })).toBeVisible();
    await advanceClock(page, '2027-01-11T23:59:00Z');

    await advanceClock(page, '2027-01-12T00:00:01Z');

    await expect(page.getByRole('img', { name: '0 of 8 glasses' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Monday, 1 glass' })).toBeVisible();
  });

  test('the window may cross midnight', async ({ page }) => {
    await page.getByRole('button', { name: /^Between/ }).click();
    await page.getByRole('tab', { name: /^Until/ }).click();

    await pickTime(page, '01:00');

    await expect(page.getByText('17 reminders a day, ending after midnight')).toBeVisible();
  });
});

test.describe('daily quote', () => {
  test.beforeEach(async ({ page, apiUrl }) => {
    await installClock(page, '2027-07-05T07:50:00+01:00');
    await openApp(page, apiUrl);
    await openMoreScreen(page, 'Daily Quote');
    await expect(getButton(page, 'Share quote')).toBeVisible();
  });

  test.afterEach(({ request, apiUrl }) =>
    request.post(`${apiUrl}/dev/clock`, { data: { now: null } }),
  );

  test('acceptance check 12: the 08:00 push has the text of the Daily Quote screen', async ({
    page,
    request,
    apiUrl,
  }) => {
    const setServerClock = (now) => request.post(`${apiUrl}/dev/clock`, { data: { now } });
    const token = await page.evaluate(() => lowtideDev.services.pushGateway.token);
    const getPushes = async () =>
      (await (await request.get(`${apiUrl}/dev/push`, { params: { token } })).json()).pushes;
    await setServerClock('2027-07-05T07:50:00+01:00');
    await expect(getButton(page, 'Delivery time, 08:00')).toBeVisible();
    const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
    await page.getByRole('switch', { name: 'Send me the quote' }).click();
    await registration;
    expect(await getPushes()).toEqual([]);

    await setServerClock('2027-07-05T08:00:00+01:00');

    await expect.poll(getPushes).toHaveLength(1);
    const [{ body }] = await getPushes();
    await expect(page.getByText(body, { exact: true })).toBeVisible();
  });

  test('a tapped push opens its quote over the More menu', async ({ page, apiUrl }) => {
    await openApp(page, apiUrl);
    await getButton(page, 'Play Rain').click();

    await page.evaluate(() =>
      lowtideDev.services.pushGateway.emitMessage({
        date: '2027-07-04',
        text: 'Rest now.',
        isOpened: true,
      }),
    );

    await expect(page.getByText('Rest now.')).toBeVisible();
    await getButton(page, "See today's quote").click();
    await expect(page.getByText('Monday 5 July')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Every day' })).toBeVisible();
  });

  test('the last quote shows on a later day without the API', async ({ page, request, apiUrl }) => {
    const { text } = await (await request.get(`${apiUrl}/quote?date=2027-07-05`)).json();
    await page.route('**/quote?*', (route) => route.abort());
    await advanceClock(page, '2027-07-07T09:00:00Z');

    await openApp(page, apiUrl);
    await openMoreScreen(page, 'Daily Quote');

    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  });
});
