import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CODE_LENGTH } from '../../core/sign-in';
import { useStores } from '../../hooks/use-application';
import { useNow } from '../../hooks/use-now';
import { getApiErrorCode } from '../../services/api/api-error';
import type { CodeRequest } from '../../stores/premium/account-store';
import { Button } from '../button';
import { Text } from '../text';
import { TextButton } from '../text-button';
import { describeAccountError } from './account-error';
import { CodeField } from './code-field';

interface CodeFormProps {
  codeRequest: CodeRequest;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeForm({ codeRequest, onChangeEmail, onSignedIn }: CodeFormProps): ReactElement {
  const { email, resendAtMs } = codeRequest;
  const { t } = useTranslation('account');
  const { account } = useStores();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const resendSeconds = Math.ceil((resendAtMs - useNow(1000, resendAtMs)) / 1000);

  const signIn = useMutation({
    mutationFn: (completeCode: string) => account.signIn(email, completeCode),
    onSuccess: onSignedIn,
    onError(error) {
      setErrorMessage(describeAccountError(error));
      // A refused code makes room for the next one; one that never arrived is kept for a retry.
      const errorCode = getApiErrorCode(error);
      if (errorCode === 'invalid_code' || errorCode === 'code_expired') setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => account.requestCode(email),
    onSuccess: () => changeCode(''),
    onError: (error) => setErrorMessage(describeAccountError(error)),
  });

  function submitCode(nextCode: string): void {
    const isComplete = nextCode.length === CODE_LENGTH;
    setErrorMessage(isComplete ? null : t('errors.incomplete_code'));
    if (isComplete) signIn.mutate(nextCode);
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <View className="gap-2">
      <CodeField
        label={t('codeLabel')}
        code={code}
        hasError={errorMessage !== null}
        onChange={changeCode}
      />
      <Text
        variant="caption"
        color={errorMessage ? 'danger' : 'secondary'}
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
      >
        {errorMessage ?? t(resend.isSuccess ? 'resent' : 'codeLabel')}
      </Text>
      <Button
        label={t('signIn')}
        isBusy={signIn.isPending}
        onPress={() => submitCode(code)}
        className="mt-2"
      />
      <View className="flex-row flex-wrap justify-between">
        <TextButton label={t('changeEmail')} onPress={onChangeEmail} />
        <TextButton
          label={resendSeconds > 0 ? t('resendCountdown', { seconds: resendSeconds }) : t('resend')}
          disabled={resendSeconds > 0 || resend.isPending}
          onPress={() => resend.mutate()}
        />
      </View>
    </View>
  );
}
