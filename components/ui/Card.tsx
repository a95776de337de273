import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Touchable } from './Touchable';

const CARD_PADDING = 14;

/** Returns the width inside a card that spans the page. */
export function useCardContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.column) - 2 * (SPACING.gutter + CARD_PADDING);
}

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
