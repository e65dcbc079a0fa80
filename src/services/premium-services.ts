export interface PremiumServices {}

export function createPremiumServices(): PremiumServices {
  return {};
}
