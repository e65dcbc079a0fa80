import { entitlementSchema, type Receipt } from '../../core/entitlement';
import type { ApiClient, ApiSchemas } from './api-client';

/** With a null `receipt`, verifies the purchases of this install and of its account. */
export function verifyEntitlement(
  api: ApiClient,
  receipt: Receipt | null,
  signal: AbortSignal,
): Promise<ApiSchemas['Entitlement']> {
  const data: ApiSchemas['EntitlementRequest'] = { receipt };
  return api.request(entitlementSchema, {
    method: 'POST',
    url: '/entitlement/verify',
    data,
    signal,
  });
}
