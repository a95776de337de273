import * as fc from 'fast-check';

import { MAX_AMOUNT } from '@/rules/records/limits';
import { buildLesson, buildPayment, buildStudent, buildStudio, HOURLY_TERMS } from '@/test/builders';

import { describeCharge } from './describe';
import { computeHourlyFee, getStatement } from './statement';

function getMarchStatement(today, studentFields = {}, records = {}) {
  const student = buildStudent(studentFields);
  return getStatement(buildStudio({ students: [student], ...records }), student, '2027-03', today);
}

const partPayment = { payments: [buildPayment({ amount: 120_000 })] };
const overpayment = { payments: [buildPayment({ amount: 250_000 })] };
const mixedLessons = {
  lessons: ['completed', 'completed', 'scheduled', 'cancelled'].map((status) => buildLesson({ status })),
};
const shortLessons = { lessons: [1, 2, 3].map(() => buildLesson({ status: 'completed', durationMin: 50 })) };

const oddRate = { ...HOURLY_TERMS, feeAmount: 3333 };

test.each`
  today           | fields          | records         | received   | outstanding | scheduled  | credit    | settlement
  ${'2027-03-10'} | ${{}}           | ${{}}           | ${0}       | ${0}        | ${200_000} | ${0}      | ${'notDue'}
  ${'2027-03-11'} | ${{}}           | ${partPayment}  | ${120_000} | ${80_000}   | ${0}       | ${0}      | ${'partial'}
  ${'2027-03-02'} | ${{}}           | ${overpayment}  | ${250_000} | ${0}        | ${0}       | ${50_000} | ${'paid'}
  ${'2027-03-31'} | ${HOURLY_TERMS} | ${mixedLessons} | ${0}       | ${0}        | ${90_000}  | ${0}      | ${'notDue'}
  ${'2027-04-01'} | ${HOURLY_TERMS} | ${mixedLessons} | ${0}       | ${60_000}   | ${30_000}  | ${0}      | ${'due'}
  ${'2027-04-01'} | ${oddRate}      | ${shortLessons} | ${0}       | ${8333}     | ${0}       | ${0}      | ${'due'}
`(
  'on $today, a worked example is $settlement with $outstanding outstanding',
  ({ today, fields, records, ...expected }) => {
    expect(getMarchStatement(today, fields, records)).toMatchObject(expected);
  },
);

test.each([
  ['2027-03-19', 0],
  ['2027-03-20', 200_000],
])('on %s, a student who starts on 20 March has %i outstanding', (today, expected) => {
  expect(getMarchStatement(today, { startDate: '2027-03-20' }).outstanding).toBe(expected);
});

test('no monthly fee is due before billFrom', () => {
  expect(getMarchStatement('2027-05-01', { billFrom: '2027-04' }).due).toBe(0);
});

test.each([
  ['2027-03-01', 200_000],
  ['2027-02-28', 0],
])('a student archived on %s owes %i for March', (archivedOn, expected) => {
  expect(getMarchStatement('2027-05-01', { archived: true, archivedOn }).due).toBe(expected);
});

test('an adjustment replaces both the due and the expected amount', () => {
  const fields = { ...HOURLY_TERMS, adjustedFees: { '2027-03': 10_000 } };
  expect(getMarchStatement('2027-04-01', fields, mixedLessons)).toMatchObject({
    outstanding: 10_000,
    scheduled: 0,
  });
});

test('a month off is "not due", not "paid"', () => {
  expect(getMarchStatement('2027-04-01', { adjustedFees: { '2027-03': 0 } }).settlement).toBe('notDue');
});

test('the earlier terms with the smallest matching "through" apply, in any order', () => {
  const earlierFees = [
    { through: '2027-06', feeType: 'monthly', feeAmount: 3, billingDay: 1 },
    { through: '2027-03', feeType: 'monthly', feeAmount: 2, billingDay: 1 },
    { through: '2027-02', feeType: 'monthly', feeAmount: 1, billingDay: 1 },
  ];
  expect(getMarchStatement('2027-08-01', { earlierFees }).due).toBe(2);
});

test('an hourly charge is described by its time and rate', () => {
  const statement = getMarchStatement('2027-04-01', HOURLY_TERMS, shortLessons);
  expect(describeCharge(statement, (amount) => amount.toLocaleString('en'))).toBe('2 h 30 min at 30,000');
});

test('an hourly fee equals exact arithmetic rounded half up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(40_000), (rate, minutes) => {
      expect(computeHourlyFee(rate, minutes)).toBe(Number((BigInt(rate) * BigInt(minutes) + 30n) / 60n));
    }),
  );
});
