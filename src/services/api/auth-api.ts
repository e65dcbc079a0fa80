import * as v from 'valibot';

import { entitlementSchema } from '../../core/entitlement';
import type { ApiClient, ApiSchemas } from './api-client';

const codeResponseSchema = v.object({ resendAfterSec: v.number() });
const signInResponseSchema = v.object({
  token: v.string(),
  email: v.string(),
  entitlement: entitlementSchema,
});
const emptyResponseSchema = v.literal('');

export function requestSignInCode(
  api: ApiClient,
  data: ApiSchemas['CodeRequest'],
): Promise<ApiSchemas['CodeResponse']> {
  return api.request(codeResponseSchema, { method: 'POST', url: '/auth/code', data });
}

export function verifySignInCode(
  api: ApiClient,
  data: ApiSchemas['SignInRequest'],
): Promise<ApiSchemas['SignInResponse']> {
  return api.request(signInResponseSchema, { method: 'POST', url: '/auth/verify', data });
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'POST', url: '/auth/signout' });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request(emptyResponseSchema, { method: 'DELETE', url: '/account' });
}
