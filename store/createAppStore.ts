import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/types';
import { toMoment } from '@/rules/calendar/days';
import { generateMissingLessons } from '@/rules/schedule/generateLessons';
import type { Command, CommandContext } from '@/rules/studio/command';
import { applyChange, createEmptySnapshot, toSnapshot, toStudio } from '@/rules/studio/studio';

import { loadStudio, NewerLayoutError, UnreadablePageError } from './persistence/loadStudio';
import type { Repository } from './persistence/repository';
import type { Actions, AppState, AppStore, LoadFailure, SuccessMessage } from './types';

export type StoreDevice = Pick<Device, 'storage' | 'locale' | 'createId' | 'readClock'>;

const SAVE_FAILED_MESSAGE = 'Couldn’t save, so nothing was changed. Storage may be full.';

function toLoadFailure(error: unknown): LoadFailure {
  if (error instanceof NewerLayoutError) return 'newerVersion';
  return error instanceof UnreadablePageError ? 'unreadablePage' : 'unreadableStorage';
}

export function createAppStore({ storage, locale, createId, readClock }: StoreDevice): AppStore {
  const enqueue = pLimit(1);
  /** Undefined until loaded, and again once another instance of the app has written to storage. */
  let cachedRepository: Repository | undefined;
  storage.addExternalWriteListener?.(() => {
    cachedRepository = undefined;
  });

  function createContext(): CommandContext {
    return { now: toMoment(readClock()), createId };
  }

  async function openRepository(skipUnreadablePages = false): Promise<Repository> {
    if (cachedRepository) return cachedRepository;
    const loaded = await loadStudio(storage, { defaultCurrency: locale.currency, skipUnreadablePages });
    cachedRepository = loaded.repository;
    store.setState({
      studio: loaded.studio,
      damagedParts: cachedRepository.listDamagedParts(),
      hasQuarantine: cachedRepository.hasQuarantine(),
    });
    return cachedRepository;
  }

  /** Runs `write` after all earlier writes. Resolves to false, after an error toast, if it fails. */
  async function enqueueWrite(write: (repository: Repository) => Promise<void>): Promise<boolean> {
    try {
      await enqueue(async () => write(await openRepository()));
      return true;
    } catch (error) {
      console.warn('Write failed', error);
      actions.showToast(SAVE_FAILED_MESSAGE, 'error');
      return false;
    }
  }

  /** Updates the state first, so that the screen responds at once, and rolls it back if the save fails. */
  async function executeCommand(
    repository: Repository,
    command: Command,
    message?: SuccessMessage,
  ): Promise<void> {
    const before = store.getState().studio;
    const change = command(before, createContext());
    const after = applyChange(before, change);
    store.setState({ studio: after });
    try {
      await repository.saveChange(change);
    } catch (error) {
      store.setState({ studio: before });
      throw error;
    }
    if (message) actions.showToast(typeof message === 'string' ? message : message(before, after));
  }

  const actions: Actions = {
    async loadRecords(options) {
      try {
        await enqueue(() => openRepository(options?.skipUnreadablePages));
      } catch (error) {
        console.warn('Load failed', error);
        store.setState({ status: toLoadFailure(error) });
        return;
      }
      await actions.resumeApp();
      store.setState({ status: 'ready' });
    },

    runCommand: (command, message) =>
      enqueueWrite((repository) => executeCommand(repository, command, message)),

    updateSettings: (fields) =>
      actions.runCommand(({ settings }) => ({ settings: { ...settings, ...fields } })),

    importSnapshot: (snapshot) =>
      enqueueWrite(async (repository) => {
        const imported = toStudio(snapshot);
        const studio = applyChange(imported, generateMissingLessons()(imported, createContext()));
        await repository.saveSnapshot(toSnapshot(studio));
        store.setState({ studio });
        actions.showToast('Backup imported');
      }),

    async syncClock() {
      const now = toMoment(readClock());
      if (now.day === store.getState().now.day) store.setState({ now });
      else await actions.resumeApp();
    },

    async resumeApp() {
      store.setState({ now: toMoment(readClock()) });
      await actions.runCommand(generateMissingLessons());
    },

    readQuarantine: () => enqueue(async () => (await openRepository()).readQuarantine()),
    dismissDamageNotice: () =>
      enqueueWrite(async (repository) => {
        await repository.clearDamagedParts();
        store.setState({ damagedParts: [] });
      }),
    showToast: (text, kind = 'success') => store.setState({ toast: { text, kind } }),
    hideToast: () => store.setState({ toast: undefined }),
  };

  const store = createStore<AppState>(() => ({
    status: 'loading',
    studio: toStudio(createEmptySnapshot(locale.currency)),
    now: toMoment(readClock()),
    damagedParts: [],
    hasQuarantine: false,
    toast: undefined,
    actions,
  }));
  return store;
}
