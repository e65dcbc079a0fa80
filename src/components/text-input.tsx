import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { colors } from '../theme';
import { textStyles } from './text';

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  /** What a screen reader announces. */
  label: string;
  variant?: keyof typeof textStyles;
}

/** An input in the app's type and colors, with no frame. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactElement {
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize, lineHeight } = textStyles[variant];
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.inactive}
      selectionColor={colors.secondary}
      cursorColor={colors.active}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        { fontFamily, fontSize, color: colors.primary, outlineWidth: 0, outlineStyle: 'solid' },
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}
