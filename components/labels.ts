import type { Tone } from '@/constants/theme';
import type { Settlement } from '@/rules/fees/statement';
import type { EventType, LessonNotes, LessonStatus, PaymentMethod } from '@/rules/records/types';

import type { IconName } from './ui/Icon';

export const STATUS_LABELS: Record<LessonStatus, string> = {
  scheduled: 'Scheduled',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const STATUS_STYLES: Record<LessonStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'blue', icon: 'ellipse-outline' },
  completed: { tone: 'green', icon: 'checkmark-circle' },
  cancelled: { tone: 'red', icon: 'close-circle' },
};

export const NOTE_FIELDS: { name: keyof LessonNotes; label: string; hint?: string }[] = [
  { name: 'progress', label: 'Progress' },
  { name: 'homework', label: 'Homework' },
  { name: 'special', label: 'Special note', hint: 'Just for you. Never sent in a message.' },
];

export const MAKEUP_BADGE = { label: 'Make-up', tone: 'orange' } as const;

export const SETTLEMENT_BADGES: Record<Settlement, { label: string; tone: Tone }> = {
  paid: { label: 'Paid', tone: 'green' },
  partial: { label: 'Partial', tone: 'amber' },
  due: { label: 'Due', tone: 'red' },
  notDue: { label: 'Not due', tone: 'secondary' },
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  transfer: 'Transfer',
  card: 'Card',
  other: 'Other',
};

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  exam: 'Exam',
  competition: 'Competition',
  recital: 'Recital',
  other: 'Other',
};
