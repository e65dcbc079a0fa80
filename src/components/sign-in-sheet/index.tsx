import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores, useStoreState } from '../../hooks/use-application';
import { Sheet } from '../sheet';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

interface SignInSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Asks for an email address, then for the code that was mailed to it. */
export function SignInSheet({ isOpen, onClose }: SignInSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { account, entitlement, toast } = useStores();
  const codeRequest = useStoreState('account', (state) => state.codeRequest);
  const isSignedOut = useStoreState('account', (state) => state.email === null);
  const [previousEmail, setPreviousEmail] = useState('');
  const sheetProps = { isOpen: isOpen && isSignedOut, onClose };

  function changeEmail(email: string): void {
    setPreviousEmail(email);
    account.discardCodeRequest();
  }

  function confirmSignIn(): void {
    onClose();
    toast.show({
      message: t(entitlement.getState().isPremium ? 'signedInPremium' : 'signedInFree'),
    });
  }

  if (!codeRequest) {
    return (
      <Sheet {...sheetProps} title={t('signIn')} description={t('emailDescription')}>
        <EmailForm initialEmail={previousEmail} />
      </Sheet>
    );
  }

  const { email } = codeRequest;
  return (
    <Sheet {...sheetProps} title={t('codeTitle')} description={t('codeDescription', { email })}>
      <CodeForm
        codeRequest={codeRequest}
        onChangeEmail={() => changeEmail(email)}
        onSignedIn={confirmSignIn}
      />
    </Sheet>
  );
}
