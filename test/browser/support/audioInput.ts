import type { JSHandle, LaunchOptions, Page } from '@playwright/test';
import { renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodeWav } from '@/rules/audio/wav';
import { renderToneLoop } from '@/rules/tuning/referenceTone';

import { getLaunchOptions } from './chromium';

/** Launch options under which Chromium's fake capture device plays a WAV of a tone at `frequency`. */
export function createCaptureLaunchOptions(frequency: number): LaunchOptions {
  const path = join(tmpdir(), `ledgerline-tone-${frequency}.wav`);
  // Renamed into position, because another worker's browser may be reading the file.
  writeFileSync(`${path}.${process.pid}`, encodeWav(renderToneLoop(frequency)));
  renameSync(`${path}.${process.pid}`, path);
  return getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${path}`,
  ]);
}

interface CaptureSpy {
  tracks: MediaStreamTrack[];
  /** Lets the deferred `getUserMedia` calls resolve. */
  resume(): void;
}

/** Records the tracks that `getUserMedia` opens. With `isDeferred`, its result is withheld until `resume`. */
export function spyOnCapture(page: Page, { isDeferred = false } = {}): Promise<JSHandle<CaptureSpy>> {
  return page.evaluateHandle((shouldDefer) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const { promise, resolve } = Promise.withResolvers<void>();
    const tracks: MediaStreamTrack[] = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      if (shouldDefer) await promise;
      return stream;
    };
    return { tracks, resume: resolve };
  }, isDeferred);
}

export function readTrackStates(spy: JSHandle<CaptureSpy>): Promise<string[]> {
  return spy.evaluate(({ tracks }) => tracks.map((track) => track.readyState));
}
