import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW_CLASS_NAME = 'min-h-[54px] flex-row items-center gap-3 px-3.5 py-1.5';

interface RowProps {
  title: string;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
  /** Makes the whole row a button. */
  onPress?(): void;
  /** Replaces the chevron of a button row, or holds a control such as a Toggle. */
  accessory?: ReactNode;
}

export function Row({
  title,
  icon,
  value,
  isDestructive,
  onPress,
  accessory,
}: RowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'primary';
  const chevron = onPress && <Icon name="chevron-right" size={18} color="inactive" />;
  const content = (
    <>
      {icon && (
        <View className="h-8 w-8 items-center justify-center rounded-thumbnail bg-raised">
          <Icon name={icon} size={16} color={color} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="item" color={color} className="shrink">
          {title}
        </Text>
        {value && (
          <Text variant="detail" color="secondary" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
