import { convertToFloat, OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import type { Pcm } from '@/rules/audio/types';

import { createClickLoader } from './clickLoader';
import type { Playback, PlaybackEndReason, Speaker } from './types';

const FADE_OUT_SECONDS = 0.02;

let sharedContext: AudioContext | undefined;

async function readAsset(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

function playLoop(loop: Pcm, onEnd: (reason: PlaybackEndReason) => void): Playback {
  const context = (sharedContext ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE }));
  const buffer = new AudioBuffer({ length: loop.length, sampleRate: OUTPUT_SAMPLE_RATE });
  buffer.copyToChannel(convertToFloat(loop), 0);
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  const volume = new GainNode(context);
  const startTime = context.currentTime;
  let isStopped = false;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    context.removeEventListener('statechange', handleStateChange);
    const stopTime = context.currentTime + FADE_OUT_SECONDS;
    volume.gain.setValueAtTime(1, context.currentTime).linearRampToValueAtTime(0, stopTime);
    source.stop(stopTime);
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (isStopped) return;
    stop();
    onEnd(reason);
  }

  function handleStateChange(): void {
    if (context.state !== 'running') endPlayback('interrupted');
  }

  function getPosition(): number {
    // Older versions of Safari have no outputLatency.
    const elapsedSeconds = context.currentTime - startTime - (context.outputLatency ?? 0);
    return Math.max(0, elapsedSeconds) % buffer.duration;
  }

  source.connect(volume).connect(context.destination);
  source.addEventListener('ended', () => volume.disconnect());
  source.start(startTime);
  context.addEventListener('statechange', handleStateChange);
  context.resume().catch(() => endPlayback('failed'));
  return { getPosition, stop };
}

export const speaker: Speaker = { loadClicks: createClickLoader(readAsset), playLoop };
