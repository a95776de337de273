import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { toStudio } from '@/rules/studio/studio';
import { dayArbitrary, GENERATED_MONTHS, snapshotArbitrary } from '@/test/arbitraries';
import {
  applyCommand,
  buildLesson,
  buildPayment,
  buildStudent,
  buildStudio,
  HOURLY_TERMS,
  TEST_DAY,
} from '@/test/builders';

import { addPayment, adjustMonth, updatePayment } from './commands';
import {
  getBadgeStatement,
  listArrears,
  listFeeHistory,
  listMonthlyIncome,
  listMonthStatements,
  sumStatements,
} from './ledger';
import { getStatement } from './statement';
import { listUnmarkedLessons } from './unmarkedLessons';

function assertForAllStudios(predicate) {
  fc.assert(fc.property(snapshotArbitrary.map(toStudio), dayArbitrary, predicate), { numRuns: 60 });
}

function getBannerTotal(studio, today) {
  return sumStatements(listArrears(studio, today)).outstanding;
}

test('the banner lists exactly the outstanding rows of every month’s ledger, oldest first', () => {
  assertForAllStudios((studio, today) => {
    const rows = GENERATED_MONTHS.flatMap((month) => listMonthStatements(studio, month, today));
    expect(listArrears(studio, today)).toEqual(rows.filter((row) => row.outstanding > 0));
  });
});

test('a month’s tallies omit no student', () => {
  assertForAllStudios((studio, today) => {
    for (const month of GENERATED_MONTHS) {
      const allStatements = studio.students.map((student) => getStatement(studio, student, month, today));
      expect(sumStatements(listMonthStatements(studio, month, today))).toEqual(sumStatements(allStatements));
    }
  });
});

test('the fee histories add up to the banner', () => {
  assertForAllStudios((studio, today) => {
    const histories = studio.students.flatMap((student) => listFeeHistory(studio, student, today));
    expect(sumBy(histories, (row) => row.outstanding)).toBe(getBannerTotal(studio, today));
  });
});

test('paying each outstanding row lowers the banner by that row’s amount', () => {
  assertForAllStudios((studio, today) => {
    for (const { student, month, remaining } of listArrears(studio, today)) {
      const paid = applyCommand(studio, addPayment(student.id, { amount: remaining, periodMonth: month }));
      expect(getBannerTotal(paid, today)).toBe(getBannerTotal(studio, today) - remaining);
    }
  });
});

test('a student’s badge is that of the oldest outstanding month', () => {
  const student = buildStudent({ startDate: '2027-01-01' });
  const studio = buildStudio({ students: [student], payments: [buildPayment({ periodMonth: '2027-01' })] });
  expect(getBadgeStatement(studio, student, TEST_DAY)).toMatchObject({
    month: '2027-01',
    settlement: 'partial',
  });
});

test('credit does not offset another month', () => {
  const studio = buildStudio({ students: [buildStudent()], payments: [buildPayment({ amount: 500_000 })] });
  expect(getBannerTotal(studio, '2027-04-11')).toBe(200_000);
});

test('clearing an adjustment restores the fee', () => {
  const adjusted = buildStudio({ students: [buildStudent({ adjustedFees: { '2027-03': 0 } })] });
  const cleared = applyCommand(adjusted, adjustMonth('mina', '2027-03', undefined));
  expect(getBannerTotal(cleared, TEST_DAY)).toBe(200_000);
});

test('changing a payment’s period moves it in the income chart', () => {
  const payment = buildPayment();
  const studio = buildStudio({ students: [buildStudent()], payments: [payment] });
  const { payments } = applyCommand(studio, updatePayment(payment, { periodMonth: '2027-02' }));
  const amounts = listMonthlyIncome(payments, '2027-03').map((income) => income.received);
  expect(amounts).toEqual([...Array(10).fill(0), 120_000, 0]);
});

test('only past, scheduled lessons under hourly terms are unmarked', () => {
  const unmarkedLesson = buildLesson({ date: '2027-03-10' });
  const studio = buildStudio({
    students: [buildStudent(HOURLY_TERMS), buildStudent({ id: 'monthly' })],
    lessons: [
      unmarkedLesson,
      buildLesson({ date: TEST_DAY }),
      buildLesson({ date: '2027-03-10', status: 'cancelled' }),
      buildLesson({ date: '2027-03-10', studentId: 'monthly' }),
    ],
  });
  expect(listUnmarkedLessons(studio, TEST_DAY)).toEqual([unmarkedLesson]);
});

test('lessons in an adjusted month need no marking', () => {
  const student = buildStudent({ ...HOURLY_TERMS, adjustedFees: { '2027-03': 0 } });
  const studio = buildStudio({ students: [student], lessons: [buildLesson({ date: '2027-03-10' })] });
  expect(listUnmarkedLessons(studio, TEST_DAY)).toEqual([]);
});
