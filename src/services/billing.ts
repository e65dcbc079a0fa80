import type { PaidPlan, Receipt } from '../core/entitlement';

export const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'lowtide.premium.monthly',
  lifetime: 'lowtide.premium.lifetime',
};

export interface Product {
  plan: PaidPlan;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
}

/** "pending" awaits a parent's approval or a slow payment, and ends in `currentEntitlements`. */
export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' } | { status: 'cancelled' };

export type BillingErrorCode = 'network_failure' | 'store_unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The billing request failed with ${code}.`);
    this.name = 'BillingError';
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'store_unavailable';
}

/** The app store's billing. Every method rejects with BillingError. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask the user to sign in to it. */
  restore(): Promise<Receipt[]>;
  /** Returns the receipts of the store account's active purchases, without a prompt. */
  currentEntitlements(): Promise<Receipt[]>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('store_unavailable'));
}

/** The app links no billing library, so it cannot reach a store. See docs/premium.md. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlements: rejectAsUnavailable,
};
