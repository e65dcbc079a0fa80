import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { receiptSchema, type PaidPlan, type Receipt } from '../../core/entitlement';
import { getApiErrorCode } from '../../services/api/api-error';
import { getBillingErrorCode, type BillingErrorCode } from '../../services/billing';
import { readSecureJson } from '../../services/secure-json';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { EntitlementStore } from './entitlement-store';

export type PurchaseOutcome =
  | BillingErrorCode
  | 'unlocked'
  | 'cancelled'
  | 'pending'
  | 'verification_delayed'
  | 'rejected'
  | 'nothing_to_restore';

interface PurchasesState {
  /** Receipts that the server has not answered yet. They are kept across launches. */
  pendingReceipts: Receipt[];
}

export interface PurchasesStore extends ReadonlyStore<PurchasesState> {
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** Verifies every known purchase again, without a store prompt. */
  refresh(): Promise<PurchaseOutcome>;
}

export async function createPurchasesStore(
  { services: { billing, secureStorage }, trySave }: StoreContext,
  entitlement: EntitlementStore,
  closeSignal: AbortSignal,
): Promise<PurchasesStore> {
  const receipts = await readSecureJson(secureStorage, 'pendingReceipts', v.array(receiptSchema));
  const store = createStore<PurchasesState>(() => ({ pendingReceipts: receipts ?? [] }));

  async function setReceiptPending(receipt: Receipt, isPending: boolean): Promise<void> {
    if (closeSignal.aborted) return;
    const others = store.getState().pendingReceipts.filter(({ token }) => token !== receipt.token);
    const pendingReceipts = isPending ? [...others, receipt] : others;
    store.setState({ pendingReceipts });
    await trySave(secureStorage.write('pendingReceipts', JSON.stringify(pendingReceipts)));
  }

  /** A receipt is stored before its request, and removed only by the server's verdict. */
  async function submitReceipts(receipts: Receipt[]): Promise<void> {
    for (const receipt of receipts) {
      await setReceiptPending(receipt, true);
      const hasVerdict = await entitlement.verify(receipt).then(
        () => true,
        (error) => getApiErrorCode(error) === 'invalid_receipt',
      );
      if (hasVerdict) await setReceiptPending(receipt, false);
    }
  }

  function getOutcome(fallback: PurchaseOutcome): PurchaseOutcome {
    if (entitlement.getState().isPremium) return 'unlocked';
    return store.getState().pendingReceipts.length > 0 ? 'verification_delayed' : fallback;
  }

  async function refresh(): Promise<PurchaseOutcome> {
    await submitReceipts(store.getState().pendingReceipts);
    try {
      await entitlement.verify(null);
    } catch {
      return getOutcome('network_failure');
    }
    // The store may know of a purchase that was approved later or made before a reinstall.
    if (!entitlement.getState().isPremium) {
      await submitReceipts(await billing.currentEntitlements().catch(() => []));
    }
    return getOutcome('nothing_to_restore');
  }

  async function purchase(plan: PaidPlan): Promise<PurchaseOutcome> {
    const result = await billing.purchase(plan);
    if (result.status !== 'purchased') return result.status;
    await submitReceipts([result.receipt]);
    return getOutcome('rejected');
  }

  async function restore(): Promise<PurchaseOutcome> {
    const restoredReceipts = await billing.restore();
    if (restoredReceipts.length === 0) return refresh();
    await submitReceipts(restoredReceipts);
    return getOutcome('nothing_to_restore');
  }

  return {
    ...store,
    refresh,
    purchase: (plan) => purchase(plan).catch(getBillingErrorCode),
    restore: () => restore().catch(getBillingErrorCode),
  };
}
