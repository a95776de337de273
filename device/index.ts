import { randomUUID } from 'expo-crypto';

import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { readLocale } from './locale';
import { messaging } from './messaging';
import { microphone } from './microphone';
import { speaker } from './speaker';
import { storage } from './storage';
import type { Device } from './types';

export const device: Device = {
  storage,
  files,
  messaging,
  microphone,
  speaker,
  keepAwake,
  haptics,
  locale: readLocale(),
  createId: randomUUID,
  readClock: () => new Date(),
};
