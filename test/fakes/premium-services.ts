export function createFakePremiumServices() {
  return {};
}
