import type { MessageKind, MessageTemplate } from '@/rules/records/types';

type Placeholder = 'student' | 'parent' | 'date' | 'time' | 'amount' | 'event' | 'dday';
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const PLACEHOLDER_PATTERN = /( ?)\{(student|parent|date|time|amount|event|dday)\}/g;

/** Apostrophes are ASCII: a typographic one switches an SMS to UCS-2, which halves its capacity. */
const DEFAULT_BODIES: Record<MessageKind, string> = {
  lessonReminder:
    'Hello {parent}, this is a reminder that {student} has a lesson on {date} at {time}. See you then!',
  feeDue:
    "Hello {parent}, a friendly reminder that {amount} remains to be paid for {student}'s lessons in {date}. Thank you!",
  lessonSummary: "Hello {parent}, here is a summary of {student}'s lesson on {date}.",
  eventReminder:
    "Hello {parent}, a reminder that {student}'s {event} is on {date} ({dday}). Thank you for your support!",
};

export function getTemplateBody(templates: readonly MessageTemplate[], kind: MessageKind): string {
  return templates.find((template) => template.kind === kind)?.body ?? DEFAULT_BODIES[kind];
}

/**
 * Substitutes placeholders in one pass, so that a value is never interpreted as a placeholder. A placeholder
 * without a value is removed with the space before it: "Hello {parent}," becomes "Hello,".
 */
export function fillTemplate(body: string, values: PlaceholderValues): string {
  return body.replace(PLACEHOLDER_PATTERN, (_match, space: string, name: Placeholder) =>
    values[name] ? space + values[name] : '',
  );
}
