import { unavailableBilling } from '../../src/services/billing';
import { createFakeServices } from '../fakes/services';
import { launchApplication } from '../support/launch-application';
import { createEntitlementRoutes, FREE_ENTITLEMENT, VERIFY_ROUTE } from '../support/premium';
import { waitUntil } from '../support/wait-until';

async function launchFreeApplication(services) {
  const application = await launchApplication({ routes: createEntitlementRoutes(), services });
  await application.stores.purchases.refresh();
  return { ...application, billing: application.services.billing };
}

function waitUntilPremium(stores) {
  return waitUntil(() => expect(stores.entitlement.getState().isPremium).toBe(true));
}

test("a purchase sends the store's receipt and unlocks premium", async () => {
  const { stores, billing, apiServer } = await launchFreeApplication();

  expect(await stores.purchases.purchase('lifetime')).toBe('unlocked');
  expect(apiServer.requests.at(-1).body).toEqual({ receipt: billing.receipts[0] });
});

test.each(['cancelled', 'pending'])('a %s purchase unlocks nothing', async (status) => {
  const { stores, billing } = await launchFreeApplication();
  billing.purchaseStatus = status;

  expect(await stores.purchases.purchase('monthly')).toBe(status);
  expect(stores.entitlement.getState().isPremium).toBe(false);
});

test("a purchase reports the store's network failure", async () => {
  const { stores, billing } = await launchFreeApplication();
  billing.errorCode = 'network_failure';

  expect(await stores.purchases.purchase('monthly')).toBe('network_failure');
});

test('the production billing reports an unavailable store', async () => {
  const services = { ...createFakeServices(), billing: unavailableBilling };
  const { stores } = await launchFreeApplication(services);

  expect(await stores.purchases.purchase('monthly')).toBe('store_unavailable');
});

test('a purchase that is approved later unlocks on the return to the app', async () => {
  const { stores, billing, services } = await launchFreeApplication();
  billing.purchaseStatus = 'pending';
  await stores.purchases.purchase('monthly');

  services.appLifecycle.emit(false);
  billing.approvePendingPurchases();
  services.appLifecycle.emit(true);

  await waitUntilPremium(stores);
});

test('a purchase whose verification failed is verified at the next launch', async () => {
  const { stores, billing, apiServer, relaunch } = await launchFreeApplication();
  delete apiServer.routes[VERIFY_ROUTE];
  expect(await stores.purchases.purchase('lifetime')).toBe('verification_delayed');

  billing.errorCode = 'store_unavailable';
  Object.assign(apiServer.routes, createEntitlementRoutes());

  await waitUntilPremium((await relaunch()).stores);
});

test('a verified receipt is not kept', async () => {
  const { stores, services } = await launchFreeApplication();

  await stores.purchases.purchase('lifetime');

  expect(services.secureStorage.values.get('pendingReceipts')).toBe('[]');
});

test('a receipt that the server calls invalid is not kept', async () => {
  const { stores, apiServer } = await launchFreeApplication();
  apiServer.routes[VERIFY_ROUTE] = () => ({
    status: 400,
    body: { code: 'invalid_receipt', message: '' },
  });

  expect(await stores.purchases.purchase('lifetime')).toBe('rejected');
  expect(stores.purchases.getState().pendingReceipts).toEqual([]);
});

test('a purchase unlocks premium when the keychain cannot be written', async () => {
  const { stores, services } = await launchFreeApplication();
  jest.spyOn(services.secureStorage, 'write').mockRejectedValue(new Error('disk is full'));

  expect(await stores.purchases.purchase('lifetime')).toBe('unlocked');
});

test("restore unlocks the store account's purchase", async () => {
  const { stores, billing } = await launchFreeApplication();
  await billing.purchase('lifetime');

  expect(await stores.purchases.restore()).toBe('unlocked');
});

test('restore finds nothing without a purchase', async () => {
  const { stores } = await launchFreeApplication();

  expect(await stores.purchases.restore()).toBe('nothing_to_restore');
});

test('restore finds nothing in an expired subscription', async () => {
  const { stores, billing, apiServer } = await launchFreeApplication();
  await billing.purchase('monthly');
  apiServer.routes[VERIFY_ROUTE] = () => ({ body: FREE_ENTITLEMENT });

  expect(await stores.purchases.restore()).toBe('nothing_to_restore');
});

test('restore reports an unreachable server', async () => {
  const { stores } = await launchApplication();

  expect(await stores.purchases.restore()).toBe('network_failure');
});
