import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useSettings } from '@/hooks/useAppStore';
import { PRESETS } from '@/rules/tuning/presets';

export type TunerSheet = 'instrument' | 'concertPitch' | 'tone' | 'names';

const BUTTON_PROPS = { variant: 'secondary', size: 'small' } as const;

export function TunerToolbar({ onOpen }: { onOpen: (sheet: TunerSheet) => void }): ReactNode {
  const { tunerPreset, a4Hz } = useSettings();
  const presetName = PRESETS[tunerPreset].name;
  return (
    <ButtonRow>
      <Button
        {...BUTTON_PROPS}
        label={presetName}
        aria-label={`Instrument: ${presetName}`}
        onPress={() => onOpen('instrument')}
      />
      <Button
        {...BUTTON_PROPS}
        label={`A4 = ${a4Hz}`}
        aria-label={`Concert pitch: A4 = ${a4Hz} Hz`}
        onPress={() => onOpen('concertPitch')}
      />
      <Button
        {...BUTTON_PROPS}
        label="Tone"
        aria-label="Reference tone"
        icon="volume-medium-outline"
        onPress={() => onOpen('tone')}
      />
    </ButtonRow>
  );
}
