import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ReferenceTone } from '@/hooks/tuner/useReferenceTone';
import { useSettings } from '@/hooks/useAppStore';
import { formatFrequency } from '@/rules/tuning/descriptions';
import { formatNote, formatSpokenNote, getNoteName, listOctaveNotes } from '@/rules/tuning/names';
import { type Note, NOTE_RANGE, SEMITONES_PER_OCTAVE } from '@/rules/tuning/notes';
import { PRESETS } from '@/rules/tuning/presets';

import { ChoiceGrid, type GridChoice } from './ChoiceGrid';
import { PitchStepper } from './PitchStepper';

export function ToneSheet({ tone, onClose }: { tone: ReferenceTone; onClose: () => void }): ReactNode {
  const settings = useSettings();
  const preset = PRESETS[settings.tunerPreset];

  function createNoteChoice(note: Note): GridChoice<Note> {
    return {
      value: note,
      label: formatNote(note, settings),
      accessibleLabel: formatSpokenNote(note, settings),
      isDisabled: note < NOTE_RANGE.min || note > NOTE_RANGE.max,
    };
  }

  function playNote(note: Note): void {
    tone.setNote(note);
    tone.start();
  }

  function closeSheet(): void {
    tone.stop();
    onClose();
  }

  return (
    <Sheet title="Reference tone" onClose={closeSheet}>
      <PitchStepper
        title={formatNote(tone.note, settings)}
        caption={`Octave ${getNoteName(tone.note, settings).octave} · ${formatFrequency(tone.frequency)}`}
        stepName="Octave"
        step={SEMITONES_PER_OCTAVE}
        range={NOTE_RANGE}
        value={tone.note}
        onChange={tone.setNote}
      />
      <ChoiceGrid
        label="Note"
        columnCount={4}
        choices={listOctaveNotes(tone.note, settings).map(createNoteChoice)}
        value={tone.note}
        onChange={playNote}
      />
      {preset.strings.length > 0 && (
        <ChoiceChips
          label={`${preset.name} strings`}
          choices={preset.strings.map(createNoteChoice)}
          value={tone.note}
          onChange={playNote}
        />
      )}
      <Button
        label={tone.isPlaying ? 'Stop' : 'Play'}
        icon={tone.isPlaying ? 'stop' : 'play'}
        onPress={tone.isPlaying ? tone.stop : tone.start}
      />
      <Text variant="caption" color="secondary" style={styles.hint}>
        Listening pauses while the tone plays.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
