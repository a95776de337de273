import { createSeededStorage } from '@/test/fakes/memoryStorage';

import { registerApp } from './registerApp';
import { createSampleStudio } from './sampleStudio';
import { createToneMicrophone } from './toneMicrophone';

registerApp(
  createSeededStorage(createSampleStudio(new Date())).then((storage) => ({
    storage,
    microphone: createToneMicrophone(),
  })),
);
