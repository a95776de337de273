import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { BROWSER_FONT_SCALE } from '@/constants/browserFontScale';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Applies the browser's font size setting under the rules that a phone applies to its own. */
function getBrowserFontStyle(style: TextProps['style'], props: NativeTextProps): TextStyle | undefined {
  if (BROWSER_FONT_SCALE === 1 || props.allowFontScaling === false) return undefined;
  const scale = Math.min(BROWSER_FONT_SCALE, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const textStyle = [styles.text, styles[variant], { color: colors[color] }, style];
  return <NativeText {...props} style={[textStyle, getBrowserFontStyle(textStyle, props)]} />;
}

/** Small secondary text. Renders nothing without content. */
export function Caption(props: TextProps): ReactNode {
  return props.children ? <Text variant="caption" color="secondary" {...props} /> : null;
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, text: { maxWidth: '100%' } });
