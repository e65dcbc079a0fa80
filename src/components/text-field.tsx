import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
  hint?: string;
  error?: string;
}

/** A form field: a visible label, the input, and its error or hint below. */
export function TextField({ hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="captionStrong" color="secondary" aria-hidden>
        {props.label}
      </Text>
      <TextInput
        {...props}
        className={`min-h-[52px] rounded-card border bg-raised px-4 py-2 ${error ? 'border-danger' : 'border-track'}`}
      />
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
