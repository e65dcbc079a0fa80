import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../theme';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** Undefined leaves the choice to the system. */
  is24Hour?: boolean;
  onChange(value: Date): void;
}

/** The system's picker: wheels inside the screen on iOS, a dialog on Android. */
export type SystemPicker =
  | { kind: 'inline'; Wheels: ComponentType<PickerProps> }
  | { kind: 'dialog'; open(props: PickerProps & { onCancel?(): void }): void };

function Wheels({ mode, label, value, onChange }: PickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      value={value}
      display="spinner"
      themeVariant="dark"
      textColor={colors.primary}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function createSystemPicker(): SystemPicker {
  if (Platform.OS === 'ios') return { kind: 'inline', Wheels };
  return {
    kind: 'dialog',
    open: ({ mode, value, is24Hour, onChange, onCancel }) =>
      DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour,
        onValueChange: (_event, date) => onChange(date),
        onDismiss: onCancel,
        onError: onCancel,
      }),
  };
}
