import { useRef } from 'react';

import { appendTap, computeTapTempo } from '@/rules/metronome/tempo';

/** Returns a tap handler that calls `onTempo` from the second tap on. */
export function useTapTempo(onTempo: (bpm: number) => void): () => void {
  const tapTimesRef = useRef<number[]>([]);

  return () => {
    tapTimesRef.current = appendTap(tapTimesRef.current, performance.now());
    const bpm = computeTapTempo(tapTimesRef.current);
    if (bpm !== null) onTempo(bpm);
  };
}
