import { createStore } from 'zustand/vanilla';

import { getApiErrorCode } from '../../services/api/api-error';
import {
  deleteAccount,
  requestSignInCode,
  revokeSession,
  verifySignInCode,
} from '../../services/api/auth-api';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { EntitlementStore } from './entitlement-store';

export interface CodeRequest {
  email: string;
  resendAtMs: number;
}

interface AccountState {
  /** Null while signed out. */
  email: string | null;
  /** The mailed code that is awaited. It outlives the sign-in sheet. */
  codeRequest: CodeRequest | null;
}

/** The asynchronous actions reject with ApiError. */
export interface AccountStore extends ReadonlyStore<AccountState> {
  requestCode(email: string): Promise<void>;
  discardCodeRequest(): void;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** A rejection with "invalid_session" leaves the account in place and signs out. */
  deleteAccount(): Promise<void>;
}

export function createAccountStore(
  { api, credentials }: StoreContext,
  entitlement: EntitlementStore,
): AccountStore {
  const store = createStore<AccountState>(() => ({
    email: credentials.getSession()?.email ?? null,
    codeRequest: null,
  }));

  async function clearSession(): Promise<void> {
    await credentials.setSession(null);
    // Premium remains only if it was bought on this install. A later refresh repeats a failure.
    await entitlement.verify(null).catch(() => {});
    store.setState({ email: null });
  }

  return {
    ...store,

    async requestCode(email) {
      const { resendAfterSec } = await requestSignInCode(api, { email });
      store.setState({ codeRequest: { email, resendAtMs: Date.now() + resendAfterSec * 1000 } });
    },

    discardCodeRequest: () => store.setState({ codeRequest: null }),

    async signIn(email, code) {
      const response = await verifySignInCode(api, { email, code });
      await credentials.setSession({ token: response.token, email: response.email });
      await entitlement.accept(response.entitlement);
      store.setState({ email: response.email, codeRequest: null });
    },

    async signOut() {
      try {
        await revokeSession(api);
      } catch (error) {
        if (getApiErrorCode(error) !== 'invalid_session') throw error;
      }
      await clearSession();
    },

    async deleteAccount() {
      try {
        await deleteAccount(api);
      } catch (error) {
        if (getApiErrorCode(error) === 'invalid_session') await clearSession();
        throw error;
      }
      await clearSession();
    },
  };
}
