import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** Read-only text under a label. Renders nothing if `text` is empty. */
export function LabelledText({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <View style={styles.container}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 2 } });
