import { type ReactNode, useState } from 'react';

import { LessonRow } from '@/components/LessonRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import { useActions, useStudio, useToday } from '@/hooks/useAppStore';
import { formatShortDay } from '@/rules/calendar/format';
import { listUnmarkedLessons } from '@/rules/fees/unmarkedLessons';
import { completeLessons } from '@/rules/schedule/commands';
import { findLesson, toLessonKey } from '@/rules/studio/studio';
import { formatCount } from '@/rules/text/formatCount';

export function UnmarkedLessonsScreen(): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { runCommand } = useActions();
  // The list is fixed at mount: a marked row must stay in position, because cancelling takes a second tap.
  const [lessonKeys] = useState(() => listUnmarkedLessons(studio, today).map(toLessonKey));
  const lessons = lessonKeys.flatMap((key) => findLesson(studio, key) ?? []);
  const remainingLessons = lessons.filter((lesson) => lesson.status === 'scheduled' && lesson.date < today);

  function completeRemaining(): Promise<boolean> {
    return runCommand(
      completeLessons(remainingLessons),
      `${formatCount(remainingLessons.length, 'lesson')} completed`,
    );
  }

  return (
    <Screen title="Not marked">
      <ScreenList
        data={lessons}
        renderItem={({ item }) => <LessonRow lesson={item} dayLabel={formatShortDay(item.date, today)} />}
        header={
          <>
            <Text color="secondary">
              Tap a lesson’s status once if you taught it, twice if it didn’t happen.
            </Text>
            <Button
              label={
                remainingLessons.length === lessons.length ? 'Mark all completed' : 'Mark the rest completed'
              }
              icon="checkmark-done"
              variant="tinted"
              disabled={remainingLessons.length === 0}
              onPress={completeRemaining}
            />
          </>
        }
      />
    </Screen>
  );
}
