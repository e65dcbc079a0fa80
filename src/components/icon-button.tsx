import type { ReactElement } from 'react';

import type { ColorName } from '../theme';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const variants = {
  raised: { className: 'bg-raised', color: 'primary' },
  overArtwork: { className: 'bg-background/40', color: 'active' },
  primary: { className: 'bg-active', color: 'inverse' },
  plain: { className: '', color: 'primary' },
  subtle: { className: '', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  variant?: keyof typeof variants;
}

export function IconButton({
  icon,
  variant = 'raised',
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  const { className: variantClassName, color } = variants[variant];
  return (
    <Touchable
      {...props}
      className={`h-11 w-11 items-center justify-center rounded-full ${variantClassName} ${className}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
