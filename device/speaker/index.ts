import { type AudioPlayer, type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { enqueueSessionTask } from '@/device/audioSessionQueue';
import type { Pcm } from '@/rules/audio/types';
import { encodeWav } from '@/rules/audio/wav';

import { createClickLoader } from './clickLoader';
import type { Playback, PlaybackEndReason, Speaker } from './types';

let loopFileCount = 0;

/** Replaces the previous loop's file. The name is new because the previous player is released asynchronously. */
function writeLoopFile(loop: Pcm): File {
  const directory = new Directory(Paths.cache, 'audio-loop');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, `${++loopFileCount}.wav`);
  file.write(encodeWav(loop));
  return file;
}

function playLoop(loop: Pcm, onEnd: (reason: PlaybackEndReason) => void): Playback {
  let player: AudioPlayer | null = null;
  let hasStarted = false;
  let isStopped = false;

  // The player is released, not only paused, or expo-audio would resume it on return to the foreground.
  function stop(): void {
    isStopped = true;
    if (!player) return;
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
    player = null;
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (isStopped) return;
    stop();
    onEnd(reason);
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) endPlayback('failed');
    else if (status.playing) hasStarted = true;
    else if (hasStarted && status.timeControlStatus === 'paused') endPlayback('interrupted');
  }

  async function startPlayer(): Promise<void> {
    // Set before every start: the microphone stream leaves the iOS session record-only.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (isStopped) return;
    // Without keepAudioSessionActive, pause() deactivates the session 100 ms later, under its next user.
    player = createAudioPlayer({ uri: writeLoopFile(loop).uri }, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', handleStatus);
    player.loop = true;
    player.play();
  }

  enqueueSessionTask(startPlayer).catch(() => endPlayback('failed'));
  return { getPosition: () => player?.currentTime ?? 0, stop };
}

export const speaker: Speaker = {
  loadClicks: createClickLoader((uri) => new File(uri).bytes()),
  playLoop,
};
