import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { useMetronome } from '@/hooks/metronome/MetronomeProvider';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Tuning } from '@/rules/tuning/reading';
import { appendFrame, computeTrace, createHistory, type Trace } from '@/rules/tuning/trace';

import { type Calibration, useCalibration } from './useCalibration';
import { type IntonationSummary, useIntonationSummary } from './useIntonationSummary';
import { type PitchInput, usePitchInput } from './usePitchInput';
import { type ReferenceTone, useReferenceTone } from './useReferenceTone';

interface Tuner {
  input: PitchInput;
  trace: Trace;
  tone: ReferenceTone;
  calibration: Calibration;
  summary: IntonationSummary;
}

/** Runs the tuner while its screen is visible, and routes each pitch frame to the features that use it. */
export function useTuner(tuning: Tuning): Tuner {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [history, setHistory] = useState(createHistory);
  const tone = useReferenceTone();
  const calibration = useCalibration();
  const summary = useIntonationSummary();

  useFocusEffect(useMetronome().stop);
  useWakeLock(isVisible);

  const input = usePitchInput({
    isEnabled: isVisible && !tone.isPlaying,
    onFrame: (frame) => {
      setHistory((current) => appendFrame(current, frame));
      calibration.addFrame(frame);
      // The piano's A, which rings on after it is measured, is not one of the pupil's notes.
      const isCalibrating = calibration.isListening || calibration.measurement !== null;
      summary.addFrame(isCalibrating ? null : frame);
    },
    onStop: () => {
      setHistory((current) => createHistory(current.lastFrequency));
      summary.addFrame(null);
    },
  });

  return { input, trace: computeTrace(history, tuning), tone, calibration, summary };
}
