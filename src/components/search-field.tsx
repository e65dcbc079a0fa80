import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-raised pl-4">
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        {...props}
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1"
      />
      {props.value !== '' && (
        <IconButton
          icon="x"
          variant="subtle"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
