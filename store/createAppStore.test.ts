import { cycleLessonStatus } from '@/rules/schedule/commands';
import { addTodo } from '@/rules/todos/todos';
import { buildLesson, buildSlot, buildSnapshot, buildStudent, TEST_LOCALE } from '@/test/builders';
import { createMemoryStorage, createSeededStorage } from '@/test/fakes/memoryStorage';
import { launchStore } from '@/test/launchStore';

const lesson = buildLesson();
const snapshot = buildSnapshot({ students: [buildStudent()], lessons: [lesson] });

test('the currency is taken from the device only once', async () => {
  const storage = createMemoryStorage();
  await launchStore(storage, { locale: { ...TEST_LOCALE, currency: 'EUR' } });
  const store = await launchStore(storage, { locale: { ...TEST_LOCALE, currency: 'JPY' } });
  expect(store.getRecords().settings.currency).toBe('EUR');
});

test('two quick taps on a chip are applied in order', async () => {
  const storage = await createSeededStorage(snapshot);
  const store = await launchStore(storage);
  await Promise.all([
    store.runCommand(cycleLessonStatus(lesson)),
    store.runCommand(cycleLessonStatus(lesson)),
  ]);
  expect((await launchStore(storage)).getRecords().lessons[0].status).toBe('cancelled');
});

test('a failed write does not affect the write queued after it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = await createSeededStorage(snapshot);
  const store = await launchStore(storage);
  storage.shouldFailWrite = (writeIndex) => writeIndex === 0;

  await Promise.all([
    store.runCommand(cycleLessonStatus(lesson)),
    store.runCommand(addTodo({ text: 'Tune' })),
  ]);

  const expected = { lessons: [{ status: 'scheduled' }], todos: [{ text: 'Tune' }] };
  expect((await launchStore(storage)).getRecords()).toMatchObject(expected);
});

test('a launch with nothing to generate writes nothing', async () => {
  const storage = await createSeededStorage(snapshot);
  await launchStore(storage);
  expect(storage.writeCount).toBe(0);
});

test('a clock sync after midnight extends the lesson window', async () => {
  let time = '2027-03-08T23:59';
  const storage = await createSeededStorage(
    buildSnapshot({ students: [buildStudent()], slots: [buildSlot()] }),
  );
  const store = await launchStore(storage, { readClock: () => new Date(time) });
  const lessonCount = store.getRecords().lessons.length;

  time = '2027-03-09T00:01';
  await store.syncClock();

  expect(store.getRecords().lessons).toHaveLength(lessonCount + 1);
});
