import type { StoreApi } from 'zustand';

import type { Moment } from '@/rules/calendar/types';
import type { Settings, Snapshot } from '@/rules/records/types';
import type { Command } from '@/rules/studio/command';
import type { Studio } from '@/rules/studio/studio';

import type { KeyNamespace } from './persistence/layout';
import type { QuarantinedText } from './persistence/repository';

export type LoadFailure = 'newerVersion' | 'unreadablePage' | 'unreadableStorage';

/** A collection, the settings or the manifest. */
export type StoredPart = KeyNamespace;

export interface Toast {
  text: string;
  kind: 'success' | 'error';
}

/** A toast text, or a function that derives it from the studio before and after the change. */
export type SuccessMessage = string | ((before: Studio, after: Studio) => string);

/** An action that saves never rejects: it resolves to false after showing an error toast. */
export interface Actions {
  loadRecords(options?: { skipUnreadablePages: boolean }): Promise<void>;
  runCommand(command: Command, successMessage?: SuccessMessage): Promise<boolean>;
  updateSettings(fields: Partial<Omit<Settings, 'currency'>>): Promise<boolean>;
  importSnapshot(snapshot: Snapshot): Promise<boolean>;
  /** Updates `now`, and generates missing lessons if the day has changed. */
  syncClock(): Promise<void>;
  /** Updates `now` and generates missing lessons, for a return to the foreground. */
  resumeApp(): Promise<void>;
  readQuarantine(): Promise<QuarantinedText[]>;
  dismissDamageNotice(): Promise<boolean>;
  showToast(text: string, kind?: Toast['kind']): void;
  hideToast(): void;
}

export interface AppState {
  status: 'loading' | 'ready' | LoadFailure;
  studio: Studio;
  /** Refreshed once a minute. Commands read the device's clock instead. */
  now: Moment;
  damagedParts: StoredPart[];
  hasQuarantine: boolean;
  toast: Toast | undefined;
  actions: Actions;
}

export type AppStore = StoreApi<AppState>;
