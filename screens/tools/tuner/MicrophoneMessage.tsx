import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MicrophoneFailure } from '@/device/microphone/types';
import { useActions } from '@/hooks/useAppStore';
import { useDevice } from '@/hooks/useDevice';

const TEXTS: Record<MicrophoneFailure, { title: string; message: string }> = {
  denied: {
    title: 'The tuner needs the microphone',
    message: 'It listens to the instrument to find its pitch. No sound is recorded or stored.',
  },
  missing: { title: 'No microphone found', message: 'Connect a microphone or a headset, then try again.' },
  busy: {
    title: 'The microphone is busy',
    message: 'A call or another app is using it, or it is muted. Free it, then try again.',
  },
  interrupted: {
    title: 'Listening was interrupted',
    message: 'A call, another app or an unplugged headset cut the microphone off.',
  },
};

const BROWSER_INSTRUCTIONS =
  'To allow it, open the site settings beside the address bar and turn on Microphone.';

interface MicrophoneMessageProps {
  failure: MicrophoneFailure;
  onRetry: () => void;
}

export function MicrophoneMessage({ failure, onRetry }: MicrophoneMessageProps): ReactNode {
  const { openSettings } = useDevice().microphone;
  const { showToast } = useActions();
  const { title, message } = TEXTS[failure];
  const isDenied = failure === 'denied';

  function showSettingsError(): void {
    showToast('Couldn’t open Settings. Find Ledgerline in your phone’s settings.', 'error');
  }

  return (
    <Card role="alert" aria-live="polite">
      <EmptyState
        icon="mic-off-outline"
        title={title}
        message={isDenied && !openSettings ? `${message} ${BROWSER_INSTRUCTIONS}` : message}
      >
        {isDenied && openSettings ? (
          <Button label="Open Settings" onPress={() => openSettings().catch(showSettingsError)} />
        ) : (
          <Button label="Try again" onPress={onRetry} />
        )}
      </EmptyState>
    </Card>
  );
}
