import { randomUUID } from 'node:crypto';

import { getOutputLevel, installAudioProbe } from './support/audio-probe';
import { expect, getButton, getTab, openApp, openMoreScreen, test } from './support/fixtures';
import { getItem, grantPremium, openPaywall, signIn } from './support/premium';

const DAY_MS = 24 * 60 * 60_000;

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function getPlanHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function openAccount(page, apiUrl) {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Account & Purchase');
}

async function relaunchOfflineAfter(page, apiUrl, elapsedMs) {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + elapsedMs);
  await openAccount(page, apiUrl);
}

test('a purchase is still there after a relaunch', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openPaywall(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await getButton(page, 'Purchase').click();
  await expect(getPlanHeading(page, 'Monthly')).toBeVisible();

  const verification = page.waitForResponse('**/entitlement/verify');
  await openAccount(page, apiUrl);

  expect(await (await verification).json()).toMatchObject({ premium: true, plan: 'monthly' });
  await expect(page.getByText(/^Paid through \d+ \w+ \d{4}\./)).toBeVisible();
});

test('a purchase whose verification failed arrives after a relaunch', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openPaywall(page);
  await page.route('**/entitlement/verify', (route) => route.abort());
  await getButton(page, 'Purchase').click();
  await expect(getButton(page, 'Check again')).toBeVisible();

  await page.unroute('**/entitlement/verify');
  await openAccount(page, apiUrl);

  await expect(getPlanHeading(page, 'Lifetime')).toBeVisible();
});

test('a second install gets a purchase that came before the account', async ({
  page,
  apiUrl,
  browser,
}) => {
  const email = createEmail();
  await openAccount(page, apiUrl);
  await grantPremium(page);
  await signIn(page, apiUrl, email);

  const secondPage = await browser.newPage();
  await installAudioProbe(secondPage);
  await openAccount(secondPage, apiUrl);
  await signIn(secondPage, apiUrl, email.toUpperCase());

  await expect(getPlanHeading(secondPage, 'Lifetime')).toBeVisible();
  await getTab(secondPage, 'Calm').click();
  await getItem(secondPage, 'Open Snowed-in cabin').click();
  await expect.poll(() => getOutputLevel(secondPage)).toBeGreaterThan(0);
  await secondPage.close();
});

test('premium is trusted on day 7 offline', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await grantPremium(page);

  await relaunchOfflineAfter(page, apiUrl, 6.99 * DAY_MS);

  await expect(getPlanHeading(page, 'Lifetime')).toBeVisible();
});

test('premium is paused on day 8 offline', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await grantPremium(page);

  await relaunchOfflineAfter(page, apiUrl, 7.01 * DAY_MS);

  await expect(getPlanHeading(page, 'Free')).toBeVisible();
  await expect(page.getByText(/confirm your Premium for 7 days/)).toBeVisible();
});

for (const [action, confirmation] of [
  ['Sign out', 'Signed out'],
  ['Delete account', 'Your account is deleted'],
]) {
  test(`"${action}" keeps a purchase that was made on this install`, async ({ page, apiUrl }) => {
    await openAccount(page, apiUrl);
    await signIn(page, apiUrl, createEmail());
    await grantPremium(page);

    await getButton(page, action).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();

    await expect(page.getByText(confirmation)).toBeVisible();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expect(getPlanHeading(page, 'Lifetime')).toBeVisible();
  });
}
