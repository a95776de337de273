import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useTuner } from '@/hooks/tuner/useTuner';
import { useTuning } from '@/hooks/tuner/useTuning';
import { useSettings } from '@/hooks/useAppStore';
import { PRESETS } from '@/rules/tuning/presets';

import { ConcertPitchSheet } from './ConcertPitchSheet';
import { InstrumentSheet } from './InstrumentSheet';
import { MicrophoneMessage } from './MicrophoneMessage';
import { NamesSheet } from './NamesSheet';
import { PitchTrace } from './PitchTrace';
import { ReadingCard } from './ReadingCard';
import { StringRow } from './StringRow';
import { SummaryCard } from './SummaryCard';
import { SummaryFooter } from './SummaryFooter';
import { ToneSheet } from './ToneSheet';
import { type TunerSheet, TunerToolbar } from './TunerToolbar';

interface TunerScreenProps {
  /** Enables the intonation summary. Resolves to true once `summary` is saved in the lesson's progress note. */
  onAddSummary?: (summary: string) => Promise<boolean>;
}

export function TunerScreen({ onAddSummary }: TunerScreenProps): ReactNode {
  const { strings } = PRESETS[useSettings().tunerPreset];
  const { tuning, lockedNote, lockString } = useTuning();
  const { input, trace, tone, calibration, summary } = useTuner(tuning);
  const [sheet, setSheet] = useState<TunerSheet | null>(null);
  const detectedNote = trace.lastReading && !trace.isStale ? trace.lastReading.target.note : null;
  const hasMicrophone = input.failure === null;
  const closeSheet = (): void => setSheet(null);

  function openSheet(name: TunerSheet): void {
    if (name === 'tone' && lockedNote !== null) tone.setNote(lockedNote);
    setSheet(name);
  }

  return (
    <Screen
      title="Tuner"
      headerActions={
        <IconButton icon="options-outline" label="Note names" onPress={() => openSheet('names')} />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TunerToolbar onOpen={openSheet} />
        {input.failure ? (
          <MicrophoneMessage failure={input.failure} onRetry={input.retry} />
        ) : (
          <ReadingCard reading={trace.lastReading} isStale={trace.isStale} />
        )}
        {hasMicrophone && strings.length > 0 && (
          <StringRow
            notes={strings}
            detectedNote={detectedNote}
            lockedNote={lockedNote}
            onLock={lockString}
          />
        )}
        {summary.status !== 'idle' && <SummaryCard summary={summary} />}
        {hasMicrophone && <PitchTrace segments={trace.segments} />}
      </ScreenScrollView>
      {onAddSummary && (hasMicrophone || summary.rows.length > 0) && (
        <SummaryFooter summary={summary} onAdd={onAddSummary} />
      )}
      {sheet === 'instrument' && <InstrumentSheet onClose={closeSheet} />}
      {sheet === 'names' && <NamesSheet onClose={closeSheet} />}
      {sheet === 'tone' && <ToneSheet tone={tone} onClose={closeSheet} />}
      {sheet === 'concertPitch' && (
        <ConcertPitchSheet calibration={calibration} hasMicrophone={hasMicrophone} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
