import { useState } from 'react';

import { useSettings } from '@/hooks/useAppStore';
import type { PitchFrame } from '@/rules/tuning/frames';
import { EMPTY_NOTE_LOG, logFrame, logSilence } from '@/rules/tuning/heldNotes';
import { summarizeIntonation, type SummaryRow } from '@/rules/tuning/summary';

export interface IntonationSummary {
  status: 'idle' | 'running' | 'paused';
  /** Includes the note that is still sounding. */
  rows: SummaryRow[];
  start(): void;
  pause(): void;
  clear(): void;
  addFrame(frame: PitchFrame): void;
}

export function useIntonationSummary(): IntonationSummary {
  const { a4Hz } = useSettings();
  const [status, setStatus] = useState<IntonationSummary['status']>('idle');
  const [log, setLog] = useState(EMPTY_NOTE_LOG);

  return {
    status,
    rows: summarizeIntonation(logSilence(log).heldFrequencies, a4Hz),
    start: () => setStatus('running'),
    pause: () => {
      setStatus('paused');
      setLog(logSilence);
    },
    clear: () => {
      setStatus('idle');
      setLog(EMPTY_NOTE_LOG);
    },
    addFrame: (frame) => {
      if (status === 'running') setLog((currentLog) => logFrame(currentLog, frame));
    },
  };
}
