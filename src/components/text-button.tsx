import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  disabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

/** A secondary action, narrow enough to share a line with another. */
export function TextButton({ label, disabled, isBusy, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-2 px-2"
    >
      {isBusy && <ActivityIndicator size="small" color={colors.primary} aria-hidden />}
      <Text variant="label" tabular>
        {label}
      </Text>
    </Touchable>
  );
}
