import { sumBy } from 'es-toolkit/math';
import { weakMapMemoize } from 'reselect';

import { getMinDate, getMaxDate } from '@/rules/calendar/days';
import { getMonth, listMonths, shiftMonth } from '@/rules/calendar/months';
import type { Day, Month } from '@/rules/calendar/types';
import type { Amount, Student } from '@/rules/records/types';
import { sortStudentsByName } from '@/rules/students/search';
import { memoizeByMonth } from '@/rules/studio/memoizeByMonth';
import {
  getMonthRecords,
  groupByStudent,
  listIndexedMonths,
  listStudentRecords,
} from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

import { computeStatement, getStatement, type Statement } from './statement';
import { getBillFrom, isInBillingPeriod } from './terms';

const CHART_MONTH_COUNT = 12;

export type Tallies = Pick<Statement, 'received' | 'scheduled' | 'outstanding' | 'credit'>;

export interface MonthIncome {
  month: Month;
  received: Amount;
}

const getBilledStudents = weakMapMemoize(
  (students: readonly Student[], month: Month): ReadonlySet<Student> =>
    new Set(
      students.filter(
        (student) => isInBillingPeriod(student, month) || student.adjustedFees?.[month] !== undefined,
      ),
    ),
);

/** Lists, by name, the statements of the students who are billed, taught, adjusted or paid for in `month`. */
export const listMonthStatements = memoizeByMonth((studio, month, today): readonly Statement[] => {
  const billedStudents = getBilledStudents(studio.students, month);
  const lessonsByStudent = groupByStudent(getMonthRecords(studio.lessons, month));
  const paymentsByStudent = groupByStudent(getMonthRecords(studio.payments, month));
  return sortStudentsByName(studio.students)
    .filter(
      (student) =>
        billedStudents.has(student) || lessonsByStudent.has(student.id) || paymentsByStudent.has(student.id),
    )
    .map((student) => {
      const lessons = lessonsByStudent.get(student.id) ?? [];
      const payments = paymentsByStudent.get(student.id) ?? [];
      return computeStatement(student, month, lessons, payments, today);
    });
});

export function sumStatements(statements: readonly Statement[]): Tallies {
  return {
    received: sumBy(statements, (statement) => statement.received),
    scheduled: sumBy(statements, (statement) => statement.scheduled),
    outstanding: sumBy(statements, (statement) => statement.outstanding),
    credit: sumBy(statements, (statement) => statement.credit),
  };
}

/** Lists the months in which `student` can be charged without a lesson. */
function listExplicitFeeMonths(student: Student): Month[] {
  return [getBillFrom(student), ...Object.keys(student.adjustedFees ?? {})];
}

const listChargeableMonths = weakMapMemoize(
  (students: readonly Student[], firstLessonMonth: Month, thisMonth: Month): readonly Month[] =>
    listMonths(students.flatMap(listExplicitFeeMonths).reduce(getMinDate, firstLessonMonth), thisMonth),
);

const listMonthArrears = memoizeByMonth((studio, month, today): readonly Statement[] =>
  listMonthStatements(studio, month, today).filter((statement) => statement.outstanding > 0),
);

/** Lists every statement with an outstanding amount, oldest first. */
export const listArrears = weakMapMemoize((studio: Studio, today: Day): readonly Statement[] => {
  const thisMonth = getMonth(today);
  const [firstLessonMonth = thisMonth] = listIndexedMonths(studio.lessons);
  return listChargeableMonths(studio.students, firstLessonMonth, thisMonth).flatMap((month) =>
    listMonthArrears(studio, month, today),
  );
});

/** Returns the statement of the student's oldest outstanding month, else of this month. */
export function getBadgeStatement(studio: Studio, student: Student, today: Day): Statement {
  const oldestOutstanding = listArrears(studio, today).find(
    (statement) => statement.student.id === student.id,
  );
  return oldestOutstanding ?? getStatement(studio, student, getMonth(today), today);
}

/** Lists the student's non-empty statements, newest first. Future months appear only if paid for or adjusted. */
export function listFeeHistory(studio: Studio, student: Student, today: Day): Statement[] {
  const thisMonth = getMonth(today);
  const recordedMonths = [
    ...listExplicitFeeMonths(student),
    ...listStudentRecords(studio.lessons, student.id).map((lesson) => getMonth(lesson.date)),
    ...listStudentRecords(studio.payments, student.id).map((payment) => payment.periodMonth),
  ];
  return listMonths(recordedMonths.reduce(getMinDate), recordedMonths.reduce(getMaxDate, thisMonth))
    .map((month) => getStatement(studio, student, month, today))
    .filter(
      ({ month, charge, adjustment, payments }) =>
        payments.length > 0 || adjustment !== undefined || (month <= thisMonth && charge.expected > 0),
    )
    .reverse();
}

/** Lists the amount received for each of the twelve months that end with `lastMonth`. */
export function listMonthlyIncome(payments: Studio['payments'], lastMonth: Month): MonthIncome[] {
  return listMonths(shiftMonth(lastMonth, 1 - CHART_MONTH_COUNT), lastMonth).map((month) => ({
    month,
    received: sumBy(getMonthRecords(payments, month), (payment) => payment.amount),
  }));
}
