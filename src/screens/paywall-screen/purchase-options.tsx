import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInSheet } from '../../components/sign-in-sheet';
import { TextButton } from '../../components/text-button';
import { useStoreState } from '../../hooks/use-application';
import { usePurchaseFlow } from '../../hooks/use-purchase-flow';
import { Offer } from './offer';

/** The three ways to Premium: a purchase, the store's records, or an account. */
export function PurchaseOptions(): ReactElement {
  const { t } = useTranslation(['paywall', 'account']);
  const flow = usePurchaseFlow();
  const isSignedOut = useStoreState('account', (state) => state.email === null);
  const [isSignInOpen, setIsSignInOpen] = useState(false);

  return (
    <>
      <Offer flow={flow} />
      <View className="flex-row flex-wrap justify-center gap-x-8 pt-1">
        <TextButton
          label={t('restore')}
          isBusy={flow.activeRequest === 'restore'}
          onPress={() => flow.startRequest({ kind: 'restore' })}
        />
        {isSignedOut && (
          <TextButton label={t('account:signIn')} onPress={() => setIsSignInOpen(true)} />
        )}
      </View>
      <SignInSheet isOpen={isSignInOpen} onClose={() => setIsSignInOpen(false)} />
    </>
  );
}
