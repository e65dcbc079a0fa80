import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** What a screen reader announces. For voice control, it contains the visible text in order. */
  label: string;
}

/** The base of every control: labelled, and dimmed while pressed or disabled. */
export function Touchable({ label, className = '', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
    />
  );
}
