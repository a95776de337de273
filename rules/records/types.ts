import type { Day, Month, Time } from '@/rules/calendar/types';

export const FEE_TYPES = ['monthly', 'hourly'] as const;
export const LESSON_KINDS = ['regular', 'makeup'] as const;
export const LESSON_STATUSES = ['scheduled', 'completed', 'cancelled'] as const;
export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'] as const;
export const EVENT_TYPES = ['exam', 'competition', 'recital', 'other'] as const;
export const MESSAGE_KINDS = ['lessonReminder', 'feeDue', 'lessonSummary', 'eventReminder'] as const;
export const TUNER_PRESETS = [
  'chromatic',
  'violin',
  'viola',
  'cello',
  'doubleBass',
  'guitar',
  'bassGuitar',
  'ukulele',
] as const;
export const TRANSPOSITIONS = ['C', 'Bb', 'Eb', 'F'] as const;
export const ACCIDENTAL_STYLES = ['sharps', 'flats'] as const;
export const NOTE_NAMINGS = ['letters', 'solfege'] as const;

export type FeeType = (typeof FEE_TYPES)[number];
export type LessonKind = (typeof LESSON_KINDS)[number];
export type LessonStatus = (typeof LESSON_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type MessageKind = (typeof MESSAGE_KINDS)[number];
export type TunerPreset = (typeof TUNER_PRESETS)[number];
export type Transposition = (typeof TRANSPOSITIONS)[number];
export type AccidentalStyle = (typeof ACCIDENTAL_STYLES)[number];
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

/** An integer count of the currency's minor unit. */
export type Amount = number;

export interface FeeTerms {
  feeType: FeeType;
  feeAmount: Amount;
  billingDay: number;
}

/** Terms that applied up to and including the month `through`. */
export interface EarlierFeeTerms extends FeeTerms {
  through: Month;
}

export interface Student extends FeeTerms {
  id: string;
  name: string;
  subject: string;
  parentName?: string;
  parentPhone?: string;
  memo: string;
  startDate: Day;
  archived: boolean;
  createdAt: string;
  /** First month with a monthly fee. Defaults to the month of `startDate`. */
  billFrom?: Month;
  earlierFees?: EarlierFeeTerms[];
  /** Per-month override of the computed fee; 0 is a month off. */
  adjustedFees?: Record<Month, Amount>;
  /** Present while `archived` is true. */
  archivedOn?: Day;
}

export interface Slot {
  id: string;
  studentId: string;
  /** 0 is Sunday. */
  weekday: number;
  startTime: Time;
  durationMin: number;
  validFrom: Day;
  /** Absent while the slot is open. A closed slot generates no lessons. */
  validTo?: Day;
}

export interface LessonTiming {
  date: Day;
  startTime: Time;
  durationMin: number;
}

export interface LessonNotes {
  progress: string;
  homework: string;
  special: string;
}

export interface Lesson extends LessonTiming, LessonNotes {
  id: string;
  studentId: string;
  /** Null for a make-up. */
  slotId: string | null;
  kind: LessonKind;
  status: LessonStatus;
  updatedAt: string;
  /** The day that the slot generated the lesson for. Set on the first change of its timing. */
  originDate?: Day;
}

export interface Payment {
  id: string;
  studentId: string;
  amount: Amount;
  paidOn: Day;
  method: PaymentMethod;
  periodMonth: Month;
  note: string;
}

export interface StudentEvent {
  id: string;
  studentId: string;
  title: string;
  type: EventType;
  date: Day;
}

export interface Todo {
  id: string;
  text: string;
  done: boolean;
  dueDate?: Day;
  createdAt: string;
}

export interface MessageTemplate {
  id: string;
  kind: MessageKind;
  body: string;
}

export interface Settings {
  /** ISO 4217 code. */
  currency: string;
  /** 0 is Sunday. */
  weekStart: number;
  defaultDuration: number;
  hideAmounts: boolean;
  a4Hz: number;
  lastBpm: number;
  tunerPreset: TunerPreset;
  pureFifths: boolean;
  transposition: Transposition;
  accidentalStyle: AccidentalStyle;
  noteNaming: NoteNaming;
  lastExportedAt?: string;
}

export interface RecordTypes {
  students: Student;
  slots: Slot;
  lessons: Lesson;
  payments: Payment;
  events: StudentEvent;
  todos: Todo;
  messageTemplates: MessageTemplate;
}

export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'students',
  'slots',
  'lessons',
  'payments',
  'events',
  'todos',
  'messageTemplates',
];

export type Collections = { [Name in CollectionName]: readonly RecordTypes[Name][] };

/** Every record as flat arrays: the shape of storage and of a backup file. */
export interface Snapshot extends Collections {
  settings: Settings;
}
