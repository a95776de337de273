import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { BPM_RANGE } from '@/rules/records/limits';

import { Slider } from './Slider';

interface TempoControlProps {
  bpm: number;
  onChange: (bpm: number) => void;
}

/** A drag is only displayed until it ends, because each change renders a new loop and saves the settings. */
export function TempoControl({ bpm, onChange }: TempoControlProps): ReactNode {
  const [draggedBpm, setDraggedBpm] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  const displayedBpm = draggedBpm ?? bpm;

  function startDrag(): void {
    isDraggingRef.current = true;
  }

  function changeValue(value: number): void {
    if (isDraggingRef.current) setDraggedBpm(value);
    else onChange(value);
  }

  function endDrag(value: number): void {
    isDraggingRef.current = false;
    setDraggedBpm(null);
    onChange(value);
  }

  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Slower"
          fill="panel"
          style={styles.step}
          onPress={() => onChange(bpm - 1)}
        />
        <View accessible style={styles.tempo}>
          <Text variant="figure" maxFontSizeMultiplier={1} style={styles.figure}>
            {displayedBpm}
          </Text>
          <Text variant="section" color="secondary">
            BPM
          </Text>
        </View>
        <IconButton
          icon="add"
          label="Faster"
          fill="panel"
          style={styles.step}
          onPress={() => onChange(bpm + 1)}
        />
      </View>
      <Slider
        label="Tempo"
        minimumValue={BPM_RANGE.min}
        maximumValue={BPM_RANGE.max}
        value={displayedBpm}
        onSlidingStart={startDrag}
        onValueChange={changeValue}
        onSlidingComplete={endDrag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  step: { width: 56, height: 56, borderRadius: 28 },
  tempo: { flex: 1, alignItems: 'center' },
  figure: { fontSize: 76, lineHeight: 84 },
});
