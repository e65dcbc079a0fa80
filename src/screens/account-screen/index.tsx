import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { NavigationBar } from '../../components/navigation-bar';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { Screen } from '../../components/screen';
import { SectionHeading } from '../../components/section-heading';
import { SignInSheet } from '../../components/sign-in-sheet';
import { Text } from '../../components/text';
import { useStoreState } from '../../hooks/use-application';
import { PurchaseSection } from './purchase-section';
import { SignedInSection } from './signed-in-section';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useStoreState('account', (state) => state.email);
  const [isSignInOpen, setIsSignInOpen] = useState(false);

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollView contentContainerClassName="px-5 pb-6 pt-2">
        <PurchaseSection />
        <SectionHeading title={t('accountHeading')} />
        {email ? (
          <SignedInSection email={email} />
        ) : (
          <RowGroup>
            <Row icon="mail" title={t('signIn')} onPress={() => setIsSignInOpen(true)} />
          </RowGroup>
        )}
        <Text variant="caption" color="secondary" className="px-1 pt-3">
          {t('accountHint')}
        </Text>
      </ScrollView>
      <SignInSheet isOpen={isSignInOpen} onClose={() => setIsSignInOpen(false)} />
    </Screen>
  );
}
