import { openDatabase } from '../../services/database/database';
import { eraseDatabase } from '../../services/database/queries/user-data';
import { SECURE_KEYS } from '../../services/secure-keys';
import type { Services } from '../../services/services';
import type { StoreContext } from '../store-context';

async function openAndEraseDatabase(services: Services): Promise<void> {
  const database = await openDatabase(await services.openSqlConnection(), () => {});
  try {
    await eraseDatabase(database);
  } finally {
    await database.close();
  }
}

/**
 * Erases what is on the phone, except the secure key "pendingDeletion". The application must be
 * closed. A failed step does not stop the others; the result is whether all succeeded.
 */
export async function eraseDeviceData({ services, mediaCache }: StoreContext): Promise<boolean> {
  // This needs the network on Android. The server's deletion of the token is what ends the pushes.
  services.pushGateway.unregister().catch(() => {});

  const secureKeys = SECURE_KEYS.filter((key) => key !== 'pendingDeletion');
  // Files go first, since a full disk would fail the database's transaction.
  const results = await Promise.allSettled([
    mediaCache.clear(),
    services.clearImageCaches(),
    services.exportFiles.clear(),
    services.notifications.clearAll(),
    ...secureKeys.map((key) => services.secureStorage.remove(key)),
  ]);
  results.push(...(await Promise.allSettled([openAndEraseDatabase(services)])));

  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) console.warn('A step of the data deletion failed.', reason);
  return failures.length === 0;
}
