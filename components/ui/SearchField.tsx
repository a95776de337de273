import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { type FieldProps, INPUT_FONT_SIZE, useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({
  label,
  value,
  onChange,
}: Omit<FieldProps<string>, 'hint' | 'error'>): ReactNode {
  const colors = useColors();
  const boxStyle = useInputBoxStyle(false);
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="secondary" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: 0 },
  input: { fontSize: INPUT_FONT_SIZE, flex: 1, minWidth: 0, minHeight: SIZE.touchTarget },
});
