import { launchReminders, MONDAY } from '../../support/reminders';
import { flushPromises, waitUntil } from '../../support/wait-until';

const REGISTRATION = {
  token: 'device-token',
  platform: 'android',
  timeZone: 'Europe/Lisbon',
  time: '08:00',
};

async function launchWithPushApi(notifications) {
  const server = { registration: null, requestCount: 0, status: 204 };
  function handleRequest({ body }) {
    server.requestCount += 1;
    server.registration = body ?? null;
    return { status: server.status };
  }
  const routes = { 'PUT /push/token': handleRequest, 'DELETE /push/token': handleRequest };
  const application = await launchReminders({ routes, notifications });

  async function updateSettings(changes) {
    await application.stores.quote.updateSettings(changes);
    await flushPromises();
    await application.stores.pushRegistration.sync();
  }
  return { ...application, server, updateSettings };
}

async function launchRegistered() {
  const application = await launchWithPushApi();
  await application.updateSettings({ enabled: true });
  return application;
}

test('no token is taken until the user turns the quote on', async () => {
  const { stores, services, server } = await launchWithPushApi();

  await stores.pushRegistration.sync();

  expect(services.pushGateway.calls).toEqual([]);
  expect(server.requestCount).toBe(0);
});

test('turning it on registers the device for 08:00 in its time zone', async () => {
  const { server } = await launchRegistered();

  expect(server.registration).toEqual(REGISTRATION);
});

test('without permission, the device is not registered', async () => {
  const { server, updateSettings } = await launchWithPushApi({ promptAnswer: 'denied' });

  await updateSettings({ enabled: true });

  expect(server.requestCount).toBe(0);
});

test('turning it off deletes the registration', async () => {
  const { stores, server } = await launchRegistered();

  await stores.quote.updateSettings({ enabled: false });

  await waitUntil(() => expect(server.registration).toBeNull());
});

test('a changed token is sent', async () => {
  const { services, server } = await launchRegistered();

  services.pushGateway.changeToken('new-token');

  await waitUntil(() => expect(server.registration.token).toBe('new-token'));
});

test('a changed time zone is sent on the return to the foreground', async () => {
  const { services, server, setForeground } = await launchRegistered();
  await setForeground(false);

  services.getTimeZone.mockReturnValue('Asia/Tokyo');
  await setForeground(true);

  await waitUntil(() => expect(server.registration.timeZone).toBe('Asia/Tokyo'));
});

test('an unchanged registration is not sent again after a relaunch', async () => {
  const { server, relaunch } = await launchRegistered();

  const { stores } = await relaunch();
  await flushPromises();
  await stores.pushRegistration.sync();

  expect(server.requestCount).toBe(1);
});

test('a change made offline is sent when the connection returns', async () => {
  const { services, apiServer, server, updateSettings } = await launchRegistered();
  const handleRequest = apiServer.routes['PUT /push/token'];
  delete apiServer.routes['PUT /push/token'];
  services.network.emit(false);
  await updateSettings({ time: '21:30' });

  apiServer.routes['PUT /push/token'] = handleRequest;
  services.network.emit(true);

  await waitUntil(() => expect(server.registration.time).toBe('21:30'));
});

test('a registration whose answer was an error is still deleted', async () => {
  const { server, updateSettings } = await launchWithPushApi();
  server.status = 504;
  await updateSettings({ enabled: true });

  await updateSettings({ enabled: false });

  expect(server.registration).toBeNull();
});

test('a pushed quote is kept for offline use', async () => {
  const { services, relaunch } = await launchRegistered();

  services.pushGateway.emitMessage({ date: MONDAY, text: 'Rest now.', isOpened: false });

  expect((await relaunch()).stores.quote.getState().lastQuote.text).toBe('Rest now.');
});
