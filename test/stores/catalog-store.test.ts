import { bundledCatalog } from '../../src/services/media-cache/bundled-catalog';
import { createCatalogWithout, getBundledSound } from '../support/catalog';
import { launchApplication } from '../support/launch-application';
import { waitUntil } from '../support/wait-until';

async function launchWithResponse(response) {
  const application = await launchApplication({ routes: { 'GET /catalog': () => response } });
  await waitUntil(() => expect(application.queryClient.isFetching()).toBe(0));
  return application;
}

test('the bundled catalog is there while the server has not answered', async () => {
  const { stores } = await launchApplication({
    routes: { 'GET /catalog': () => new Promise(() => {}) },
  });

  expect(stores.catalog.getState().sounds).toEqual(bundledCatalog.sounds);
});

test.each([
  ['an error', { status: 503, body: { code: 'service_unavailable', message: '' } }],
  ['text', { body: '<html>Sign in to Wi-Fi</html>' }],
  ['the wrong shape', { body: { sounds: [{ id: 1 }] } }],
])('the bundled catalog stays when the server answers with %s', async (_description, response) => {
  const { stores } = await launchWithResponse(response);

  expect(stores.catalog.getState().sounds).toEqual(bundledCatalog.sounds);
});

test('the last fetched catalog is kept for an offline launch', async () => {
  const { apiServer, relaunch } = await launchWithResponse({ body: createCatalogWithout('piano') });
  delete apiServer.routes['GET /catalog'];

  const { stores } = await relaunch();

  expect(stores.catalog.getState().soundsById.has('piano')).toBe(false);
});

test('the catalog is fetched again when the app returns to the foreground', async () => {
  const { apiServer, services, stores } = await launchWithResponse({ body: bundledCatalog });
  apiServer.routes['GET /catalog'] = () => ({ body: createCatalogWithout('piano') });

  services.appLifecycle.emit(false);
  services.appLifecycle.emit(true);

  await waitUntil(() => expect(stores.catalog.getState().soundsById.has('piano')).toBe(false));
});

test('a sound with an unknown field and category is listed under "other"', async () => {
  const sound = { ...getBundledSound('rain'), category: 'stories', narrator: 'none' };

  const { stores } = await launchWithResponse({ body: { ...bundledCatalog, sounds: [sound] } });

  expect(stores.catalog.getState().sounds).toEqual([
    { ...getBundledSound('rain'), category: 'other' },
  ]);
});
