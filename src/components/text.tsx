import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { colors, type ColorName } from '../theme';

export const textStyles = {
  hero: { fontFamily: 'Syne_700Bold', fontSize: 38, lineHeight: 46 },
  screenTitle: { fontFamily: 'Syne_700Bold', fontSize: 30, lineHeight: 38 },
  sectionTitle: { fontFamily: 'Syne_600SemiBold', fontSize: 26, lineHeight: 33 },
  sheetTitle: { fontFamily: 'Syne_600SemiBold', fontSize: 21, lineHeight: 28 },
  barTitle: { fontFamily: 'Syne_600SemiBold', fontSize: 17, lineHeight: 24 },
  largeNumeral: { fontFamily: 'Outfit_300Light', fontSize: 48, lineHeight: 58 },
  numeral: { fontFamily: 'Outfit_400Regular', fontSize: 28, lineHeight: 36 },
  item: { fontFamily: 'Outfit_500Medium', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Outfit_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Outfit_400Regular', fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: 'Outfit_400Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Outfit_500Medium', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Outfit_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Outfit_500Medium', fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: 'Outfit_500Medium', fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: 'Outfit_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

const LARGE_FONT_SIZE = 36;

/** Text follows the system size up to 200%; large type stops earlier, as it does in the system. */
function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1.3, LARGE_FONT_SIZE / fontSize));
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  /** Gives digits one width, for numbers that change. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const variantStyle = textStyles[variant];
  const liveText = props['aria-live'] && props.children;

  // React Native's Text ignores aria-live, and iOS has no live regions.
  useEffect(() => {
    if (liveText && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(String(liveText));
  }, [liveText]);

  return (
    <NativeText
      accessibilityLiveRegion={liveText ? 'polite' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      {...props}
      style={[
        variantStyle,
        { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
