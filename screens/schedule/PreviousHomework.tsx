import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { LabelledText } from '@/components/ui/LabelledText';
import { useStudio, useToday } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { formatShortDay } from '@/rules/calendar/format';
import type { Lesson } from '@/rules/records/types';
import { findPreviousHomework } from '@/rules/schedule/queries';

export function PreviousHomework({ lesson }: { lesson: Lesson }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const previousLesson = findPreviousHomework(useStudio(), lesson);
  if (!previousLesson) return null;
  return (
    <Card style={{ backgroundColor: colors.panel, borderColor: colors.panel }}>
      <LabelledText
        label={`Homework set on ${formatShortDay(previousLesson.date, today)}`}
        text={previousLesson.homework}
      />
    </Card>
  );
}
