import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, extractCode } from '../../core/sign-in';
import { Text } from '../text';
import { TextInput } from '../text-input';

/** Keeps the input's own text small enough to stay hidden behind the first box. */
const inputStyle = { fontSize: 1, paddingLeft: 12 };

interface CodeFieldProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One box per digit, over a single input that takes typing, paste and autofill. */
export function CodeField({ label, code, hasError, onChange }: CodeFieldProps): ReactElement {
  function getBorderClassName(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length ? 'border-active' : 'border-track';
  }

  return (
    <View>
      <TextInput
        label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        style={[StyleSheet.absoluteFill, inputStyle]}
      />
      <View aria-hidden pointerEvents="none" className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-thumbnail border bg-raised ${getBorderClassName(index)}`}
          >
            <Text variant="numeral" tabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
