import { randomUUID } from 'node:crypto';

import { createFakeBilling } from './billing';

export function createFakePremiumServices() {
  return {
    billing: createFakeBilling(randomUUID),
    openSubscriptionSettings: jest.fn(async () => {}),
  };
}
