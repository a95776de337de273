import type { ReactNode } from 'react';

import { useActions } from '@/hooks/useAppStore';
import { useLesson } from '@/hooks/useRetainedRecord';
import { noteInput, parseIfValid } from '@/rules/forms/inputSchemas';
import { updateLesson } from '@/rules/schedule/commands';
import type { RootScreenProps } from '@/screens/routes';
import { TunerScreen } from '@/screens/tools/tuner/TunerScreen';

/** The tuner, opened from a lesson: its intonation summary is appended to the lesson's progress note. */
export function LessonTunerScreen({ route }: RootScreenProps<'LessonTuner'>): ReactNode {
  const lesson = useLesson(route.params.lessonKey);
  const { runCommand, showToast } = useActions();

  async function addSummary(summary: string): Promise<boolean> {
    const progress = parseIfValid(noteInput, `${lesson.progress}\n${summary}`);
    if (progress === undefined) {
      showToast('The progress note has no room left for this summary.', 'error');
      return false;
    }
    return runCommand(updateLesson(lesson, { progress }), 'Added to the progress note');
  }

  return <TunerScreen onAddSummary={addSummary} />;
}
