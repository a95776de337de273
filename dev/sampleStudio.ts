import { DAYS_PER_WEEK, getWeekday, shiftDay, toDate, toMoment } from '@/rules/calendar/days';
import { getDayInMonth, getMonth, shiftMonth } from '@/rules/calendar/months';
import type { Day, Time } from '@/rules/calendar/types';
import { addEvent } from '@/rules/events/commands';
import { addPayment } from '@/rules/fees/commands';
import { listArrears } from '@/rules/fees/ledger';
import type { FeeType, Snapshot } from '@/rules/records/types';
import { addMakeup } from '@/rules/schedule/commands';
import { generateMissingLessons } from '@/rules/schedule/generateLessons';
import { addStudent } from '@/rules/students/saveStudent';
import { updateRecord } from '@/rules/studio/change';
import { chainCommands, type Command } from '@/rules/studio/command';
import { listAllRecords } from '@/rules/studio/monthIndex';
import { applyChange, createEmptySnapshot, toSnapshot, toStudio } from '@/rules/studio/studio';
import { addTodo } from '@/rules/todos/todos';

type SampleSlot = [daysAfterToday: number, startTime: Time, durationMin: number];
type SampleStudent = [name: string, subject: string, parent: string, FeeType, dollars: number, SampleSlot[]];

const HISTORY_MONTH_COUNT = 11;

/** Fictional. Slots are relative to today, so that Today has lessons on any day of the week. */
// prettier-ignore
const SAMPLE_STUDENTS: SampleStudent[] = [
  ['Mina Park', 'Violin', 'Mrs Park', 'monthly', 240, [[0, '15:00', 45], [3, '16:00', 45]]],
  ['Oliver Bennett', 'Piano', 'Mr Bennett', 'hourly', 55, [[0, '16:00', 60]]],
  ['Zoë Laurent', 'Cello', 'Claire', 'monthly', 210, [[0, '17:15', 60]]],
  ['Arjun Mehta', 'Violin', 'Priya', 'hourly', 50, [[1, '15:30', 30], [4, '15:30', 30]]],
  ['Sofia Rossi', 'Piano', 'Marco', 'monthly', 190, [[1, '16:30', 45]]],
  ['Noah Okafor', 'Viola', 'Mrs Okafor', 'monthly', 210, [[4, '17:00', 60]]],
  ['Emma Lind', 'Theory', 'Karin', 'hourly', 45, [[5, '16:00', 45]]],
  ['Leo Tanaka', 'Violin', 'Yuki', 'monthly', 160, [[6, '17:30', 30]]],
];

const SAMPLE_NOTES = [
  { progress: 'Steadier tempo in the first section.', homework: 'Bars 17–32 slowly, metronome at 72.' },
  {
    progress: 'G major scale is secure over two octaves.',
    homework: 'Start D major. Sight-read one piece a day.',
  },
  { progress: 'Played the minuet from memory.', homework: 'Add the dynamics that we marked.' },
];

function addSampleStudent(sample: SampleStudent, index: number, startDate: Day, today: Day): Command {
  const [name, subject, parentName, feeType, dollars, slots] = sample;
  return addStudent({
    fields: {
      name,
      subject,
      parentName,
      parentPhone: `+1 202 555 010${index}`,
      memo: index === 0 ? 'Moving to a full-size violin in the spring.' : '',
      feeType,
      feeAmount: dollars * 100,
      billingDay: 1 + index,
      startDate,
    },
    slots: slots.map(([daysAfterToday, startTime, durationMin]) => ({
      weekday: (getWeekday(today) + daysAfterToday) % DAYS_PER_WEEK,
      startTime,
      durationMin,
    })),
    feeChangeMonth: getMonth(startDate),
    isAlreadyPaid: false,
  });
}

/** Leaves the last two days unmarked. */
const markPastLessons: Command = (studio, { now }) => ({
  lessons: listAllRecords(studio.lessons)
    .filter((lesson) => lesson.date < shiftDay(now.day, -2))
    .map((lesson, index) =>
      index % 11 === 5
        ? updateRecord(lesson, { status: 'cancelled', special: 'Off sick.' })
        : updateRecord(lesson, { status: 'completed', ...SAMPLE_NOTES[index % SAMPLE_NOTES.length] }),
    ),
});

/** Pays every fee except two of last month's: one stays unpaid, and one is half paid. */
const payMostFees: Command = (studio, context) => {
  const lastMonth = shiftMonth(getMonth(context.now.day), -1);
  const [, unpaidStudent, partlyPaidStudent] = studio.students;
  const commands = listArrears(studio, context.now.day)
    .filter(({ student, month }) => student !== unpaidStudent || month !== lastMonth)
    .map(({ student, month, due, charge }) =>
      addPayment(student.id, {
        amount: student === partlyPaidStudent && month === lastMonth ? due / 2 : due,
        paidOn: charge.dueDate,
        method: student.feeType === 'monthly' ? 'transfer' : 'cash',
        periodMonth: month,
        note: '',
      }),
    );
  return chainCommands(...commands)(studio, context);
};

/** Builds a year of teaching, up to `currentTime`, with the app's own commands. */
export function createSampleStudio(currentTime: Date): Snapshot {
  const today = toMoment(currentTime).day;
  let studio = toStudio(createEmptySnapshot('USD'));
  let idCount = 0;

  function runOnDay(day: Day, ...commands: Command[]): void {
    const context = { now: toMoment(toDate(day)), createId: (): string => `sample-${++idCount}` };
    studio = applyChange(studio, chainCommands(...commands)(studio, context));
  }

  SAMPLE_STUDENTS.forEach((sample, index) => {
    const startDate = getDayInMonth(shiftMonth(getMonth(today), index - HISTORY_MONTH_COUNT), 1);
    runOnDay(startDate, addSampleStudent(sample, index, startDate, today));
  });

  const studentIds = studio.students.map((student) => student.id);
  runOnDay(
    today,
    generateMissingLessons(),
    markPastLessons,
    payMostFees,
    addMakeup({ studentId: studentIds[4], date: today, startTime: '18:30', durationMin: 45 }),
    addEvent(studentIds[0], { title: 'Grade 5 exam', type: 'exam', date: shiftDay(today, 5) }),
    addEvent(studentIds[2], { title: 'Studio recital', type: 'recital', date: shiftDay(today, 23) }),
    addTodo({ text: 'Order spare E strings', dueDate: shiftDay(today, 2) }),
    addTodo({ text: 'Book the hall for the recital' }),
  );
  return toSnapshot(studio);
}
