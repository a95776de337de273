import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Calibration } from '@/hooks/tuner/useCalibration';
import { useActions, useSettings } from '@/hooks/useAppStore';
import { A4_RANGE } from '@/rules/records/limits';
import { formatFrequency } from '@/rules/tuning/descriptions';

import { PitchStepper } from './PitchStepper';

const RANGE_TEXT = `${A4_RANGE.min} to ${A4_RANGE.max} Hz`;

function CalibrationNotice({ isListening, measurement }: Calibration): ReactNode {
  const heardText = measurement ? `Heard ${formatFrequency(measurement.frequency)}` : null;
  if (isListening) {
    const message = heardText
      ? `${heardText}, which is not an A of ${RANGE_TEXT}.`
      : 'Let it ring for a second.';
    return <Notice kind="info" icon="mic-outline" title="Play the A above middle C" message={message} />;
  }
  if (!measurement) return null;
  return (
    <Notice
      kind="info"
      icon="checkmark"
      title={`A4 is now ${measurement.a4Hz} Hz`}
      message={`${heardText}.`}
    />
  );
}

interface ConcertPitchSheetProps {
  calibration: Calibration;
  hasMicrophone: boolean;
  onClose: () => void;
}

export function ConcertPitchSheet({
  calibration,
  hasMicrophone,
  onClose,
}: ConcertPitchSheetProps): ReactNode {
  const { a4Hz } = useSettings();
  const { updateSettings } = useActions();

  function changeA4(value: number): void {
    calibration.reset();
    void updateSettings({ a4Hz: value });
  }

  function closeSheet(): void {
    calibration.reset();
    onClose();
  }

  return (
    <Sheet title="Concert pitch" onClose={closeSheet}>
      <PitchStepper
        title={`${a4Hz} Hz`}
        caption={`A4, from ${RANGE_TEXT}`}
        stepName="1 Hz"
        step={1}
        range={A4_RANGE}
        value={a4Hz}
        onChange={changeA4}
      />
      {hasMicrophone && (
        <>
          <CalibrationNotice {...calibration} />
          {calibration.isListening ? (
            <Button label="Cancel" variant="secondary" onPress={calibration.reset} />
          ) : (
            <Button
              label="Take it from the piano"
              icon="mic-outline"
              variant="tinted"
              onPress={calibration.start}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
