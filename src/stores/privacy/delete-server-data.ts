import { createApiClient } from '../../services/api/api-client';
import { getApiErrorCode } from '../../services/api/api-error';
import { revokeSession } from '../../services/api/auth-api';
import { deletePushToken } from '../../services/api/push-api';

/**
 * Deletes the push token and the session of the install that `headers` identify, and resolves to
 * whether both are gone. It can be repeated safely.
 */
export async function deleteServerData(
  apiUrl: string,
  headers: Record<string, string>,
): Promise<boolean> {
  const api = createApiClient(apiUrl, () => headers);
  const results = await Promise.allSettled([
    deletePushToken(api),
    'Authorization' in headers &&
      revokeSession(api).catch((error) => {
        if (getApiErrorCode(error) !== 'invalid_session') throw error;
      }),
  ]);
  return results.every((result) => result.status === 'fulfilled');
}
