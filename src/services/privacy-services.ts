export interface PrivacyServices {}

export function createPrivacyServices(): PrivacyServices {
  return {};
}
