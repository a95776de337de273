import type { Microphone, MicrophoneFailure, MicrophoneListener } from '@/device/microphone/types';
import { convertToFloat, OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import { renderToneLoop } from '@/rules/tuning/referenceTone';

export interface FakeMicrophone extends Microphone {
  /** While set, `start` reports this failure and captures nothing. */
  startFailure: MicrophoneFailure | null;
  permissionRequestCount: number;
  openSettingsCount: number;
  isCapturing(): boolean;
  /** Delivers a tone, or silence if `frequency` is null, as one buffer. */
  emitTone(frequency: number | null, seconds: number): void;
  emitFailure(failure: MicrophoneFailure): void;
}

export function createFakeMicrophone(): FakeMicrophone {
  const listeners = new Set<MicrophoneListener>();
  const microphone: FakeMicrophone = {
    startFailure: null,
    permissionRequestCount: 0,
    openSettingsCount: 0,
    async requestPermission() {
      microphone.permissionRequestCount++;
    },
    start(listener) {
      if (microphone.startFailure) listener.onFailure(microphone.startFailure);
      else listeners.add(listener);
      return { stop: () => void listeners.delete(listener) };
    },
    async openSettings() {
      microphone.openSettingsCount++;
    },
    isCapturing: () => listeners.size > 0,
    emitTone(frequency, seconds) {
      const length = Math.round(seconds * OUTPUT_SAMPLE_RATE);
      const samples =
        frequency === null
          ? new Float32Array(length)
          : convertToFloat(renderToneLoop(frequency).subarray(0, length));
      listeners.forEach((listener) => listener.onBuffer({ samples, sampleRate: OUTPUT_SAMPLE_RATE }));
    },
    emitFailure: (failure) => listeners.forEach((listener) => listener.onFailure(failure)),
  };
  return microphone;
}
