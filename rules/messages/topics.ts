import type { Moment, Month } from '@/rules/calendar/types';
import { sortEvents } from '@/rules/events/countdown';
import { getBadgeStatement } from '@/rules/fees/ledger';
import { getStatement, type Statement } from '@/rules/fees/statement';
import type { Lesson, MessageKind, Student, StudentEvent } from '@/rules/records/types';
import { isUpcoming } from '@/rules/schedule/lesson';
import { findNextLesson, listLessonsWithNotes } from '@/rules/schedule/queries';
import { filterByStudent } from '@/rules/studio/monthIndex';
import { findLesson, type LessonKey, type Studio } from '@/rules/studio/studio';

/** The lesson or ledger month that the composer was opened from. Both are absent for a student profile. */
export interface MessageOrigin {
  lessonKey?: LessonKey;
  month?: Month;
}

/** The record that each template would be about, if there is one. */
export interface MessageTopics {
  student: Student;
  lessonReminder?: Lesson;
  feeDue?: Statement;
  lessonSummary?: Lesson;
  eventReminder?: StudentEvent;
  /** The template that fits the origin. */
  defaultKind: MessageKind;
}

function hasSummary(lesson: Lesson): boolean {
  return lesson.progress !== '' || lesson.homework !== '';
}

function getKindForLesson(lesson: Lesson, now: Moment): MessageKind {
  if (lesson.status === 'completed' || (hasSummary(lesson) && lesson.date <= now.day)) return 'lessonSummary';
  return 'lessonReminder';
}

function getKindForProfile(topics: Omit<MessageTopics, 'defaultKind'>): MessageKind {
  if (topics.feeDue?.outstanding) return 'feeDue';
  const kindsByPriority = ['lessonReminder', 'eventReminder', 'feeDue', 'lessonSummary'] as const;
  return kindsByPriority.find((kind) => topics[kind]) ?? 'lessonReminder';
}

export function findMessageTopics(
  studio: Studio,
  student: Student,
  origin: MessageOrigin,
  now: Moment,
): MessageTopics {
  const lesson = origin.lessonKey && findLesson(studio, origin.lessonKey);
  const statement = origin.month
    ? getStatement(studio, student, origin.month, now.day)
    : getBadgeStatement(studio, student, now.day);
  const summaryCandidates = lesson
    ? [lesson]
    : listLessonsWithNotes(studio, student.id).filter(({ date }) => date <= now.day);
  const events = sortEvents(filterByStudent(studio.events, student.id), now.day);

  const topics = {
    student,
    lessonReminder: lesson && isUpcoming(lesson, now) ? lesson : findNextLesson(studio, student.id, now),
    feeDue: statement.remaining > 0 ? statement : undefined,
    lessonSummary: summaryCandidates.find(hasSummary),
    eventReminder: events.find((event) => event.date >= now.day),
  };
  if (origin.month) return { ...topics, defaultKind: 'feeDue' };
  return { ...topics, defaultKind: lesson ? getKindForLesson(lesson, now) : getKindForProfile(topics) };
}
