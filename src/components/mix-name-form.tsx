import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createUniqueMixName,
  getMixNameLength,
  MAX_MIX_NAME_LENGTH,
  normalizeMixName,
  validateMixName,
} from '../core/mix-name';
import { Button } from './button';
import { TextField } from './text-field';

interface MixNameFormProps {
  initialName: string;
  /** The names of the other saved mixes. */
  takenNames: string[];
  onSubmit(name: string): Promise<void>;
  onCancel(): void;
}

export function MixNameForm({
  initialName,
  takenNames,
  onSubmit,
  onCancel,
}: MixNameFormProps): ReactElement {
  const { t } = useTranslation(['savedMixes', 'common']);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: initialName },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: (text) => validateMixName(text) === null },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  const error = validateMixName(field.value);
  const lengths = { length: getMixNameLength(field.value), maxLength: MAX_MIX_NAME_LENGTH };
  const uniqueName = error ? null : createUniqueMixName(field.value, takenNames);
  const isTaken = uniqueName !== null && uniqueName !== normalizeMixName(field.value);
  // An empty field is no mistake until the form is submitted.
  const isErrorShown = fieldState.invalid && (error !== 'name_empty' || formState.isSubmitted);

  return (
    <View className="gap-4">
      <TextField
        label={t('nameLabel')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        enterKeyHint="done"
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
        error={error && isErrorShown ? t(`errors.${error}`, lengths) : undefined}
        hint={isTaken ? t('duplicateHint', { name: uniqueName }) : t('lengthHint', lengths)}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
          className="grow"
        />
        <Button
          label={t('common:save')}
          isBusy={formState.isSubmitting}
          onPress={() => submitForm()}
          className="grow"
        />
      </View>
    </View>
  );
}
