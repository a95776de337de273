import * as fc from 'fast-check';

import { COLLECTION_NAMES } from '@/rules/records/types';
import { snapshotArbitrary } from '@/test/arbitraries';
import backupV1 from '@/test/fixtures/backup-v1.json';

import { serializeBackup } from './format';
import { parseBackup } from './parseBackup';

const EXPORTED_AT = '2027-03-11T09:00:00.000Z';

function parseModifiedBackup(modifyDocument) {
  const document = JSON.parse(JSON.stringify(backupV1));
  modifyDocument(document);
  return parseBackup(JSON.stringify(document));
}

test('a version 1 file imports whole', () => {
  const { app, version, exportedAt, ...records } = backupV1;
  expect(parseBackup(JSON.stringify(backupV1))).toEqual({ ok: true, value: records });
});

test('export then import gives the same records', () => {
  fc.assert(
    fc.property(snapshotArbitrary, (snapshot) => {
      const expected = { ...snapshot, settings: { ...snapshot.settings, lastExportedAt: EXPORTED_AT } };
      expect(parseBackup(serializeBackup(snapshot, EXPORTED_AT))).toEqual({ ok: true, value: expected });
    }),
  );
});

test('any one broken field is refused, naming its record and field', () => {
  const collectionName = fc.constantFrom(...COLLECTION_NAMES);
  fc.assert(
    fc.property(
      snapshotArbitrary,
      collectionName,
      fc.nat(),
      fc.nat(),
      (snapshot, name, recordSeed, fieldSeed) => {
        const document = JSON.parse(serializeBackup(snapshot, EXPORTED_AT));
        const recordIndex = recordSeed % document[name].length;
        const fields = Object.keys(document[name][recordIndex]);
        const field = fields[fieldSeed % fields.length];
        document[name][recordIndex][field] = -1.5;

        expect(parseBackup(JSON.stringify(document)).message).toContain(
          ` ${recordIndex + 1} has a wrong “${field}”`,
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('a file re-saved with a byte-order mark and CRLF imports', () => {
  const text = `\uFEFF${JSON.stringify(backupV1, null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseBackup(text)).toEqual(parseBackup(JSON.stringify(backupV1)));
});

test('a timestamp with a space and a colon-less offset is normalized', () => {
  const { value } = parseModifiedBackup((file) => (file.todos[0].createdAt = '2027-03-10 18:00:00+0900'));
  expect(value.todos[0].createdAt).toBe('2027-03-10T18:00:00+09:00');
});

test('a null optional field is read as absent', () => {
  const { value } = parseModifiedBackup((file) => (file.students[0].billFrom = null));
  expect(value.students[0].billFrom).toBeUndefined();
});

test('a missing tuner setting takes its default', () => {
  const { value } = parseModifiedBackup((file) => delete file.settings.tunerPreset);
  expect(value.settings.tunerPreset).toBe('chromatic');
});

test.each([
  [
    'Payment 1 belongs to a student who is not in this file',
    (file) => (file.payments[0].studentId = 'unknown'),
  ],
  [
    'Lesson 1 belongs to a weekly slot that is not in this file',
    (file) => (file.lessons[0].slotId = 'unknown'),
  ],
  ['Lesson 1 belongs to another student’s weekly slot', (file) => (file.lessons[0].studentId = 'student-2')],
  ['Lesson 3 repeats an earlier lesson', (file) => file.lessons.push({ ...file.lessons[0], id: 'copy' })],
  ['Lesson 1 is a weekly lesson with no slot', (file) => (file.lessons[0].slotId = null)],
  ['Student 2 has the same id as student 1', (file) => (file.students[1].id = 'student-1')],
  ['Student 2 is archived but has no “archivedOn” date', (file) => delete file.students[1].archivedOn],
  ['Event 1 has a wrong “date”. This is not a real date', (file) => (file.events[0].date = '2027-02-30')],
  ['To-do 1 has a wrong “createdAt”', (file) => (file.todos[0].createdAt = '2027-02-30T09:00:00.000Z')],
  ['Slot 1 has a wrong “startTime”', (file) => (file.slots[0].startTime = '24:00')],
  ['Payment 1 has no “amount”', (file) => delete file.payments[0].amount],
  ['Must be written like 2027-03-31', (file) => (file.events[0].date = '03/04/2027')],
  ['To-do 1 is not a record', (file) => (file.todos[0] = null)],
  ['no list of “payments”', (file) => delete file.payments],
  ['The settings section has a wrong “a4Hz”', (file) => (file.settings.a4Hz = 415)],
  ['from a newer version', (file) => (file.version = 2)],
  ['not a Ledgerline backup', (file) => (file.app = 'other')],
])('refuses with "%s"', (expectedMessage, modifyDocument) => {
  expect(parseModifiedBackup(modifyDocument)).toEqual({
    ok: false,
    message: expect.stringContaining(expectedMessage),
  });
});

test.each(['', 'null', '[]', JSON.stringify(backupV1).slice(0, 200)])(
  'refuses text that is no backup (%#)',
  (text) => {
    expect(parseBackup(text).message).toContain('not a Ledgerline backup');
  },
);
