import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import type { SliderProps } from './sliderProps';

export function Slider({ label, ...props }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      {...props}
      aria-label={label}
      accessibilityValue={{ text: String(props.value) }}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: SIZE.touchTarget } });
