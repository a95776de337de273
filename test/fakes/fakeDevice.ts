import { buildId, TEST_LOCALE, TEST_TIME } from '../builders';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakeSpeaker } from './fakeSpeaker';
import { createMemoryStorage } from './memoryStorage';

export function createFakeDevice(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    files: {
      shareJsonFile: jest.fn(async (_fileName, text) => ({ byteCount: text.length })),
      pickTextFile: jest.fn(async () => ({ status: 'cancelled' })),
    },
    messaging: {
      openDialer: jest.fn().mockResolvedValue(undefined),
      openSms: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue('shared'),
      copyText: jest.fn().mockResolvedValue(undefined),
    },
    microphone: createFakeMicrophone(),
    speaker: createFakeSpeaker(),
    keepAwake: createFakeKeepAwake(),
    haptics: { playSelection: jest.fn() },
    locale: TEST_LOCALE,
    createId: buildId,
    readClock: () => new Date(TEST_TIME),
    ...overrides,
  };
}
