import type { Receipt } from '../../src/core/entitlement';
import {
  BillingError,
  PRODUCT_IDS,
  type Billing,
  type BillingErrorCode,
} from '../../src/services/billing';

export interface FakeBilling extends Billing {
  /** While set, every call rejects with this code. */
  errorCode: BillingErrorCode | null;
  /** The status with which `purchase` resolves. */
  purchaseStatus: 'purchased' | 'pending' | 'cancelled';
  /** Every call waits for this promise. */
  latency: Promise<void>;
  /** The store account's active purchases. */
  receipts: Receipt[];
  /** Completes the purchases that resolved as "pending". */
  approvePendingPurchases(): void;
}

/** A scripted store. The development server accepts its receipts; production rejects them. */
export function createFakeBilling(createId: () => string): FakeBilling {
  const pendingReceipts: Receipt[] = [];

  async function simulateRequest(): Promise<void> {
    await billing.latency;
    if (billing.errorCode) throw new BillingError(billing.errorCode);
  }

  async function listReceipts(): Promise<Receipt[]> {
    await simulateRequest();
    return [...billing.receipts];
  }

  const billing: FakeBilling = {
    errorCode: null,
    purchaseStatus: 'purchased',
    latency: Promise.resolve(),
    receipts: [],
    approvePendingPurchases: () => void billing.receipts.push(...pendingReceipts.splice(0)),
    restore: listReceipts,
    currentEntitlements: listReceipts,

    async getProducts() {
      await simulateRequest();
      return [
        { plan: 'monthly', displayPrice: '$2.99' },
        { plan: 'lifetime', displayPrice: '$24.99' },
      ];
    },

    async purchase(plan) {
      await simulateRequest();
      const status = billing.purchaseStatus;
      const token = `dev:${plan}:${createId()}`;
      const receipt: Receipt = { platform: 'ios', productId: PRODUCT_IDS[plan], token };
      if (status === 'pending') pendingReceipts.push(receipt);
      if (status !== 'purchased') return { status };
      billing.receipts.push(receipt);
      return { status, receipt };
    },
  };
  return billing;
}
