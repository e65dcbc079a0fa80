import { expect, getButton, getTab, openMoreScreen } from './fixtures';

const DRAG_STEP = 10;

/** Buys Premium from the stand-in store, without the Paywall. */
export async function grantPremium(page, plan = 'lifetime') {
  const outcome = await page.evaluate(async (plan) => {
    const { stores } = await lowtideDev.launcher.getApplication();
    return stores.purchases.purchase(plan);
  }, plan);
  expect(outcome).toBe('unlocked');
}

/** Sets fields of the stand-in store; see test/fakes/billing.ts. */
export async function scriptBilling(page, script) {
  await page.evaluate((script) => void Object.assign(lowtideDev.services.billing, script), script);
}

/** Stores mixes without the Mixer. `soundIdsByName` maps each mix's name to its sounds. */
export async function seedMixes(page, soundIdsByName) {
  await page.evaluate(async (soundIdsByName) => {
    const { stores } = await lowtideDev.launcher.getApplication();
    for (const [name, soundIds] of Object.entries(soundIdsByName)) {
      const items = soundIds.map((soundId) => ({ soundId, volume: 70 }));
      await stores.savedMixes.create(name, items);
    }
  }, soundIdsByName);
}

export async function seedFavoriteSounds(page, soundIds) {
  await page.evaluate(async (soundIds) => {
    const { stores } = await lowtideDev.launcher.getApplication();
    for (const soundId of soundIds) await stores.favorites.toggle('sound', soundId);
  }, soundIds);
}

export function getItem(page, labelPrefix) {
  return page.getByRole('button', { name: new RegExp(`^${labelPrefix},`) });
}

export async function openFavorites(page, segment) {
  await getTab(page, 'Favorites').click();
  await page.getByRole('tablist').first().getByRole('tab', { name: segment }).click();
}

export async function openPaywall(page) {
  await openMoreScreen(page, 'Account & Purchase');
  await getButton(page, 'See Premium').click();
}

export async function saveCurrentMix(page, name) {
  await getButton(page, 'Save mix').click();
  await page.getByRole('textbox', { name: 'Mix name' }).fill(name);
  await getButton(page, 'Save').click();
}

/** Drags `locator` to the left with a finger, and returns the function that lifts the finger. */
export async function dragLeft(page, locator, distance) {
  const { x, y, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let offset = 0; offset <= distance; offset += DRAG_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 190 - offset, y: y + height / 2 }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeAway(page, locator) {
  const endDrag = await dragLeft(page, locator, 180);
  await endDrag();
}

export async function setAppVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Opens the sign-in sheet from the current screen, and resolves to the mailed code. */
export async function requestSignInCode(page, apiUrl, email) {
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  const response = await page.request.get(`${apiUrl}/dev/mail`, { params: { to: email } });
  return /\d{6}/.exec(await response.text())[0];
}

export async function signIn(page, apiUrl, email) {
  const code = await requestSignInCode(page, apiUrl, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await expect(page.getByText(/^Signed in\./)).toBeVisible();
}
