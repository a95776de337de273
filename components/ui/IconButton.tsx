import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ icon, label, color, fill, style, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: SIZE.touchTarget / 2 },
});
