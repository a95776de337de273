import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[styles.text, styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, text: { maxWidth: '100%' } });
