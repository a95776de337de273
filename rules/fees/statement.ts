import { sumBy } from 'es-toolkit/math';

import { getDayInMonth, getLastDayInMonth, getMonth } from '@/rules/calendar/months';
import type { Day, Month } from '@/rules/calendar/types';
import type { Amount, FeeTerms, Lesson, LessonStatus, Payment, Student } from '@/rules/records/types';
import { getStudentMonthRecords } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

import { getTerms, isInBillingPeriod } from './terms';

export type Settlement = 'paid' | 'partial' | 'due' | 'notDue';

/** What a month's terms come to, before any adjustment. The minutes are 0 under monthly terms. */
export interface Charge {
  due: Amount;
  expected: Amount;
  dueDate: Day;
  completedMinutes: number;
  scheduledMinutes: number;
}

/** One student's account for one month. Always derived, never stored. */
export interface Statement {
  student: Student;
  month: Month;
  terms: FeeTerms;
  charge: Charge;
  adjustment: Amount | undefined;
  payments: readonly Payment[];
  due: Amount;
  received: Amount;
  /** The unpaid part of `due`, whether or not the due date has passed. */
  remaining: Amount;
  outstanding: Amount;
  scheduled: Amount;
  credit: Amount;
  settlement: Settlement;
}

/** Returns rate × minutes / 60, rounded half up. The rate is split because the product can exceed 2^53. */
export function computeHourlyFee(rate: Amount, minutes: number): Amount {
  return Math.floor(rate / 60) * minutes + Math.round(((rate % 60) * minutes) / 60);
}

function sumMinutes(lessons: readonly Lesson[], status: LessonStatus): number {
  return sumBy(lessons, (lesson) => (lesson.status === status ? lesson.durationMin : 0));
}

function computeCharge(student: Student, month: Month, terms: FeeTerms, lessons: readonly Lesson[]): Charge {
  if (terms.feeType === 'monthly') {
    const due = isInBillingPeriod(student, month) ? terms.feeAmount : 0;
    const dueDate = getDayInMonth(month, terms.billingDay);
    return { due, expected: due, dueDate, completedMinutes: 0, scheduledMinutes: 0 };
  }
  const completedMinutes = sumMinutes(lessons, 'completed');
  const scheduledMinutes = sumMinutes(lessons, 'scheduled');
  return {
    due: computeHourlyFee(terms.feeAmount, completedMinutes),
    expected: computeHourlyFee(terms.feeAmount, completedMinutes + scheduledMinutes),
    dueDate: getLastDayInMonth(month),
    completedMinutes,
    scheduledMinutes,
  };
}

function getSettlement(due: Amount, received: Amount, outstanding: Amount): Settlement {
  if (received > 0) return received >= due ? 'paid' : 'partial';
  return outstanding > 0 ? 'due' : 'notDue';
}

/** `lessons` and `payments` are those of `student` in `month`. */
export function computeStatement(
  student: Student,
  month: Month,
  lessons: readonly Lesson[],
  payments: readonly Payment[],
  today: Day,
): Statement {
  const terms = getTerms(student, month);
  const charge = computeCharge(student, month, terms, lessons);
  const adjustment = student.adjustedFees?.[month];
  const due = adjustment ?? charge.due;
  const expected = adjustment ?? charge.expected;
  const received = sumBy(payments, (payment) => payment.amount);

  const isBeforeStart = today < student.startDate && month === getMonth(student.startDate);
  const hasDueDatePassed = today > charge.dueDate && !isBeforeStart;
  const remaining = Math.max(0, due - received);
  const outstanding = hasDueDatePassed ? remaining : 0;

  return {
    student,
    month,
    terms,
    charge,
    adjustment,
    payments,
    due,
    received,
    remaining,
    outstanding,
    scheduled: Math.max(0, expected - received) - outstanding,
    credit: Math.max(0, received - expected),
    settlement: getSettlement(due, received, outstanding),
  };
}

export function getStatement(studio: Studio, student: Student, month: Month, today: Day): Statement {
  const lessons = getStudentMonthRecords(studio.lessons, student.id, month);
  const payments = getStudentMonthRecords(studio.payments, student.id, month);
  return computeStatement(student, month, lessons, payments, today);
}
