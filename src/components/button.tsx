import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const variants = {
  primary: { className: 'bg-active', color: 'inverse' },
  secondary: { className: 'border border-track', color: 'primary' },
  danger: { className: 'border border-danger/40', color: 'danger' },
  plain: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = variants[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-6 py-2 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
