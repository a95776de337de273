import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Reproduces iOS on a full disk: the write is rejected, but its value is cached. */
function mockCachedWriteFailure() {
  AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    await AsyncStorage.multiSet([[key, value]]);
    throw new Error('Failed to write value.');
  });
}

test('a rejected write leaves the previous value', async () => {
  await storage.set('existing', 'old');
  mockCachedWriteFailure();
  await expect(storage.set('existing', 'new')).rejects.toThrow('Failed to write');
  expect(await storage.get('existing')).toBe('old');
});

test('a rejected first write leaves the key absent', async () => {
  mockCachedWriteFailure();
  await expect(storage.set('absent', 'new')).rejects.toThrow('Failed to write');
  expect(await storage.get('absent')).toBeNull();
});

test('a key whose read failed is not reported as absent afterwards', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read storage file.'));
  await expect(storage.get('unreadable')).rejects.toThrow('Failed to read');
  await expect(storage.get('unreadable')).rejects.toThrow('after a failed read');
});
