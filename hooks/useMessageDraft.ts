import { useState } from 'react';

import { composeMessage } from '@/rules/messages/composeMessage';
import { findMessageTopics, type MessageOrigin } from '@/rules/messages/topics';
import { formatAmount, maskAmounts } from '@/rules/money/formatAmount';
import type { MessageKind, Student } from '@/rules/records/types';

import { useNow, useStudio } from './useAppStore';
import { useMoneyFormat } from './useMoney';

interface EditedText {
  text: string;
  isSent: boolean;
}

export interface MessageDraft {
  kind: MessageKind;
  selectKind: (kind: MessageKind) => void;
  /** Undefined if the student has no record for this template to be about. */
  content: { text: string; maskedText: string } | undefined;
  editText: (text: string) => void;
  markSent: () => void;
  hasUnsentEdits: boolean;
}

/** Edits are kept per template, so that switching templates loses no typed text. */
export function useMessageDraft(student: Student, origin: MessageOrigin): MessageDraft {
  const studio = useStudio();
  const now = useNow();
  const format = useMoneyFormat();
  const [topics] = useState(() => findMessageTopics(studio, student, origin, now));
  const [kind, selectKind] = useState(topics.defaultKind);
  const [edits, setEdits] = useState<Partial<Record<MessageKind, EditedText>>>({});

  const edit = edits[kind];
  const text =
    edit?.text ??
    composeMessage(kind, topics, {
      templates: studio.messageTemplates,
      today: now.day,
      formatAmount: (amount) => formatAmount(amount, format),
    });

  return {
    kind,
    selectKind,
    content: text === undefined ? undefined : { text, maskedText: maskAmounts(text, format) },
    editText: (editedText) => setEdits({ ...edits, [kind]: { text: editedText, isSent: false } }),
    markSent: () => edit && setEdits({ ...edits, [kind]: { ...edit, isSent: true } }),
    hasUnsentEdits: Object.values(edits).some(({ isSent }) => !isSent),
  };
}
