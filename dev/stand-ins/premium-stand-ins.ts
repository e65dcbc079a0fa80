import type { PremiumServices } from '../../src/services/premium-services';

export function createPremiumStandIns(_isBrowser: boolean): Partial<PremiumServices> {
  return {};
}
