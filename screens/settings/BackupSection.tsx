import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LabelledText } from '@/components/ui/LabelledText';
import { NavRow } from '@/components/ui/NavRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, Text } from '@/components/ui/Text';
import { useActions, useAppStore, useSettings, useStudio } from '@/hooks/useAppStore';
import { useBackup } from '@/hooks/useBackup';
import { toDay } from '@/rules/calendar/days';
import { formatDay } from '@/rules/calendar/format';
import type { Snapshot } from '@/rules/records/types';
import type { Result } from '@/rules/result';
import { toSnapshot } from '@/rules/studio/studio';
import { formatCount } from '@/rules/text/formatCount';

function describeCounts({ students, lessons, payments, events, todos }: Snapshot): string {
  return [
    formatCount(students.length, 'student'),
    formatCount(lessons.length, 'lesson'),
    formatCount(payments.length, 'payment'),
    formatCount(events.length, 'event'),
    formatCount(todos.length, 'to-do'),
  ].join(', ');
}

function ImportSheet({ backup, onClose }: { backup: Result<Snapshot>; onClose: () => void }): ReactNode {
  const studio = useStudio();
  const { importSnapshot } = useActions();

  if (!backup.ok) {
    return (
      <Sheet title="Can’t import this file" onClose={onClose}>
        <Text>{backup.message}</Text>
        <Text color="secondary">Nothing on this device was changed.</Text>
        <Button label="OK" variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title="Replace all records?"
      message="The file replaces everything on this device, settings included. This can’t be undone."
      confirmLabel="Replace everything"
      isDestructive
      onConfirm={() => importSnapshot(backup.value).then(onClose)}
      onClose={onClose}
    >
      <LabelledText label="On this device" text={describeCounts(toSnapshot(studio))} />
      <LabelledText label="In the file" text={describeCounts(backup.value)} />
    </ConfirmSheet>
  );
}

export function BackupSection(): ReactNode {
  const { lastExportedAt } = useSettings();
  const hasQuarantine = useAppStore((state) => state.hasQuarantine);
  const { exportRecords, exportQuarantine, pickBackup } = useBackup();
  const [pickedBackup, setPickedBackup] = useState<Result<Snapshot>>();
  return (
    <>
      <SectionLabel>Backup</SectionLabel>
      <Caption>
        Your records are only on this device. An exported file is your backup, and your way to a new phone.
      </Caption>
      <View>
        <NavRow
          icon="share-outline"
          label="Export records"
          detail={
            lastExportedAt
              ? `Last exported ${formatDay(toDay(new Date(lastExportedAt)), 'date')}`
              : 'Never exported'
          }
          onPress={exportRecords}
        />
        <NavRow
          icon="download-outline"
          label="Import a backup"
          detail="Replaces everything on this device"
          onPress={() => pickBackup().then(setPickedBackup)}
        />
        {hasQuarantine && (
          <NavRow
            icon="alert-circle-outline"
            label="Export damaged records"
            detail="What was set aside, exactly as it was found"
            onPress={exportQuarantine}
          />
        )}
      </View>
      {pickedBackup && <ImportSheet backup={pickedBackup} onClose={() => setPickedBackup(undefined)} />}
    </>
  );
}
