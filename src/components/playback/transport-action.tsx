import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

/** Extends the touch target over the caption. */
const CAPTION_HIT_SLOP = { bottom: 26, left: 12, right: 12 };

interface TransportActionProps {
  icon: IconName;
  label: string;
  /** Shown under the icon in place of `label`, and hidden from screen readers. */
  caption?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

/** A captioned round button beside the play button. */
export function TransportAction({ icon, caption, ...props }: TransportActionProps): ReactElement {
  return (
    <View className="w-[88px] items-center gap-2 pt-3">
      <Touchable
        {...props}
        hitSlop={CAPTION_HIT_SLOP}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-active/10"
      >
        <Icon name={icon} />
      </Touchable>
      <View aria-hidden pointerEvents="none">
        <Text
          variant="captionStrong"
          color={props.disabled ? 'inactive' : 'primary'}
          tabular
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {caption ?? props.label}
        </Text>
      </View>
    </View>
  );
}
