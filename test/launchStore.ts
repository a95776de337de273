import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import { toSnapshot } from '@/rules/studio/studio';
import { createAppStore } from '@/store/createAppStore';

import { buildId, TEST_LOCALE, TEST_TIME } from './builders';

/** Starts the app's store on `storage`, as a launch does. */
export async function launchStore(storage, deviceOverrides = {}) {
  const device = { storage, locale: TEST_LOCALE, createId: buildId, readClock: () => new Date(TEST_TIME) };
  const { getState } = createAppStore({ ...device, ...deviceOverrides });
  const { actions } = getState();
  await actions.loadRecords();

  /** Returns the records in memory, in a canonical order. */
  function getRecords() {
    return mapValues(toSnapshot(getState().studio), (value) =>
      Array.isArray(value) ? sortBy(value, ['id']) : value,
    );
  }

  return { ...actions, getState, getRecords };
}
