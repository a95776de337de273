import { useEffect, useEffectEvent, useState } from 'react';

import type { MicrophoneFailure } from '@/device/microphone/types';
import { useDevice } from '@/hooks/useDevice';
import { createFrameExtractor, type PitchFrame } from '@/rules/tuning/frames';

interface PitchInputOptions {
  isEnabled: boolean;
  onFrame(frame: PitchFrame): void;
  /** The frames have stopped, so the next one does not follow on from the last. */
  onStop(): void;
}

export interface PitchInput {
  failure: MicrophoneFailure | null;
  retry(): void;
}

/** Holds the microphone while `isEnabled` and turns its buffers into pitch frames. */
export function usePitchInput({ isEnabled, onFrame, onStop }: PitchInputOptions): PitchInput {
  const { microphone } = useDevice();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<MicrophoneFailure | null>(null);
  const handleFrame = useEffectEvent(onFrame);
  const handleStop = useEffectEvent(onStop);

  // Once per mount, not per start: Android's prompt sends the app to the background, so a request on every
  // return to the foreground would loop.
  useEffect(() => {
    void microphone.requestPermission().then(() => setHasRequestedPermission(true));
  }, [microphone]);

  useEffect(() => {
    if (!isEnabled || !hasRequestedPermission) return;
    const extractFrames = createFrameExtractor();
    const capture = microphone.start({
      onBuffer(buffer) {
        setFailure(null);
        for (const frame of extractFrames(buffer)) handleFrame(frame);
      },
      onFailure(reason) {
        setFailure(reason);
        handleStop();
      },
    });
    return () => {
      capture.stop();
      setFailure(null);
      handleStop();
    };
  }, [microphone, isEnabled, hasRequestedPermission, retryCount]);

  return { failure, retry: () => setRetryCount(retryCount + 1) };
}
