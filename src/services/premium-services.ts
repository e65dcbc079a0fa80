import { Linking, Platform } from 'react-native';

import { unavailableBilling, type Billing } from './billing';

export interface PremiumServices {
  billing: Billing;
  /** Opens the store's page on which a subscription is changed or cancelled. */
  openSubscriptionSettings(): Promise<void>;
}

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function createPremiumServices(): PremiumServices {
  return {
    billing: unavailableBilling,
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
