import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { MAX_NOTE_LENGTH } from '@/rules/records/limits';
import { addMakeup, cycleLessonStatus, deleteMakeup, updateLesson } from '@/rules/schedule/commands';
import { buildLesson, buildSnapshot, buildStudent } from '@/test/builders';
import { createMemoryStorage, createSeededStorage } from '@/test/fakes/memoryStorage';
import backupV1 from '@/test/fixtures/backup-v1.json';
import storageV1 from '@/test/fixtures/storage-v1.json';
import { launchStore } from '@/test/launchStore';

function createStorageWithLessons(lessonCount, fields = {}) {
  const lessons = range(lessonCount).map(() => buildLesson(fields));
  return createSeededStorage(buildSnapshot({ students: [buildStudent()], lessons }));
}

test('layout version 1 opens whole', async () => {
  const { app, version, exportedAt, ...records } = backupV1;
  const store = await launchStore(createMemoryStorage(Object.entries(storageV1)));
  expect(store.getRecords()).toEqual(records);
});

test('9,000 lessons with notes survive storage that cannot read a value over 2 MB', async () => {
  const storage = await createStorageWithLessons(9000, { progress: '음계 연습 '.repeat(40) });
  storage.shouldFailRead = (key) => Buffer.byteLength(storage.entries.get(key) ?? '') > 2_000_000;
  expect((await launchStore(storage)).getRecords().lessons).toHaveLength(9000);
});

test('no value passes 1 MB when notes grow to their limit', async () => {
  const storage = await createStorageWithLessons(20);
  const store = await launchStore(storage);
  // JSON escapes a control character as six bytes.
  const note = '\u0001'.repeat(MAX_NOTE_LENGTH);
  for (const lesson of store.getRecords().lessons) {
    await store.runCommand(updateLesson(lesson, { progress: note, homework: note, special: note }));
  }
  const byteCounts = [...storage.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a chip tap in a large studio writes under 1/50 of the lessons', async () => {
  const storage = await createStorageWithLessons(20_000);
  const store = await launchStore(storage);
  const { lessons } = store.getRecords();
  const setValue = jest.spyOn(storage, 'set');

  await store.runCommand(cycleLessonStatus(lessons[4000]));

  expect(setValue).toHaveBeenCalledTimes(1);
  expect(setValue.mock.lastCall[1].length).toBeLessThan(JSON.stringify(lessons).length / 50);
});

test('any sequence of inserts, updates and deletes is read back', async () => {
  const step = fc.record({
    commandIndex: fc.nat(2),
    lessonIndex: fc.nat(),
    noteLength: fc.nat(MAX_NOTE_LENGTH),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
    const storage = await createStorageWithLessons(6, { progress: 'x'.repeat(9000) });
    const store = await launchStore(storage);
    for (const { commandIndex, lessonIndex, noteLength } of steps) {
      const { lessons } = store.getRecords();
      const lesson = lessons[lessonIndex % lessons.length];
      const note = 'y'.repeat(noteLength);
      const notes = { progress: note, homework: note, special: note };
      const commands = [addMakeup(buildLesson()), updateLesson(lesson, notes), deleteMakeup(lesson)];
      expect(await store.runCommand(commands[lesson ? commandIndex : 0])).toBe(true);
    }
    expect((await launchStore(storage)).getRecords()).toEqual(store.getRecords());
  });
  await fc.assert(property, { numRuns: 30 });
});
