import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { InputScreen } from '@/components/form/InputScreen';
import { StudentCard } from '@/components/StudentCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { Notice } from '@/components/ui/Notice';
import { toChoices } from '@/components/ui/RadioGroup';
import { TextField } from '@/components/ui/TextField';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useDevice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useAreAmountsHidden } from '@/hooks/useMoney';
import { useStudent } from '@/hooks/useRetainedRecord';
import type { MessageKind } from '@/rules/records/types';
import type { RootScreenProps } from '@/screens/routes';

const TEMPLATE_CHOICES = toChoices<MessageKind>({
  lessonReminder: 'Lesson reminder',
  feeDue: 'Fee due',
  lessonSummary: 'Lesson summary',
  eventReminder: 'Event reminder',
});

const NO_TOPIC_MESSAGES: Record<MessageKind, string> = {
  lessonReminder: 'There is no upcoming lesson. Add a weekly time or a make-up first.',
  feeDue: 'There is nothing left to pay.',
  lessonSummary: 'Write the lesson’s progress or homework first.',
  eventReminder: 'There is no upcoming event. Add one on the student’s profile.',
};

export function MessageScreen({ route }: RootScreenProps<'Message'>): ReactNode {
  const student = useStudent(route.params.studentId);
  const { messaging } = useDevice();
  const { showToast } = useActions();
  const draft = useMessageDraft(student, route.params);
  const guard = useDiscardGuard(draft.hasUnsentEdits);
  const [isEditing, setIsEditing] = useState(false);
  const [hasSendFailed, setHasSendFailed] = useState(false);
  const isMasked = useAreAmountsHidden() && !isEditing;

  const phone = student.parentPhone;
  const text = draft.content?.text ?? '';
  const isEmpty = text.trim() === '';

  function selectTemplate(kind: MessageKind): void {
    // Each template has its own field, which starts unfocused.
    if (kind !== draft.kind) setIsEditing(false);
    draft.selectKind(kind);
  }

  async function shareMessage(): Promise<void> {
    try {
      if ((await messaging.shareText(text)) === 'shared') draft.markSent();
    } catch {
      setHasSendFailed(true);
    }
  }

  function sendSms(recipient: string): Promise<void> {
    return messaging.openSms(recipient, text).then(draft.markSent, shareMessage);
  }

  async function copyMessage(): Promise<void> {
    try {
      await messaging.copyText(text);
      draft.markSent();
      showToast('Message copied');
    } catch {
      showToast('Couldn’t copy. Select the text and copy it by hand.', 'error');
    }
  }

  const copyFallback = hasSendFailed ? (
    <Notice
      icon="alert-circle-outline"
      title="Couldn’t open an app to send this"
      message="Copy it and paste it into one."
    >
      <Button label="Copy" icon="copy-outline" disabled={isEmpty} onPress={copyMessage} />
    </Notice>
  ) : null;

  return (
    <InputScreen
      title="Message"
      guard={guard}
      footer={
        <>
          {copyFallback}
          <ButtonRow>
            <Button
              label="Share"
              icon="share-outline"
              variant={phone ? 'secondary' : 'primary'}
              disabled={isEmpty}
              onPress={shareMessage}
            />
            {phone ? (
              <Button label="Send SMS" icon="send" disabled={isEmpty} onPress={() => sendSms(phone)} />
            ) : null}
          </ButtonRow>
        </>
      }
    >
      <StudentCard
        student={student}
        detail={[student.parentName, phone || 'No phone number saved'].filter(Boolean).join(' · ')}
      />
      <ChoiceGrid
        columnCount={2}
        label="Template"
        choices={TEMPLATE_CHOICES}
        value={draft.kind}
        onChange={selectTemplate}
      />
      {draft.content ? (
        <TextField
          key={draft.kind}
          multiline
          label="Message preview"
          hint="Tap to edit before sending."
          value={isMasked ? draft.content.maskedText : text}
          onChange={draft.editText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          style={styles.preview}
        />
      ) : (
        <Notice
          kind="info"
          icon="information-circle-outline"
          title="Nothing to send"
          message={NO_TOPIC_MESSAGES[draft.kind]}
        />
      )}
    </InputScreen>
  );
}

const styles = StyleSheet.create({ preview: { minHeight: 180 } });
