import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getBeatIndex } from '@/rules/metronome/clickLoop';

import { useMetronome } from './MetronomeProvider';

/** The index in the bar of the latest click, read from the audio clock on every frame. Null while stopped. */
export function useBeatIndex(): number | null {
  const { isPlaying, bpm, timeSignature, getPosition } = useMetronome();
  const isFocused = useIsFocused();
  const [beatIndex, setBeatIndex] = useState<number | null>(null);

  useEffect(() => {
    if (!isPlaying || !isFocused) return;
    let frameId: number;
    function updateBeatIndex(): void {
      const index = getBeatIndex(getPosition(), { bpm, timeSignature });
      // The lead-in recurs at the loop's seam, where the last beat is still the latest.
      if (index !== null) setBeatIndex(index);
      frameId = requestAnimationFrame(updateBeatIndex);
    }
    frameId = requestAnimationFrame(updateBeatIndex);
    return () => {
      cancelAnimationFrame(frameId);
      setBeatIndex(null);
    };
  }, [isPlaying, isFocused, bpm, timeSignature, getPosition]);

  return beatIndex;
}
