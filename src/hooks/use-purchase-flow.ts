import { useMutation } from '@tanstack/react-query';

import type { PaidPlan } from '../core/entitlement';
import type { PurchaseOutcome } from '../stores/premium/purchases-store';
import { useStores, useStoreState } from './use-application';

export type PurchaseNotice = PurchaseOutcome | 'trust_expired';

type PurchaseRequest =
  { kind: 'purchase'; plan: PaidPlan } | { kind: 'restore' } | { kind: 'refresh' };

export interface PurchaseFlow {
  /** The kind of the request that is running. */
  activeRequest: PurchaseRequest['kind'] | null;
  notice: PurchaseNotice | null;
  /** A purchase exists but is unconfirmed, so buying again could charge twice. */
  isUnconfirmed: boolean;
  /** Does nothing while another request is running. */
  startRequest(request: PurchaseRequest): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { purchases } = useStores();
  const { isPremium, isTrustExpired } = useStoreState('entitlement', (state) => state);
  const hasPendingReceipt = useStoreState('purchases', (state) => state.pendingReceipts.length > 0);
  const {
    data: outcome,
    isPending,
    mutate,
    variables,
  } = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request.kind === 'purchase' ? purchases.purchase(request.plan) : purchases[request.kind](),
  });
  // The receipt of a running purchase or restore is pending for the length of its request.
  const isSubmitting = isPending && variables.kind !== 'refresh';
  const isUnconfirmed = !isPremium && !isSubmitting && (hasPendingReceipt || isTrustExpired);

  function getNotice(): PurchaseNotice | null {
    if (isUnconfirmed) return hasPendingReceipt ? 'verification_delayed' : 'trust_expired';
    // An outcome is obsolete once the entitlement has changed by another route.
    if (isPremium) return outcome === 'unlocked' ? outcome : null;
    return outcome === 'unlocked' ? null : (outcome ?? null);
  }

  return {
    activeRequest: isPending ? variables.kind : null,
    notice: getNotice(),
    isUnconfirmed,
    startRequest(request) {
      if (!isPending) mutate(request);
    },
  };
}
