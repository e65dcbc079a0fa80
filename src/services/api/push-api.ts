import * as v from 'valibot';

import type { ApiClient, ApiSchemas } from './api-client';

export type PushRegistration = ApiSchemas['PushRegistration'];

export async function putPushToken(
  api: ApiClient,
  registration: PushRegistration,
  signal?: AbortSignal,
): Promise<void> {
  await api.request(v.unknown(), { url: '/push/token', method: 'PUT', data: registration, signal });
}

export async function deletePushToken(api: ApiClient, signal?: AbortSignal): Promise<void> {
  await api.request(v.unknown(), { url: '/push/token', method: 'DELETE', signal });
}
