import { MIX_SOURCE } from '../../src/core/playback';
import { createFakeServices } from '../fakes/services';
import { launchApplication } from '../support/launch-application';
import {
  FREE_ENTITLEMENT,
  launchPremiumApplication,
  LIFETIME_ENTITLEMENT,
  VERIFY_ROUTE,
} from '../support/premium';
import { waitUntil } from '../support/wait-until';

const DAY_MS = 24 * 60 * 60_000;
const START_MS = Date.UTC(2030, 0, 1);

function setClockToDay(day) {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS + day * DAY_MS);
}

function isPremium({ stores }) {
  return stores.entitlement.getState().isPremium;
}

function returnToForeground({ services }) {
  services.appLifecycle.emit(false);
  services.appLifecycle.emit(true);
}

/** Verifies premium on day 0, after which the server is unreachable. */
async function launchAndDisconnect() {
  const application = await launchPremiumApplication();
  delete application.apiServer.routes[VERIFY_ROUTE];
  return application;
}

async function relaunchOnDay(application, day) {
  setClockToDay(day);
  return application.relaunch();
}

beforeEach(() => setClockToDay(0));

test('a launch is premium before the server answers', async () => {
  const application = await launchPremiumApplication();
  application.apiServer.routes[VERIFY_ROUTE] = () => new Promise(() => {});

  expect(isPremium(await application.relaunch())).toBe(true);
});

test('a launch learns of a refund', async () => {
  const application = await launchPremiumApplication();
  application.apiServer.routes[VERIFY_ROUTE] = () => ({ body: FREE_ENTITLEMENT });

  const relaunched = await application.relaunch();

  await waitUntil(() => expect(isPremium(relaunched)).toBe(false));
});

test('premium is trusted on day 7 offline', async () => {
  expect(isPremium(await relaunchOnDay(await launchAndDisconnect(), 7))).toBe(true);
});

test('premium is not trusted on day 8 offline', async () => {
  const { stores } = await relaunchOnDay(await launchAndDisconnect(), 8);

  expect(stores.entitlement.getState()).toMatchObject({ isPremium: false, isTrustExpired: true });
});

test('the trust period also ends without a relaunch', async () => {
  const application = await launchAndDisconnect();

  setClockToDay(8);
  returnToForeground(application);

  expect(isPremium(application)).toBe(false);
});

test('setting the clock back does not revive expired trust', async () => {
  const application = await launchAndDisconnect();
  await relaunchOnDay(application, 8);

  expect(isPremium(await relaunchOnDay(application, 1))).toBe(false);
});

test('setting the clock back does not pause the trust period', async () => {
  const application = await launchAndDisconnect();
  await relaunchOnDay(application, 4);
  await relaunchOnDay(application, 2);

  expect(isPremium(await relaunchOnDay(application, 6))).toBe(false);
});

test('premium returns with the connection', async () => {
  const application = await launchAndDisconnect();
  const relaunched = await relaunchOnDay(application, 8);
  await relaunched.stores.purchases.refresh();
  application.apiServer.routes[VERIFY_ROUTE] = () => ({ body: LIFETIME_ENTITLEMENT });

  application.services.network.emit(false);
  application.services.network.emit(true);

  await waitUntil(() => expect(isPremium(relaunched)).toBe(true));
});

test.each([
  ['an unreachable store', { status: 503, body: { code: 'store_unavailable', message: '' } }],
  ['a malformed answer', { body: { premium: 'no' } }],
])('%s does not turn premium off', async (_description, response) => {
  const application = await launchPremiumApplication();
  application.apiServer.routes[VERIFY_ROUTE] = () => response;

  await application.stores.purchases.refresh();

  expect(isPremium(application)).toBe(true);
});

test('a corrupt stored entitlement is replaced by the answer of the server', async () => {
  const services = createFakeServices();
  services.secureStorage.values.set('entitlement', '{"premium":');

  expect(isPremium(await launchPremiumApplication({ services }))).toBe(true);
});

test('an answer that arrives after the application closed is not stored', async () => {
  const answer = Promise.withResolvers();
  const application = await launchApplication({ routes: { [VERIFY_ROUTE]: () => answer.promise } });
  const refresh = application.stores.purchases.refresh();

  await application.close();
  answer.resolve({ body: LIFETIME_ENTITLEMENT });
  await refresh;

  expect(application.services.secureStorage.values.has('entitlement')).toBe(false);
});

test('a restored premium mix does not play on day 8 offline', async () => {
  const application = await launchAndDisconnect();
  application.stores.mix.addSound('blizzard');

  const { stores } = await relaunchOnDay(application, 8);

  expect(stores.playback.play(MIX_SOURCE)).toBe('premium_required');
});
