import { useRef, useState } from 'react';

import { useActions } from '@/hooks/useAppStore';
import { type A4Measurement, CALIBRATION_FRAME_COUNT, measureA4 } from '@/rules/tuning/calibration';
import type { PitchFrame } from '@/rules/tuning/frames';

export interface Calibration {
  isListening: boolean;
  /** The last steady note since `start`. */
  measurement: A4Measurement | null;
  start(): void;
  reset(): void;
  addFrame(frame: PitchFrame): void;
}

/** After `start`, sets A4 from the first steady A. */
export function useCalibration(): Calibration {
  const { updateSettings } = useActions();
  const [isListening, setIsListening] = useState(false);
  const [measurement, setMeasurement] = useState<A4Measurement | null>(null);
  const framesRef = useRef<PitchFrame[]>([]);

  function reset(): void {
    framesRef.current = [];
    setMeasurement(null);
    setIsListening(false);
  }

  function start(): void {
    reset();
    setIsListening(true);
  }

  function addFrame(frame: PitchFrame): void {
    if (!isListening) return;
    framesRef.current = [...framesRef.current, frame].slice(-CALIBRATION_FRAME_COUNT);
    const result = measureA4(framesRef.current);
    if (result === null) return;
    framesRef.current = [];
    setMeasurement(result);
    if (result.a4Hz === null) return;
    setIsListening(false);
    void updateSettings({ a4Hz: result.a4Hz });
  }

  return { isListening, measurement, start, reset, addFrame };
}
