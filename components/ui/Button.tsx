import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accentFill', border: 'accentFill', text: 'onAccentFill' },
  secondary: { fill: 'card', border: 'border', text: 'text' },
  tinted: { fill: 'accentTint', border: 'accentTint', text: 'accent' },
  danger: { fill: 'redTint', border: 'redTint', text: 'red' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { isRunning, runExclusive } = useExclusiveTask();
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isRunning}
      onPress={() => runExclusive(onPress)}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isRunning && styles.busy,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={size === 'large' ? 20 : 16} color={text} />}
      <Text variant={size === 'large' ? 'strong' : 'label'} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, borderWidth: 1, maxWidth: '100%' },
  large: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    minHeight: 52,
  },
  small: { borderRadius: RADIUS.chip, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  busy: { opacity: 0.6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
