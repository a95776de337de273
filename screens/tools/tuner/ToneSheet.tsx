import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { Field } from '@/components/ui/Field';
import type { Choice } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Caption } from '@/components/ui/Text';
import type { ReferenceTone } from '@/hooks/tuner/useReferenceTone';
import { useSettings } from '@/hooks/useAppStore';
import { formatFrequency } from '@/rules/tuning/descriptions';
import { formatNote, formatSpokenNote, getNoteName, listOctaveNotes } from '@/rules/tuning/names';
import { type Note, NOTE_RANGE, SEMITONES_PER_OCTAVE } from '@/rules/tuning/notes';
import { PRESETS } from '@/rules/tuning/presets';

import { PitchStepper } from './PitchStepper';

const COLUMN_COUNT = 4;

export function ToneSheet({ tone, onClose }: { tone: ReferenceTone; onClose: () => void }): ReactNode {
  const settings = useSettings();
  const { name, strings } = PRESETS[settings.tunerPreset];

  function createNoteChoice(note: Note): Choice<Note> {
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
        title={`Octave ${getNoteName(tone.note, settings).octave}`}
        caption={`${formatNote(tone.note, settings)} · ${formatFrequency(tone.frequency)}`}
        stepName="Octave"
        step={SEMITONES_PER_OCTAVE}
        range={NOTE_RANGE}
        value={tone.note}
        onChange={tone.setNote}
      />
      <ChoiceGrid
        label="Note"
        columnCount={COLUMN_COUNT}
        choices={listOctaveNotes(tone.note, settings).map(createNoteChoice)}
        value={tone.note}
        onChange={playNote}
      />
      {strings.length > 0 && (
        <Field label={`${name} strings`}>
          <ChoiceGrid
            label={`${name} strings`}
            columnCount={strings.length > COLUMN_COUNT ? strings.length / 2 : COLUMN_COUNT}
            choices={strings.map(createNoteChoice)}
            value={tone.note}
            onChange={playNote}
          />
        </Field>
      )}
      <Button
        label={tone.isPlaying ? 'Stop' : 'Play'}
        icon={tone.isPlaying ? 'stop' : 'play'}
        onPress={tone.isPlaying ? tone.stop : tone.start}
      />
      <Caption style={styles.hint}>Listening pauses while the tone plays.</Caption>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
