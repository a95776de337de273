import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: CARD_PADDING },
});
