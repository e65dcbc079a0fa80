import type { ReactElement } from 'react';

import { Text, textStyles, type TextProps } from './text';

const PERIOD_SCALE = 0.4;
const DIGITS_PATTERN = /(\d+\D\d+)/;

interface ClockTextProps extends Pick<TextProps, 'color'> {
  /** A formatted time of day. */
  time: string;
  fontSize?: number;
}

/** A large time of day, with "AM" or "PM" set smaller. */
export function ClockText({
  time,
  color,
  fontSize = textStyles.largeNumeral.fontSize,
}: ClockTextProps): ReactElement {
  const [prefix, digits, suffix] = time.split(DIGITS_PATTERN);
  const lineHeight = fontSize * 1.2;
  const periodStyle = { fontSize: fontSize * PERIOD_SCALE, lineHeight };
  const renderPeriod = (text?: string): ReactElement | null =>
    text ? (
      <Text variant="largeNumeral" color={color} style={periodStyle}>
        {text}
      </Text>
    ) : null;
  return (
    <Text
      variant="largeNumeral"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize, lineHeight }}
    >
      {digits ? (
        <>
          {renderPeriod(prefix)}
          {digits}
          {renderPeriod(suffix)}
        </>
      ) : (
        time
      )}
    </Text>
  );
}
