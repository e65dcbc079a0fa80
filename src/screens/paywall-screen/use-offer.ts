import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { PaidPlan } from '../../core/entitlement';
import { useApplication } from '../../hooks/use-application';
import {
  BillingError,
  getBillingErrorCode,
  type Billing,
  type BillingErrorCode,
  type Product,
} from '../../services/billing';

type Offer =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: BillingErrorCode; retry(): void }
  | {
      status: 'ready';
      products: Product[];
      selectedProduct: Product;
      selectPlan(plan: PaidPlan): void;
    };

/** A store that lists no product cannot sell one. */
async function fetchProducts(billing: Billing): Promise<[Product, ...Product[]]> {
  const [firstProduct, ...otherProducts] = await billing.getProducts();
  if (!firstProduct) throw new BillingError('store_unavailable');
  return [firstProduct, ...otherProducts];
}

/** The store's products, and the one that is selected. */
export function useOffer(): Offer {
  const { billing } = useApplication().services;
  const [plan, selectPlan] = useState<PaidPlan>('lifetime');
  const {
    data: products,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => fetchProducts(billing),
  });

  if (products) {
    const selectedProduct = products.find((product) => product.plan === plan) ?? products[0];
    return { status: 'ready', products, selectedProduct, selectPlan };
  }
  if (!error || isFetching) return { status: 'loading' };
  return { status: 'failed', errorCode: getBillingErrorCode(error), retry: () => void refetch() };
}
