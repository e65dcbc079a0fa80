import { randomUUID } from 'expo-crypto';

import type { PremiumServices } from '../../src/services/premium-services';
import { createFakeBilling } from '../../test/fakes/billing';

/** A development build has no store either, so phones and the browser get the same stand-ins. */
export function createPremiumStandIns(): PremiumServices {
  return {
    billing: createFakeBilling(randomUUID),
    openSubscriptionSettings: async () =>
      console.info("Stand-in: a release opens the store's subscriptions page here."),
  };
}
