import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Playback, PlaybackEndReason } from '@/device/speaker/types';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useDevice';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Pcm } from '@/rules/audio/types';

export interface LoopPlayer {
  isPlaying: boolean;
  start(): void;
  stop(): void;
  /** Seconds into the loop on the audio clock. */
  getPosition(): number;
}

/**
 * Plays the loop that `renderLoop` returns, until it is stopped, interrupted or the app is left.
 * A new `renderLoop` restarts the playback, so the caller must memoize it.
 */
export function useLoopPlayer(renderLoop: () => Pcm | Promise<Pcm>): LoopPlayer {
  const { speaker } = useDevice();
  const { showToast } = useActions();
  const isAppActive = useIsAppActive();
  const [isPlaying, setIsPlaying] = useState(false);
  const playbackRef = useRef<Playback | null>(null);

  if (isPlaying && !isAppActive) setIsPlaying(false);

  const handleEnd = useEffectEvent((reason: PlaybackEndReason) => {
    setIsPlaying(false);
    if (reason === 'failed') showToast('The sound could not be played. Try again.', 'error');
  });

  useEffect(() => {
    if (!isPlaying) return;
    let isCancelled = false;
    async function startPlayback(): Promise<void> {
      const loop = await renderLoop();
      if (!isCancelled) playbackRef.current = speaker.playLoop(loop, (reason) => handleEnd(reason));
    }
    startPlayback().catch(() => handleEnd('failed'));
    return () => {
      isCancelled = true;
      playbackRef.current?.stop();
      playbackRef.current = null;
    };
  }, [isPlaying, renderLoop, speaker]);

  // Memoized by hand because callers use them as effect dependencies.
  const stop = useCallback(() => setIsPlaying(false), []);
  const getPosition = useCallback(() => playbackRef.current?.getPosition() ?? 0, []);

  return { isPlaying, start: () => setIsPlaying(true), stop, getPosition };
}
