import type { Microphone, MicrophoneFailure, MicrophoneListener } from '@/device/microphone/types';
import type { InputBuffer } from '@/rules/audio/types';

export interface FakeMicrophone extends Microphone {
  /** While set, `start` reports this failure and captures nothing. */
  startFailure: MicrophoneFailure | null;
  permissionRequestCount: number;
  openSettingsCount: number;
  isCapturing(): boolean;
  emitBuffer(buffer: InputBuffer): void;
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
    emitBuffer: (buffer) => listeners.forEach((listener) => listener.onBuffer(buffer)),
    emitFailure: (failure) => listeners.forEach((listener) => listener.onFailure(failure)),
  };
  return microphone;
}
