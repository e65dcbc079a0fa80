export function createFakePrivacyServices() {
  return {};
}
