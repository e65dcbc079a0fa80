import type { PrivacyServices } from '../../src/services/privacy-services';

export function createPrivacyStandIns(_isBrowser: boolean): Partial<PrivacyServices> {
  return {};
}
