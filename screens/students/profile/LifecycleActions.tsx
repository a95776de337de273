import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useStudio, useToday } from '@/hooks/useAppStore';
import { useAmountFormatter } from '@/hooks/useMoney';
import { getMonth } from '@/rules/calendar/months';
import { getStatement } from '@/rules/fees/statement';
import type { Student } from '@/rules/records/types';
import { archiveStudent, deleteStudent, restoreStudent } from '@/rules/students/lifecycle';
import { listStudentRecords } from '@/rules/studio/monthIndex';
import { formatCount } from '@/rules/text/formatCount';

const ARCHIVE = {
  label: 'Archive',
  effect: 'Their weekly lessons stop. Their notes, payments and anything they still owe are kept.',
  successMessage: 'Student archived',
  createCommand: archiveStudent,
};
const RESTORE = {
  label: 'Restore',
  effect: 'Their weekly lessons start again from today. The months in between are not billed.',
  successMessage: 'Student restored',
  createCommand: restoreStudent,
};

interface StudentConfirmationProps {
  student: Student;
  onClose: () => void;
}

function ArchiveConfirmation({ student, onClose }: StudentConfirmationProps): ReactNode {
  const today = useToday();
  const formatAmount = useAmountFormatter();
  const { runCommand } = useActions();
  const { label, effect, successMessage, createCommand } = student.archived ? RESTORE : ARCHIVE;
  // After either action, this month is billed as for an active student.
  const { due, received, adjustment } = getStatement(
    useStudio(),
    { ...student, archived: false },
    getMonth(today),
    today,
  );
  const isWaived = adjustment === 0;
  const [waiveThisMonth, setWaiveThisMonth] = useState(isWaived);

  function describeThisMonth(): string {
    if (isWaived) return 'This month is set as a month off.';
    return due > 0
      ? `This month’s fee of ${formatAmount(due)} stands.`
      : 'Nothing is billed for this month so far.';
  }

  function confirmChange(): Promise<boolean> {
    onClose();
    return runCommand(createCommand(student.id, { waiveThisMonth }), successMessage);
  }

  return (
    <Confirmation
      message={`${effect} ${describeThisMonth()}`}
      confirmLabel={label}
      onConfirm={confirmChange}
      onClose={onClose}
    >
      {(due > 0 || isWaived) && (
        <SwitchRow
          label="Waive this month’s fee"
          hint={
            received > 0
              ? `If waived, the ${formatAmount(received)} already paid shows as credit.`
              : undefined
          }
          value={waiveThisMonth}
          onChange={setWaiveThisMonth}
        />
      )}
    </Confirmation>
  );
}

interface DeleteConfirmationProps extends StudentConfirmationProps {
  onArchiveInstead: () => void;
  onDeleted: () => void;
}

function DeleteConfirmation({
  student,
  onClose,
  onArchiveInstead,
  onDeleted,
}: DeleteConfirmationProps): ReactNode {
  const studio = useStudio();
  const { runCommand } = useActions();
  const lessons = formatCount(listStudentRecords(studio.lessons, student.id).length, 'lesson');
  const payments = formatCount(listStudentRecords(studio.payments, student.id).length, 'payment');

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await runCommand(deleteStudent(student.id), 'Student deleted')) onDeleted();
  }

  return (
    <Confirmation
      message={`${lessons} and ${payments} go with them, along with their notes and events. Your past income will drop by what they paid. This can’t be undone.`}
      confirmLabel="Delete student"
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {!student.archived && <Button label="Archive instead" onPress={onArchiveInstead} />}
    </Confirmation>
  );
}

export function LifecycleActions({
  student,
  onDeleted,
}: {
  student: Student;
  onDeleted: () => void;
}): ReactNode {
  const [question, setQuestion] = useState<'archive' | 'delete'>();
  const archiveLabel = student.archived ? RESTORE.label : ARCHIVE.label;
  const closeSheet = (): void => setQuestion(undefined);
  return (
    <>
      <ButtonRow>
        <Button
          label={archiveLabel}
          icon="archive-outline"
          variant="secondary"
          size="small"
          onPress={() => setQuestion('archive')}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="danger"
          size="small"
          onPress={() => setQuestion('delete')}
        />
      </ButtonRow>
      {/* One sheet serves both questions: iOS cannot present a modal while it dismisses another. */}
      {question && (
        <Sheet
          title={`${question === 'delete' ? 'Delete' : archiveLabel} ${student.name}?`}
          onClose={closeSheet}
        >
          {question === 'archive' ? (
            <ArchiveConfirmation student={student} onClose={closeSheet} />
          ) : (
            <DeleteConfirmation
              student={student}
              onClose={closeSheet}
              onArchiveInstead={() => setQuestion('archive')}
              onDeleted={onDeleted}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
