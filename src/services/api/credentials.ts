import * as v from 'valibot';

import { readSecureJson } from '../secure-json';
import type { Services } from '../services';

const sessionSchema = v.object({ token: v.string(), email: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

export interface Credentials {
  getSession(): Session | null;
  setSession(session: Session | null): Promise<void>;
  /** Returns the headers that identify this install, and its account when signed in. */
  getHeaders(): Record<string, string>;
}

export async function loadCredentials({ secureStorage, createId }: Services): Promise<Credentials> {
  const [storedInstallId, storedSession] = await Promise.all([
    secureStorage.read('installId'),
    readSecureJson(secureStorage, 'session', sessionSchema),
  ]);
  const installId = storedInstallId ?? createId();
  if (!storedInstallId) await secureStorage.write('installId', installId);

  let session = storedSession;

  return {
    getSession: () => session,
    async setSession(nextSession) {
      if (nextSession) await secureStorage.write('session', JSON.stringify(nextSession));
      else await secureStorage.remove('session');
      session = nextSession;
    },
    getHeaders: () => ({
      'X-Install-Id': installId,
      ...(session && { Authorization: `Bearer ${session.token}` }),
    }),
  };
}
