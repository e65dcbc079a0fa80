import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { i18n } from '../../locales/i18n';
import { readSecureJson } from '../../services/secure-json';
import type { BaseStores } from '../base-stores';
import type { ReadonlyStore, StoreContext } from '../store-context';
import { deleteServerData } from './delete-server-data';
import { eraseDeviceData } from './erase-device-data';
import { exportUserData } from './export-user-data';

/** What a deletion leaves for the next launch, in the secure key "pendingDeletion". */
const pendingDeletionSchema = v.object({
  /** The request headers of each erased install that the server has yet to forget. */
  installHeaders: v.array(v.record(v.string(), v.string())),
  /** The result on the phone. "incomplete" stays until a deletion succeeds. */
  deviceResult: v.nullable(v.picklist(['complete', 'incomplete'])),
});

type PendingDeletion = v.InferOutput<typeof pendingDeletionSchema>;

const NO_PENDING_DELETION: PendingDeletion = { installHeaders: [], deviceResult: null };

export interface PrivacyStore extends ReadonlyStore<PendingDeletion> {
  /** Opens the share sheet on a file of all the user's data. Rejects on failure. */
  exportData(): Promise<void>;
  /** Restarts the application empty. If it rejects, nothing was deleted. */
  deleteAllData(): Promise<void>;
  /** Repeats the server's part of earlier deletions. It never rejects. */
  retryServerDeletion(): Promise<void>;
}

export async function createPrivacyStore(
  context: StoreContext,
  baseStores: BaseStores,
): Promise<PrivacyStore> {
  const { apiUrl, secureStorage } = context.services;
  const storedState = await readSecureJson(secureStorage, 'pendingDeletion', pendingDeletionSchema);
  const store = createStore(() => storedState ?? NO_PENDING_DELETION);
  const enqueueRetry = pLimit(1);
  // From the start of a deletion, only that deletion writes the secure key.
  let isClosing = false;
  context.addCleanup(() => (isClosing = true));

  function writeState(state: PendingDeletion): Promise<void> {
    return state.installHeaders.length === 0 && state.deviceResult === null
      ? secureStorage.remove('pendingDeletion')
      : secureStorage.write('pendingDeletion', JSON.stringify(state));
  }

  /** After a failed write, the next launch repeats a request or a notice, which is harmless. */
  async function updateState(changes: Partial<PendingDeletion>): Promise<void> {
    if (isClosing) return;
    store.setState(changes);
    await writeState(store.getState()).catch(() => {});
  }

  async function sendPendingRequests(): Promise<void> {
    for (const headers of store.getState().installHeaders) {
      if (!(await deleteServerData(apiUrl, headers))) continue;
      const installHeaders = store.getState().installHeaders.filter((each) => each !== headers);
      await updateState({ installHeaders });
    }
  }

  async function deleteAllData(): Promise<void> {
    const installHeaders = [...store.getState().installHeaders, context.credentials.getHeaders()];
    isClosing = true;
    try {
      // This comes first, so that a crash loses neither the headers nor the warning.
      await writeState({ installHeaders, deviceResult: 'incomplete' });
    } catch (error) {
      isClosing = false;
      throw error;
    }
    await context.restartApplication(async () => {
      if (!(await eraseDeviceData(context))) return;
      await writeState({ installHeaders, deviceResult: 'complete' }).catch(() => {});
    });
  }

  const { deviceResult } = store.getState();
  if (deviceResult) context.toast.show({ message: i18n.t(`privacy:deletion.${deviceResult}`) });
  if (deviceResult === 'complete') await updateState({ deviceResult: null });

  return {
    ...store,
    exportData: () => exportUserData(context, baseStores),
    deleteAllData,
    retryServerDeletion: () => enqueueRetry(sendPendingRequests),
  };
}
