import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '.';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const activeTags = new Set<string | undefined>();

beforeEach(() => {
  jest.useFakeTimers();
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

test('releasing one lock leaves another held', async () => {
  const lock = keepAwake.acquireLock();
  keepAwake.acquireLock();
  await jest.runAllTimersAsync();

  lock.release();
  await jest.runAllTimersAsync();

  expect(activeTags.size).toBe(1);
});

test('a lock can be released while it is still activating', async () => {
  keepAwake.acquireLock().release();
  await jest.runAllTimersAsync();

  expect(activeTags.size).toBe(0);
});
