import type { PlaybackEndReason, Speaker } from '@/device/speaker/types';
import type { Clicks, Pcm } from '@/rules/audio/types';

/** One sample each, so that the non-zero samples of a rendered loop are its clicks. */
export const FAKE_CLICKS: Clicks = { accent: Int16Array.of(2), beat: Int16Array.of(1) };

export interface FakePlayback {
  loop: Pcm;
  /** The value that `getPosition` returns. */
  position: number;
  emitEnd(reason: PlaybackEndReason): void;
}

export interface FakeSpeaker extends Speaker {
  /** The loops that are playing now. */
  getPlaybacks(): FakePlayback[];
}

export function createFakeSpeaker(): FakeSpeaker {
  const playbacks = new Set<FakePlayback>();
  return {
    loadClicks: async () => FAKE_CLICKS,
    playLoop(loop, onEnd) {
      const playback: FakePlayback = {
        loop,
        position: 0,
        emitEnd(reason) {
          if (playbacks.delete(playback)) onEnd(reason);
        },
      };
      playbacks.add(playback);
      return { getPosition: () => playback.position, stop: () => void playbacks.delete(playback) };
    },
    getPlaybacks: () => [...playbacks],
  };
}
