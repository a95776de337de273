import type { Files } from './files/types';
import type { Haptics } from './haptics/types';
import type { KeepAwake } from './keepAwake/types';
import type { DeviceLocale } from './locale/types';
import type { Messaging } from './messaging/types';
import type { Microphone } from './microphone/types';
import type { Speaker } from './speaker/types';
import type { KeyValueStorage } from './storage/types';

/** Everything that the app needs from the platform. The entry point injects it. */
export interface Device {
  storage: KeyValueStorage;
  files: Files;
  messaging: Messaging;
  microphone: Microphone;
  speaker: Speaker;
  keepAwake: KeepAwake;
  haptics: Haptics;
  locale: DeviceLocale;
  createId: () => string;
  readClock: () => Date;
}
