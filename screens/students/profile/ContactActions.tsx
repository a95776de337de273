import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useDevice';
import type { Student } from '@/rules/records/types';

const PHONE_ACTIONS = [
  { label: 'Call', icon: 'call-outline', method: 'openDialer', failure: 'This device can’t make calls.' },
  { label: 'SMS', icon: 'chatbox-outline', method: 'openSms', failure: 'This device can’t send an SMS.' },
] as const;

export function ContactActions({ student }: { student: Student }): ReactNode {
  const navigation = useNavigation();
  const { messaging } = useDevice();
  const { showToast } = useActions();
  const phone = student.parentPhone;
  return (
    <ButtonRow>
      {phone
        ? PHONE_ACTIONS.map(({ label, icon, method, failure }) => (
            <Button
              key={method}
              label={label}
              icon={icon}
              variant="secondary"
              size="small"
              onPress={() => messaging[method](phone).catch(() => showToast(failure, 'error'))}
            />
          ))
        : null}
      <Button
        label="Message parent"
        icon="chatbubble-outline"
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate('Message', { studentId: student.id })}
      />
    </ButtonRow>
  );
}
