import type { Moment } from '@/rules/calendar/types';

import { type Change, mergeChanges } from './change';
import { applyChange, type Studio } from './studio';

export interface CommandContext {
  now: Moment;
  createId: () => string;
}

/** Computes a change from the studio as it is when the command reaches the front of the write queue. */
export type Command = (studio: Studio, context: CommandContext) => Change;

/** Combines `commands` into one change. Each command sees the effect of the ones before it. */
export function chainCommands(...commands: Command[]): Command {
  return (initialStudio, context) => {
    let studio = initialStudio;
    let combinedChange: Change = {};
    for (const command of commands) {
      const change = command(studio, context);
      studio = applyChange(studio, change);
      combinedChange = mergeChanges(combinedChange, change);
    }
    return combinedChange;
  };
}
