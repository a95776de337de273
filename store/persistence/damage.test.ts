import { range } from 'es-toolkit/math';

import { serializeBackup } from '@/rules/backup/format';
import { parseBackup } from '@/rules/backup/parseBackup';
import { addStudent } from '@/rules/students/saveStudent';
import {
  buildPayment,
  buildSlot,
  buildSnapshot,
  buildStudent,
  buildStudentInput,
  buildTodo,
} from '@/test/builders';
import { createSeededStorage } from '@/test/fakes/memoryStorage';
import { launchStore } from '@/test/launchStore';

import { MANIFEST_KEY } from './layout';

let storage;
let originalRecords;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage = await createSeededStorage(
    buildSnapshot({
      students: [buildStudent()],
      slots: [buildSlot()],
      payments: [buildPayment()],
      todos: [buildTodo()],
      settings: { currency: 'KWD' },
    }),
  );
  originalRecords = (await launchStore(storage)).getRecords();
});

function findKey(name) {
  return [...storage.entries.keys()].find((key) => key.includes(name));
}

function truncateValue(name) {
  const truncatedText = storage.entries.get(findKey(name)).slice(0, 60);
  storage.entries.set(findKey(name), truncatedText);
  return truncatedText;
}

async function listQuarantinedTexts() {
  const store = await launchStore(storage);
  return (await store.readQuarantine()).map((entry) => entry.text);
}

describe.each(['students', 'slots', 'lessons', 'payments', 'settings', 'manifest'])(
  'truncated %s',
  (name) => {
    test('is reported', async () => {
      truncateValue(name);
      const store = await launchStore(storage);
      expect(store.getState()).toMatchObject({ status: 'ready', damagedParts: [name], hasQuarantine: true });
    });

    test('is reported again until the notice is dismissed', async () => {
      truncateValue(name);
      await launchStore(storage);
      expect((await launchStore(storage)).getState().damagedParts).toEqual([name]);
    });

    test('is repaired by the first launch', async () => {
      truncateValue(name);
      const firstStore = await launchStore(storage);
      await firstStore.dismissDamageNotice();
      const secondStore = await launchStore(storage);
      expect(secondStore.getState().damagedParts).toEqual([]);
      expect(secondStore.getRecords()).toEqual(firstStore.getRecords());
    });

    test('can still be exported after later saves and an import', async () => {
      const truncatedText = truncateValue(name);
      const store = await launchStore(storage);
      await store.runCommand(addStudent(buildStudentInput()));
      await store.importSnapshot(originalRecords);
      expect(await listQuarantinedTexts()).toContain(truncatedText);
    });

    test('leaves records whose export can be imported', async () => {
      truncateValue(name);
      const store = await launchStore(storage);
      expect(parseBackup(serializeBackup(store.getRecords(), '2027-03-11T09:00:00.000Z')).ok).toBe(true);
    });

    test('opens with the rest even if the repair cannot be written', async () => {
      truncateValue(name);
      storage.shouldFailWrite = () => true;
      expect((await launchStore(storage)).getRecords().todos).toEqual(originalRecords.todos);
    });
  },
);

test.each(['', 'null', '{}', '[null]', '[{"id":"1"}]'])('a payments page of "%s" is damage', async (text) => {
  storage.entries.set(findKey('payments'), text);
  expect((await launchStore(storage)).getState().damagedParts).toEqual(['payments']);
});

test('records without their student are quarantined with the damaged text', async () => {
  const paymentsText = storage.entries.get(findKey('payments'));
  truncateValue('students');
  expect((await launchStore(storage)).getRecords().payments).toEqual([]);
  expect(await listQuarantinedTexts()).toContain(paymentsText);
});

test('the records of students on an intact page are kept', async () => {
  const students = range(8).map((index) =>
    buildStudent({ id: `student-${index}`, memo: 'x'.repeat(10_000) }),
  );
  const payments = students.map((student) => buildPayment({ id: student.id, studentId: student.id }));
  storage = await createSeededStorage(buildSnapshot({ students, payments }));
  truncateValue('students');
  await launchStore(storage);
  expect((await launchStore(storage)).getRecords().payments).toEqual(payments.slice(4));
});

test('damaged settings keep the currency and hide amounts', async () => {
  truncateValue('settings');
  expect((await launchStore(storage)).getRecords().settings).toMatchObject({
    currency: 'KWD',
    hideAmounts: true,
  });
});

test.each([
  ['damaged', () => truncateValue('manifest')],
  ['missing', () => storage.entries.delete(MANIFEST_KEY)],
])('a %s manifest loses no record', async (_description, breakManifest) => {
  breakManifest();
  expect((await launchStore(storage)).getRecords()).toEqual(originalRecords);
});

test('a record with an unknown studentId is damage', async () => {
  storage.entries.set(findKey('payments'), JSON.stringify([buildPayment({ studentId: 'unknown' })]));
  expect((await launchStore(storage)).getState().damagedParts).toEqual(['payments']);
});

test('rebuilding the manifest does not load quarantined pages', async () => {
  truncateValue('students');
  await (await launchStore(storage)).importSnapshot({ ...originalRecords, payments: [] });
  truncateValue('manifest');
  expect((await launchStore(storage)).getRecords().payments).toEqual([]);
});

test('a newer layout is refused, untouched', async () => {
  storage.entries.set(MANIFEST_KEY, '{"version":2}');
  const originalEntries = new Map(storage.entries);
  const store = await launchStore(storage);
  await store.runCommand(addStudent(buildStudentInput()));
  expect(store.getState().status).toBe('newerVersion');
  expect(storage.entries).toEqual(originalEntries);
});

describe('a page that cannot be read', () => {
  let unreadableKey;
  let store;

  beforeEach(async () => {
    unreadableKey = findKey('lessons');
    storage.shouldFailRead = (key) => key === unreadableKey;
    store = await launchStore(storage);
  });

  test('stops the launch', () => {
    expect(store.getState().status).toBe('unreadablePage');
  });

  test('is loaded by a retry once it is readable', async () => {
    storage.shouldFailRead = () => false;
    await store.loadRecords();
    expect(store.getRecords()).toEqual(originalRecords);
  });

  test('is not overwritten when the teacher continues without it', async () => {
    const originalText = storage.entries.get(unreadableKey);
    await store.loadRecords({ skipUnreadablePages: true });
    expect(await store.runCommand(addStudent(buildStudentInput()))).toBe(true);
    expect(storage.entries.get(unreadableKey)).toBe(originalText);
  });
});
