import * as fc from 'fast-check';

import { shiftDay } from '@/rules/calendar/days';
import { listMonths } from '@/rules/calendar/months';
import { EVENT_TYPES, FEE_TYPES, LESSON_STATUSES, PAYMENT_METHODS } from '@/rules/records/types';

import {
  buildEvent,
  buildLesson,
  buildPayment,
  buildSlot,
  buildSnapshot,
  buildStudent,
  buildTodo,
} from './builders';

export const GENERATED_MONTHS = listMonths('2026-09', '2027-08');
export const dayArbitrary = fc.nat(364).map((offset) => shiftDay('2026-09-01', offset));

const month = fc.constantFrom(...GENERATED_MONTHS);
const amount = fc.nat(300_000);
const text = fc.string({ unit: 'grapheme', maxLength: 12 });
const feeTerms = {
  feeType: fc.constantFrom(...FEE_TYPES),
  feeAmount: amount,
  billingDay: fc.integer({ min: 1, max: 28 }),
};
const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const studentRecords = fc.record({
  student: fc.record({
    ...feeTerms,
    name: text.map((suffix) => `A${suffix}`),
    parentName: makeOptional(text),
    memo: text,
    startDate: dayArbitrary,
    billFrom: makeOptional(month),
    archivedOn: makeOptional(dayArbitrary),
    earlierFees: makeOptional(
      fc.uniqueArray(fc.record({ through: month, ...feeTerms }), {
        selector: (terms) => terms.through,
        maxLength: 3,
      }),
    ),
    adjustedFees: makeOptional(fc.dictionary(month, amount, { maxKeys: 2 })),
  }),
  lessons: fc.uniqueArray(
    fc.record({
      date: dayArbitrary,
      originDate: dayArbitrary,
      durationMin: fc.integer({ min: 10, max: 300 }),
      status: fc.constantFrom(...LESSON_STATUSES),
      progress: text,
    }),
    { selector: (lesson) => lesson.originDate, minLength: 1 },
  ),
  payments: fc.array(
    fc.record({ amount, periodMonth: month, method: fc.constantFrom(...PAYMENT_METHODS), note: text }),
    {
      minLength: 1,
    },
  ),
  event: fc.record({ date: dayArbitrary, type: fc.constantFrom(...EVENT_TYPES) }),
});

/** A valid studio with at least one record in every collection. Its dates lie in `GENERATED_MONTHS`. */
export const snapshotArbitrary = fc.array(studentRecords, { minLength: 1, maxLength: 4 }).map((groups) => {
  const snapshot = buildSnapshot({
    todos: [buildTodo({ dueDate: '2027-01-31' })],
    messageTemplates: [{ id: 'template', kind: 'feeDue', body: '{amount}, please' }],
  });
  groups.forEach(({ student, lessons, payments, event }, index) => {
    const studentId = `student-${index}`;
    const slotId = `slot-${index}`;
    snapshot.students.push(
      buildStudent({ ...student, id: studentId, archived: student.archivedOn !== undefined }),
    );
    snapshot.slots.push(buildSlot({ id: slotId, studentId }));
    snapshot.lessons.push(
      buildLesson({ studentId }),
      ...lessons.map((fields) => buildLesson({ ...fields, studentId, slotId })),
    );
    snapshot.payments.push(...payments.map((fields) => buildPayment({ ...fields, studentId })));
    snapshot.events.push(buildEvent({ ...event, studentId }));
  });
  return snapshot;
});
