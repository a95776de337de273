import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/theme';
import { useMetronome } from '@/hooks/metronome/MetronomeProvider';
import { useTapTempo } from '@/hooks/metronome/useTapTempo';
import { BEATS_PER_BAR, TIME_SIGNATURES } from '@/rules/metronome/clickLoop';

import { BeatDots } from './BeatDots';
import { TempoControl } from './TempoControl';

const TIME_SIGNATURE_CHOICES = TIME_SIGNATURES.map((value) => ({ value, label: value }));

export function MetronomeScreen(): ReactNode {
  const { isPlaying, bpm, timeSignature, start, stop, setBpm, setTimeSignature } = useMetronome();
  const registerTap = useTapTempo(setBpm);

  return (
    <Screen title="Metronome">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.display}>
          <BeatDots beatCount={BEATS_PER_BAR[timeSignature]} />
          <TempoControl bpm={bpm} onChange={setBpm} />
        </View>
        <ChoiceChips
          label="Time signature"
          choices={TIME_SIGNATURE_CHOICES}
          value={timeSignature}
          onChange={setTimeSignature}
        />
        <Button label="Tap tempo" icon="hand-left-outline" variant="secondary" onPress={registerTap} />
        <Button
          label={isPlaying ? 'Stop' : 'Start'}
          icon={isPlaying ? 'stop' : 'play'}
          onPress={isPlaying ? stop : start}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  display: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm },
});
