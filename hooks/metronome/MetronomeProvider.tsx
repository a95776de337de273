import { createContext, type PropsWithChildren, type ReactNode, use, useCallback, useState } from 'react';

import { type LoopPlayer, useLoopPlayer } from '@/hooks/audio/useLoopPlayer';
import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { useActions, useSettings } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useDevice';
import { renderClickLoop, type Rhythm, type TimeSignature } from '@/rules/metronome/clickLoop';
import { clampBpm } from '@/rules/metronome/tempo';

interface Metronome extends LoopPlayer, Rhythm {
  setBpm(bpm: number): void;
  setTimeSignature(timeSignature: TimeSignature): void;
}

const MetronomeContext = createContext<Metronome | null>(null);

/** Mounted above the navigators, so that the metronome keeps playing on other screens. */
export function MetronomeProvider({ children }: PropsWithChildren): ReactNode {
  const { speaker } = useDevice();
  const { updateSettings } = useActions();
  const { lastBpm: bpm } = useSettings();
  const [timeSignature, setTimeSignature] = useState<TimeSignature>('4/4');

  const renderLoop = useCallback(
    async () => renderClickLoop(await speaker.loadClicks(), { bpm, timeSignature }),
    [speaker, bpm, timeSignature],
  );
  const player = useLoopPlayer(renderLoop);
  useWakeLock(player.isPlaying);

  function setBpm(nextBpm: number): void {
    void updateSettings({ lastBpm: clampBpm(nextBpm) });
  }

  return (
    <MetronomeContext value={{ ...player, bpm, timeSignature, setBpm, setTimeSignature }}>
      {children}
    </MetronomeContext>
  );
}

export function useMetronome(): Metronome {
  const metronome = use(MetronomeContext);
  if (!metronome) throw new Error('useMetronome must be called inside MetronomeProvider');
  return metronome;
}
