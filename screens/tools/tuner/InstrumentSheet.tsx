import type { ReactNode } from 'react';

import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import type { Choice } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useSettings } from '@/hooks/useAppStore';
import { TUNER_PRESETS, type TunerPreset } from '@/rules/records/types';
import { getNoteName, type NamingSettings } from '@/rules/tuning/names';
import { PRESETS } from '@/rules/tuning/presets';

function createPresetChoice(tunerPreset: TunerPreset, settings: NamingSettings): Choice<TunerPreset> {
  const { name, strings } = PRESETS[tunerPreset];
  const steps = strings.map((note) => getNoteName(note, { ...settings, tunerPreset }).step);
  return { value: tunerPreset, label: name, caption: steps.join(' ') || 'Any note' };
}

export function InstrumentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const { updateSettings } = useActions();

  function selectPreset(preset: TunerPreset): void {
    void updateSettings({ tunerPreset: preset });
    onClose();
  }

  return (
    <Sheet title="Instrument" onClose={onClose}>
      <ChoiceGrid
        label="Instrument"
        columnCount={2}
        choices={TUNER_PRESETS.map((preset) => createPresetChoice(preset, settings))}
        value={settings.tunerPreset}
        onChange={selectPreset}
      />
      <SwitchRow
        label="Pure fifths"
        hint="Tunes violin, viola and cello outwards from the A, as by ear."
        value={settings.pureFifths}
        onChange={(value) => updateSettings({ pureFifths: value })}
      />
    </Sheet>
  );
}
