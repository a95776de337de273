import { parseIfValid, phoneInput } from '@/rules/forms/inputSchemas';
import { nameSchema, noteSchema } from '@/rules/records/fieldSchemas';
import { searchStudents } from '@/rules/students/search';
import { buildStudent } from '@/test/builders';

import { getInitial } from './characters';
import { toDialableNumber } from './phone';

test.each([
  ['zoe', 'Zoë'],
  ['  LAURENT zo ', 'Zoë Laurent'],
  ['soren', 'Søren'],
  ['o’n', "O'Neill"],
  ['민', '김민지'],
])('searching "%s" finds %s', (query, name) => {
  const students = [buildStudent({ name }), buildStudent({ name: 'Ben' })];
  expect(searchStudents(students, query)).toEqual([students[0]]);
});

test.each([
  ['김민지', '김'],
  ['👩‍🎤 Ana', '👩‍🎤'],
  ['e\u0301mile', 'E\u0301'],
])('the initial of "%s" is a whole character', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test.each(['김', '김'.normalize('NFD'), '🎻'])('a name of 50 × "%s" is valid', (character) => {
  expect(parseIfValid(nameSchema, character.repeat(50))).toBe(character.repeat(50));
});

test.each(['', '   ', 'a'.repeat(51)])('the name "%s" is invalid', (name) => {
  expect(parseIfValid(nameSchema, name)).toBeUndefined();
});

test('a note over 10,000 characters is invalid', () => {
  expect(parseIfValid(noteSchema, 'a'.repeat(10_001))).toBeUndefined();
});

test.each([
  ['+1 (555) 010.0142', '+1 555 010 0142'],
  ['\u202A+1 555\u2011010\u20110142\u202C', '+1 555-010-0142'],
  ['+44 (0)20 7946 0018', '+44 20 7946 0018'],
])('the pasted phone number "%s" is saved as "%s"', (text, expected) => {
  expect(parseIfValid(phoneInput, text)).toBe(expected);
});

test.each(['555 0142 ext 3', '+-'])('the phone number "%s" is invalid', (text) => {
  expect(parseIfValid(phoneInput, text)).toBeUndefined();
});

test('a link dials only the digits and the plus sign', () => {
  expect(toDialableNumber('+1 555 010-0142')).toBe('+15550100142');
});
