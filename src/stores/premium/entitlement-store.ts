import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import {
  grantsPremium,
  markVerified,
  updateAge,
  verifiedEntitlementSchema,
  type Entitlement,
  type Receipt,
  type VerifiedEntitlement,
} from '../../core/entitlement';
import { verifyEntitlement } from '../../services/api/entitlement-api';
import { readSecureJson } from '../../services/secure-json';
import type { ReadonlyStore, StoreContext } from '../store-context';

export interface EntitlementState extends Pick<Entitlement, 'plan' | 'expiresAt'> {
  isPremium: boolean;
  /** The last verified answer was premium, but it is older than the trust period. */
  isTrustExpired: boolean;
}

/** The server's last answer. Changes are queued, so an older answer never replaces a newer one. */
export interface EntitlementStore extends ReadonlyStore<EntitlementState> {
  /** Asks the server and applies its answer. Rejects with ApiError, and changes nothing then. */
  verify(receipt: Receipt | null): Promise<void>;
  /** Applies an answer that arrived with another response. */
  accept(entitlement: Entitlement): Promise<void>;
  /** Applies the time since the last measurement, and returns the answer's age. */
  measureAgeMs(): number;
}

function createEntitlementState(entitlement: VerifiedEntitlement | null): EntitlementState {
  if (entitlement && grantsPremium(entitlement)) {
    const { plan, expiresAt } = entitlement;
    return { isPremium: true, plan, expiresAt, isTrustExpired: false };
  }
  return {
    isPremium: false,
    plan: 'none',
    expiresAt: null,
    isTrustExpired: !!entitlement?.premium,
  };
}

/** After `closeSignal` aborts, nothing is stored: "Delete all data" may be erasing the keychain. */
export async function createEntitlementStore(
  { api, services: { secureStorage }, trySave }: StoreContext,
  closeSignal: AbortSignal,
): Promise<EntitlementStore> {
  let current = await readSecureJson(secureStorage, 'entitlement', verifiedEntitlementSchema);
  const store = createStore(() => createEntitlementState(null));
  const enqueue = pLimit(1);

  async function setEntitlement(entitlement: VerifiedEntitlement): Promise<void> {
    if (closeSignal.aborted) return;
    current = entitlement;
    store.setState(createEntitlementState(entitlement));
    await trySave(secureStorage.write('entitlement', JSON.stringify(entitlement)));
  }

  function applyAnswer(entitlement: Entitlement): Promise<void> {
    return setEntitlement(markVerified(entitlement, Date.now()));
  }

  function measureAgeMs(): number {
    if (!current) return Infinity;
    const entitlement = updateAge(current, Date.now());
    if (entitlement.premium) void setEntitlement(entitlement);
    return entitlement.ageMs;
  }

  measureAgeMs();

  return {
    ...store,
    measureAgeMs,
    accept: (entitlement) => enqueue(applyAnswer, entitlement),
    verify: (receipt) =>
      enqueue(async () => applyAnswer(await verifyEntitlement(api, receipt, closeSignal))),
  };
}
