import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  warning: { fill: 'bannerFill', border: 'bannerBorder', text: 'bannerText' },
  error: { fill: 'redTint', border: 'redTint', text: 'red' },
  info: { fill: 'panel', border: 'panel', text: 'text' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes the whole notice one button. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Notice({
  kind = 'warning',
  icon,
  title,
  message,
  onPress,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { fill, border, text } = KINDS[kind];
  return (
    <Card
      onPress={onPress}
      aria-live={onPress ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <View style={styles.row}>
        {!isCompact && <Icon name={icon} color={text} />}
        <View style={styles.texts}>
          <Text variant={isCompact ? 'label' : 'number'} color={text}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={text}>
              {message}
            </Text>
          ) : null}
        </View>
        {onPress && !isCompact && <Icon name="chevron-forward" size={16} color={text} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
