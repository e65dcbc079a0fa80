import { randomUUID } from 'expo-crypto';

import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../../test/fakes/billing';
import { createFakePushGateway } from './fake-push-gateway';

/** Replaces the store and push, which neither a development build nor a browser can reach. */
export function createCommonStandIns(): Partial<Services> {
  return {
    billing: createFakeBilling(randomUUID),
    pushGateway: createFakePushGateway(`dev-${randomUUID()}`),
    openSubscriptionSettings: async () =>
      console.info("Stand-in: a release opens the store's subscriptions page here."),
  };
}
