import { createLauncher } from '../../src/stores/launcher';
import { createFakeServices } from '../fakes/services';
import { startApiServer } from './api-server';
import { addTestCleanup } from './cleanups';

/**
 * Opens the real application on fake services and a scripted API (see startApiServer).
 * `relaunch` is a cold start on the same storage, and resolves to the new application.
 */
export async function launchApplication({ routes, services = createFakeServices() } = {}) {
  const apiServer = await startApiServer(routes);
  services.apiUrl = apiServer.url;
  const launcher = createLauncher(services);
  addTestCleanup(async () => (await launcher.getApplication().catch(() => null))?.close());

  async function relaunch() {
    await launcher.restart();
    return launcher.getApplication();
  }

  return { ...(await launcher.getApplication()), apiServer, launcher, relaunch };
}
