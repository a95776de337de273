import { formatDay, formatMonth } from '@/rules/calendar/format';
import type { Day } from '@/rules/calendar/types';
import { formatCountdown } from '@/rules/events/countdown';
import type { AmountFormatter } from '@/rules/money/formatAmount';
import type { Lesson, MessageKind, MessageTemplate } from '@/rules/records/types';

import { fillTemplate, getTemplateBody, type PlaceholderValues } from './templates';
import type { MessageTopics } from './topics';

interface ComposeOptions {
  templates: readonly MessageTemplate[];
  today: Day;
  formatAmount: AmountFormatter;
}

function getTopicValues(
  kind: MessageKind,
  topics: MessageTopics,
  { today, formatAmount }: ComposeOptions,
): PlaceholderValues | undefined {
  if (kind === 'feeDue') {
    const statement = topics.feeDue;
    return statement && { amount: formatAmount(statement.remaining), date: formatMonth(statement.month) };
  }
  if (kind === 'eventReminder') {
    const event = topics.eventReminder;
    return (
      event && {
        event: event.title,
        date: formatDay(event.date, 'long'),
        dday: formatCountdown(event.date, today),
      }
    );
  }
  const lesson = topics[kind];
  return lesson && { date: formatDay(lesson.date, 'long'), time: lesson.startTime };
}

/** The special note is private to the teacher and is never included. */
function appendLessonNotes(text: string, { progress, homework }: Lesson): string {
  const paragraphs = [text];
  if (progress) paragraphs.push(`Progress: ${progress}`);
  if (homework) paragraphs.push(`Homework: ${homework}`);
  return paragraphs.join('\n\n');
}

/** Returns the filled template, or undefined if `topics` has no record for `kind`. */
export function composeMessage(
  kind: MessageKind,
  topics: MessageTopics,
  options: ComposeOptions,
): string | undefined {
  const values = getTopicValues(kind, topics, options);
  if (!values) return undefined;
  const { student, lessonSummary } = topics;
  const body = getTemplateBody(options.templates, kind);
  const text = fillTemplate(body, { ...values, student: student.name, parent: student.parentName });
  return kind === 'lessonSummary' && lessonSummary ? appendLessonNotes(text, lessonSummary) : text;
}
