import { describeVerdict, formatDeviation } from './descriptions';

test.each([
  [-0.2, '0 cents'],
  [1, '+1 cent'],
  [-17.6, '−18 cents'],
  [99.7, '+1 semitone'],
  [-248, '−2.5 semitones'],
])('formatDeviation(%d) is "%s"', (cents, expected) => {
  expect(formatDeviation(cents)).toBe(expected);
});

test.each([
  ['flat', 'Flat · tighten'],
  ['sharp', 'Sharp · loosen'],
  ['inTune', 'In tune'],
] as const)('a string that is %s reads "%s"', (verdict, expected) => {
  expect(describeVerdict(verdict, true)).toBe(expected);
});
