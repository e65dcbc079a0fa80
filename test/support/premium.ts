import { launchApplication } from './launch-application';
import { waitUntil } from './wait-until';

export const FREE_ENTITLEMENT = { premium: false, plan: 'none', expiresAt: null };
export const LIFETIME_ENTITLEMENT = { premium: true, plan: 'lifetime', expiresAt: null };
export const VERIFY_ROUTE = 'POST /entitlement/verify';
export const EMAIL = 'listener@example.com';
export const SIGN_IN_CODE = '481516';

/** Returns API routes that answer "free" until they have received a receipt. */
export function createEntitlementRoutes() {
  let entitlement = FREE_ENTITLEMENT;
  return {
    [VERIFY_ROUTE]({ body }) {
      if (body.receipt) entitlement = LIFETIME_ENTITLEMENT;
      return { body: entitlement };
    },
  };
}

/** Returns API routes on which SIGN_IN_CODE signs in to an account that has a lifetime purchase. */
export function createSignInRoutes() {
  return {
    'POST /auth/code': () => ({ body: { resendAfterSec: 30 } }),
    'POST /auth/verify': ({ body }) =>
      body.code === SIGN_IN_CODE
        ? { body: { token: 'session-token', email: EMAIL, entitlement: LIFETIME_ENTITLEMENT } }
        : { status: 400, body: { code: 'invalid_code', message: '' } },
    [VERIFY_ROUTE]: () => ({ body: FREE_ENTITLEMENT }),
  };
}

/** Takes the options of launchApplication, and resolves when the server has granted premium. */
export async function launchPremiumApplication({ routes, ...options } = {}) {
  const application = await launchApplication({
    ...options,
    routes: { [VERIFY_ROUTE]: () => ({ body: LIFETIME_ENTITLEMENT }), ...routes },
  });
  await waitUntil(() => expect(application.stores.entitlement.getState().isPremium).toBe(true));
  return application;
}
