import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SECURE_KEYS } from '../../src/services/secure-keys';
import { createFakeServices } from '../fakes/services';
import { createSqlConnection } from '../fakes/sql-connection';
import { addTestCleanup } from '../support/cleanups';
import { launchApplication } from '../support/launch-application';
import { launchPlayingMix } from '../support/playback';
import {
  countRows,
  DELETE_TOKEN_ROUTE,
  launchWithUserData,
  listRequests,
  PRIVATE_TEXT,
  SIGN_OUT_ROUTE,
} from '../support/user-data';
import { waitUntil } from '../support/wait-until';

/** Resolves to the new application, after its first attempt at the server's part. */
async function deleteAllData({ stores, launcher }) {
  await stores.privacy.deleteAllData();
  const application = await launcher.getApplication();
  await application.stores.privacy.retryServerDeletion();
  return application;
}

function waitForServerDeletion({ secureStorage }) {
  return waitUntil(() => expect(secureStorage.values.has('pendingDeletion')).toBe(false));
}

describe('on the phone', () => {
  test('every table has as many rows as in a fresh install', async () => {
    const freshInstall = await launchApplication();

    const { services } = await deleteAllData(await launchWithUserData());

    expect(countRows(services)).toEqual(countRows(freshInstall.services));
  });

  test('no deleted text stays in the database file or its write-ahead log', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'lowtide-'));
    addTestCleanup(() => rmSync(directory, { recursive: true }));
    const sqlConnection = createSqlConnection(join(directory, 'lowtide.db'));
    const openSqlConnection = async () => sqlConnection;
    const services = { ...createFakeServices(), sqlConnection, openSqlConnection };
    const findText = () =>
      readdirSync(directory).filter((name) =>
        readFileSync(join(directory, name)).includes(PRIVATE_TEXT),
      );
    const application = await launchWithUserData({ services });
    expect(findText()).toContain('lowtide.db-wal');

    await deleteAllData(application);

    expect(findText()).toEqual([]);
  });

  test('no secure key keeps its value', async () => {
    const application = await launchWithUserData();
    const { values } = application.services.secureStorage;
    for (const key of SECURE_KEYS) values.set(key, PRIVATE_TEXT);

    await deleteAllData(application);

    expect([...values.values()]).not.toContain(PRIVATE_TEXT);
  });

  test('the user is signed out, on a new install id', async () => {
    const application = await launchWithUserData();
    const oldInstallId = application.credentials.getHeaders()['X-Install-Id'];

    const { credentials } = await deleteAllData(application);

    expect(credentials.getHeaders()).toEqual({
      'X-Install-Id': expect.not.stringContaining(oldInstallId),
    });
  });

  test('downloaded sounds, cached images and the last export are removed', async () => {
    const application = await launchWithUserData();
    application.services.mediaFiles.digests.set('piano.ogg', 'digest');
    await application.stores.privacy.exportData();

    const { services } = await deleteAllData(application);

    expect(await services.mediaFiles.list()).toEqual([]);
    expect(services.clearImageCaches).toHaveBeenCalled();
    expect(services.exportFiles.file).toBeNull();
  });

  test('notifications are canceled', async () => {
    const application = await launchWithUserData();
    const { notifications } = application.services;
    await waitUntil(() => expect(notifications.pending.size).toBeGreaterThan(0));

    await deleteAllData(application);

    expect(notifications.pending.size).toBe(0);
  });

  test('playback stops', async () => {
    const application = await launchPlayingMix({ rain: 80 });

    const { services } = await deleteAllData(application);

    expect(application.audioContext.state).toBe('closed');
    expect(services.audioSession.nowPlaying).toBeNull();
  });

  test('a push service that never answers does not delay the deletion', async () => {
    const application = await launchWithUserData();
    application.services.pushGateway.unregister.mockReturnValue(new Promise(() => {}));

    const { toast } = await deleteAllData(application);

    expect(toast.getState().toast.message).toBe('Your data was deleted from this phone');
  });

  test('the confirmation is not repeated at the next launch', async () => {
    const application = await launchApplication();
    await deleteAllData(application);

    expect((await application.relaunch()).toast.getState().toast).toBeNull();
  });

  test('a failed step is reported, and the other steps still run', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const application = await launchWithUserData();
    application.services.clearImageCaches.mockRejectedValue(new Error('I/O error'));

    const { stores } = await deleteAllData(application);

    expect(stores.privacy.getState().deviceResult).toBe('incomplete');
    expect(stores.notes.getState().items).toEqual([]);
  });

  test('nothing is deleted when the headers cannot be stored for the server', async () => {
    const { stores, services } = await launchWithUserData();
    jest.spyOn(services.secureStorage, 'write').mockRejectedValue(new Error('keychain locked'));

    await expect(stores.privacy.deleteAllData()).rejects.toThrow('keychain locked');

    expect(countRows(services).notes).toBe(1);
  });
});

describe('on the server', () => {
  /** Deletes while the server is unreachable, and then makes it reachable. */
  async function deleteOffline(application) {
    const { routes } = application.apiServer;
    const route = routes[DELETE_TOKEN_ROUTE];
    delete routes[DELETE_TOKEN_ROUTE];
    const nextApplication = await deleteAllData(application);
    routes[DELETE_TOKEN_ROUTE] = route;
    application.apiServer.requests.length = 0;
    return { ...application, ...nextApplication };
  }

  function listDeletedInstallIds(apiServer) {
    return listRequests(apiServer, DELETE_TOKEN_ROUTE).map(
      ({ headers }) => headers['x-install-id'],
    );
  }

  test('the session is revoked with the old token', async () => {
    const application = await launchWithUserData();

    await deleteAllData(application);

    expect(listRequests(application.apiServer, SIGN_OUT_ROUTE)).toMatchObject([
      { headers: { authorization: 'Bearer session-token' } },
    ]);
  });

  test('a session that has already ended counts as revoked', async () => {
    const application = await launchWithUserData();
    const body = { code: 'invalid_session', message: '' };
    application.apiServer.routes[SIGN_OUT_ROUTE] = () => ({ status: 401, body });

    const { stores } = await deleteAllData(application);

    expect(stores.privacy.getState().installHeaders).toEqual([]);
  });

  test('a server error leaves the deletion pending', async () => {
    const application = await launchWithUserData();
    application.apiServer.routes[SIGN_OUT_ROUTE] = () => ({ status: 503 });

    const { stores } = await deleteAllData(application);

    expect(stores.privacy.getState().installHeaders).toHaveLength(1);
  });

  test.each([
    ['launch', ({ relaunch }) => relaunch()],
    ['foreground', ({ services }) => [false, true].forEach(services.appLifecycle.emit)],
    ['reconnect', ({ services }) => [false, true].forEach(services.network.emit)],
  ])('after an offline deletion, the old push token is deleted at %s', async (_event, trigger) => {
    const application = await launchWithUserData();
    const oldInstallId = application.credentials.getHeaders()['X-Install-Id'];
    await deleteOffline(application);

    await trigger(application);

    await waitForServerDeletion(application.services);
    expect(listDeletedInstallIds(application.apiServer)).toEqual([oldInstallId]);
  });

  test('a second offline deletion keeps the first one pending', async () => {
    const first = await launchWithUserData();
    const second = await deleteOffline(first);
    const third = await deleteOffline(second);

    await third.stores.privacy.retryServerDeletion();

    expect(listDeletedInstallIds(first.apiServer)).toEqual(
      [first, second].map(({ credentials }) => credentials.getHeaders()['X-Install-Id']),
    );
  });
});
