import { useState } from 'react';

import { useSettings } from '@/hooks/useAppStore';
import type { TunerPreset } from '@/rules/records/types';
import type { Note } from '@/rules/tuning/notes';
import { getNoteTarget, getStringTargets } from '@/rules/tuning/presets';
import type { Tuning } from '@/rules/tuning/reading';

interface LockableTuning {
  tuning: Tuning;
  lockedNote: Note | null;
  lockString(note: Note | null): void;
}

/** The tuning that the settings select, narrowed to one string while that is locked. A new preset unlocks it. */
export function useTuning(): LockableTuning {
  const settings = useSettings();
  const [lock, setLock] = useState<{ preset: TunerPreset; note: Note } | null>(null);

  if (lock && lock.preset !== settings.tunerPreset) setLock(null);

  const strings = lock ? [getNoteTarget(lock.note, settings)] : getStringTargets(settings);
  return {
    tuning: { a4Hz: settings.a4Hz, strings },
    lockedNote: lock?.note ?? null,
    lockString: (note) => setLock(note === null ? null : { preset: settings.tunerPreset, note }),
  };
}
