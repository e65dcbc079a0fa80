import { formatLocalDate } from '../../core/local-date';
import { selectUserData } from '../../services/database/queries/user-data';
import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

/** Increases when a field of the file is renamed, removed or changes its meaning. */
const EXPORT_FORMAT_VERSION = 1;

export async function exportUserData(
  { database, services }: StoreContext,
  { account, entitlement }: BaseStores,
): Promise<void> {
  const exportedAt = new Date();
  const { plan, expiresAt } = entitlement.getState();
  const content = {
    app: 'Lowtide',
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    account: { email: account.getState().email, plan, expiresAt },
    ...(await selectUserData(database)),
  };
  const fileName = `lowtide-${formatLocalDate(exportedAt)}.json`;
  await services.exportFiles.share(fileName, JSON.stringify(content, null, 2));
}
