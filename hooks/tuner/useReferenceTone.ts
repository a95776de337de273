import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { type LoopPlayer, useLoopPlayer } from '@/hooks/audio/useLoopPlayer';
import { useSettings } from '@/hooks/useAppStore';
import { A4_NOTE, type Note, type Target } from '@/rules/tuning/notes';
import { getNoteTarget } from '@/rules/tuning/presets';
import { renderToneLoop } from '@/rules/tuning/referenceTone';

export interface ReferenceTone extends LoopPlayer, Target {
  setNote(note: Note): void;
}

/** A sustained tone, which stops when the screen loses focus. */
export function useReferenceTone(): ReferenceTone {
  const [note, setNote] = useState(A4_NOTE);
  const { frequency } = getNoteTarget(note, useSettings());
  const player = useLoopPlayer(useCallback(() => renderToneLoop(frequency), [frequency]));

  const { stop } = player;
  useFocusEffect(useCallback(() => stop, [stop]));

  return { ...player, note, frequency, setNote };
}
