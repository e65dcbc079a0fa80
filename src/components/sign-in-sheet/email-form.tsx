import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPlausibleEmail } from '../../core/sign-in';
import { useStores } from '../../hooks/use-application';
import { Button } from '../button';
import { TextField } from '../text-field';
import { describeAccountError } from './account-error';

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('account');
  const { account } = useStores();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (text) => isPlausibleEmail(text) || t('errors.invalid_request') },
  });
  const submitForm = handleSubmit(({ email }) =>
    account
      .requestCode(email.trim())
      .catch((error) => setError('email', { message: describeAccountError(error) })),
  );

  return (
    <View className="gap-4">
      <TextField
        label={t('emailLabel')}
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
        error={fieldState.error?.message}
      />
      <Button label={t('sendCode')} isBusy={formState.isSubmitting} onPress={() => submitForm()} />
    </View>
  );
}
