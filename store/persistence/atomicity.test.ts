import { range } from 'es-toolkit/math';

import { changeCurrency } from '@/rules/money/changeCurrency';
import { cycleLessonStatus } from '@/rules/schedule/commands';
import { deleteStudent } from '@/rules/students/lifecycle';
import { addStudent } from '@/rules/students/saveStudent';
import {
  buildEvent,
  buildLesson,
  buildPayment,
  buildSnapshot,
  buildStudent,
  buildStudentInput,
} from '@/test/builders';
import { createMemoryStorage, createSeededStorage } from '@/test/fakes/memoryStorage';
import { launchStore } from '@/test/launchStore';

import { MANIFEST_KEY } from './layout';

/** Enough lessons for several pages. */
function buildLessons(studentIds) {
  return range(16).map((index) =>
    buildLesson({ studentId: studentIds[index % 2], progress: 'x'.repeat(9000) }),
  );
}

const snapshot = buildSnapshot({
  students: [buildStudent(), buildStudent({ id: 'ben' })],
  lessons: buildLessons(['mina', 'ben']),
  payments: [buildPayment(), buildPayment({ studentId: 'ben' })],
  events: [buildEvent()],
});
const importedSnapshot = buildSnapshot({
  students: [buildStudent({ name: 'Imported' }), buildStudent({ id: 'zoe' })],
  lessons: buildLessons(['mina', 'zoe']),
  settings: { currency: 'EUR' },
});

/** Runs `operation` with injected write failures, then restarts on what reached storage. */
async function runAndRestart(operation, shouldFailWrite = (_writeIndex) => false) {
  let idCount = 0;
  const storage = await createSeededStorage(snapshot);
  const store = await launchStore(storage, { createId: () => `new-${++idCount}` });
  const oldRecords = store.getRecords();
  storage.shouldFailWrite = shouldFailWrite;
  const isSaved = await operation(store);

  const restartedStorage = createMemoryStorage(storage.entries);
  const restartedStore = await launchStore(restartedStorage);
  return { storage, store, oldRecords, isSaved, restartedStorage, restartedStore };
}

const FAULTS = [
  ['one write fails', (faultIndex) => (writeIndex) => writeIndex === faultIndex],
  ['the app crashes', (faultIndex) => (writeIndex) => writeIndex >= faultIndex],
];

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each([
  ['a chip tap', (store) => store.runCommand(cycleLessonStatus(snapshot.lessons[0]))],
  ['saving a student', (store) => store.runCommand(addStudent(buildStudentInput({ isAlreadyPaid: true })))],
  ['a cascade delete', (store) => store.runCommand(deleteStudent('mina'))],
  ['a currency change', (store) => store.runCommand(changeCurrency('USD'))],
  ['an import', (store) => store.importSnapshot(importedSnapshot)],
])('%s', (_operationName, operation) => {
  describe.each(FAULTS)('when %s, at each write in turn', (_faultName, createFault) => {
    let newRecords;
    let runs;

    beforeEach(async () => {
      const { storage, store } = await runAndRestart(operation);
      newRecords = store.getRecords();
      runs = await Promise.all(
        range(storage.writeCount).map((index) => runAndRestart(operation, createFault(index))),
      );
      expect.hasAssertions();
    });

    test('a restart gives the whole new state if it reported success, else the whole old one', () => {
      for (const { isSaved, oldRecords, restartedStore } of runs) {
        expect(restartedStore.getRecords()).toEqual(isSaved ? newRecords : oldRecords);
      }
    });

    test('losing the manifest as well still gives one whole state', async () => {
      for (const { storage, oldRecords } of runs) {
        const damagedStorage = createMemoryStorage(storage.entries);
        damagedStorage.entries.delete(MANIFEST_KEY);
        expect([oldRecords, newRecords]).toContainEqual((await launchStore(damagedStorage)).getRecords());
      }
    });

    test('memory matches storage', () => {
      for (const { store, restartedStore } of runs)
        expect(store.getRecords()).toEqual(restartedStore.getRecords());
    });

    test('a failure shows an error', () => {
      for (const { store } of runs.filter((run) => !run.isSaved))
        expect(store.getState().toast.kind).toBe('error');
    });

    test('a restart leaves no unreferenced key', () => {
      for (const { restartedStorage } of runs) {
        const { pageKeys } = JSON.parse(restartedStorage.entries.get(MANIFEST_KEY));
        expect(new Set(restartedStorage.entries.keys())).toEqual(
          new Set([MANIFEST_KEY, ...Object.values(pageKeys).flat()]),
        );
      }
    });

    test('a retry is stored once storage works again', async () => {
      for (const { storage, store } of runs.filter((run) => !run.isSaved)) {
        storage.shouldFailWrite = () => false;
        expect(await operation(store)).toBe(true);
        expect((await launchStore(storage)).getRecords()).toEqual(store.getRecords());
      }
    });
  });
});

test.each(range(4))(
  'a first launch that crashes at write %i is followed by a clean one',
  async (faultIndex) => {
    const storage = createMemoryStorage();
    storage.shouldFailWrite = (writeIndex) => writeIndex >= faultIndex;
    await launchStore(storage);
    const store = await launchStore(createMemoryStorage(storage.entries));
    expect(store.getState()).toMatchObject({ status: 'ready', damagedParts: [] });
  },
);
