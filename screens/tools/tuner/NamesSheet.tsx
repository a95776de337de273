import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { toChoices } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useActions, useSettings } from '@/hooks/useAppStore';
import type { AccidentalStyle, NoteNaming, Transposition } from '@/rules/records/types';
import { TRANSPOSITION_NAMES } from '@/rules/tuning/names';

const TRANSPOSITION_CHOICES = toChoices(TRANSPOSITION_NAMES);
const ACCIDENTAL_CHOICES = toChoices<AccidentalStyle>({ sharps: 'Sharps', flats: 'Flats' });
const NAMING_CHOICES = toChoices<NoteNaming>({ letters: 'C D E', solfege: 'Do Re Mi' });

const TRANSPOSITION_HINTS: Record<Transposition, string> = {
  C: 'As it sounds: piano, flute, strings, voice.',
  Bb: 'Clarinet, trumpet, soprano saxophone.',
  Eb: 'Alto saxophone, tenor horn.',
  F: 'French horn, cor anglais.',
};

export function NamesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const { updateSettings } = useActions();
  const isChromatic = settings.tunerPreset === 'chromatic';

  return (
    <Sheet title="Note names" onClose={onClose}>
      <ChoiceChips
        label="Written for an instrument in"
        hint={isChromatic ? TRANSPOSITION_HINTS[settings.transposition] : 'Applies to Chromatic only.'}
        choices={TRANSPOSITION_CHOICES}
        value={settings.transposition}
        onChange={(transposition) => updateSettings({ transposition })}
      />
      <ChoiceChips
        label="Accidentals"
        choices={ACCIDENTAL_CHOICES}
        value={settings.accidentalStyle}
        onChange={(accidentalStyle) => updateSettings({ accidentalStyle })}
      />
      <ChoiceChips
        label="Names"
        choices={NAMING_CHOICES}
        value={settings.noteNaming}
        onChange={(noteNaming) => updateSettings({ noteNaming })}
      />
    </Sheet>
  );
}
