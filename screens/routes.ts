import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Day, Month } from '@/rules/calendar/types';
import type { MessageOrigin } from '@/rules/messages/topics';
import type { Payment, StudentEvent } from '@/rules/records/types';
import type { LessonKey } from '@/rules/studio/studio';

export type LedgerFilter = 'all' | 'outstanding';

export type ToolsRoutes = {
  ToolList: undefined;
  Tuner: undefined;
  Metronome: undefined;
  Todo: undefined;
};

export type TabRoutes = {
  Today: undefined;
  Schedule: undefined;
  Students: undefined;
  Ledger: { filter: LedgerFilter } | undefined;
  Tools: NavigatorScreenParams<ToolsRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  UnmarkedLessons: undefined;
  Lesson: { lessonKey: LessonKey };
  LessonTuner: { lessonKey: LessonKey };
  Makeup: { date: Day };
  StudentForm: { studentId: string } | undefined;
  StudentProfile: { studentId: string };
  NotesTimeline: { studentId: string };
  FeeHistory: { studentId: string };
  /** `event` and `payment` are the form's initial values when editing. */
  Event: { studentId: string; event?: StudentEvent };
  Payment: { studentId: string; month: Month; payment?: Payment };
  Adjustment: { studentId: string; month: Month };
  Message: { studentId: string } & MessageOrigin;
  Settings: undefined;
  Currency: undefined;
  DefaultDuration: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootRoutes {}
  }
}
