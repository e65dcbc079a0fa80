import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, getTab, openApp, openMoreScreen } from '../support/fixtures';
import {
  getItem,
  grantPremium,
  requestSignInCode,
  scriptBilling,
  setAppVisibility,
} from '../support/premium';

async function openPaywallFromScene(page) {
  await getTab(page, 'Calm').click();
  await getItem(page, 'Unlock Firelight').click();
}

test('paywall before the prices arrive', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await scriptBilling(page, { errorCode: 'store_unavailable' });
  await openPaywallFromScene(page);
  await captureScreen(page, 'paywall-store-unavailable');
  await page.evaluate(() => void (lowtideDev.services.billing.latency = new Promise(() => {})));
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'paywall-loading');
});

test('paywall outcomes', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openPaywallFromScene(page);
  await captureScreen(page, 'paywall');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await scriptBilling(page, { purchaseStatus: 'cancelled' });
  await getButton(page, 'Purchase').click();
  await captureScreen(page, 'paywall-cancelled');

  await scriptBilling(page, { errorCode: 'network_failure' });
  await getButton(page, 'Purchase').click();
  await captureScreen(page, 'paywall-network-failure');

  await scriptBilling(page, { errorCode: null, purchaseStatus: 'pending' });
  await getButton(page, 'Purchase').click();
  await captureScreen(page, 'paywall-pending');

  await getButton(page, 'Restore').click();
  await page.getByText(/^No purchase to restore/).waitFor();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await page.route('**/entitlement/verify', (route) => route.abort());
  await scriptBilling(page, { purchaseStatus: 'purchased' });
  await getButton(page, 'Purchase').click();
  await captureScreen(page, 'paywall-verification-delayed');

  await page.unroute('**/entitlement/verify');
  // In the background, the success state does not close by itself.
  await setAppVisibility(page, 'hidden');
  await getButton(page, 'Check again').click();
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'paywall-success');
});

test('account', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Account & Purchase');
  await captureScreen(page, 'account-free');

  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('listener@example');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-email-error');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });

  await page.route('**/auth/code', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { resendAfterSec: 30 } }),
  );
  const code = await requestSignInCode(page, apiUrl, 'listener@example.com');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('481');
  await captureScreen(page, 'sign-in-code');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await page.getByText(/^That code isn't right/).waitFor();
  await captureScreen(page, 'sign-in-code-error');

  await codeField.fill(code);
  await page.getByText('Signed in as').waitFor();
  await grantPremium(page, 'monthly');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(page, 'account-monthly');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
});

test('account after 8 days without the server', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await grantPremium(page);
  await openMoreScreen(page, 'Account & Purchase');
  await captureScreen(page, 'account-lifetime');

  await page.route('**/entitlement/verify', (route) => route.abort());
  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60_000);
  await setAppVisibility(page, 'visible');
  await captureScreen(page, 'account-trust-expired');
});
