import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Makes the picker return a cached copy, without a size, as some Android providers do. */
function mockPickedFile(text) {
  const file = new File(Paths.cache, 'picked.txt');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size: null }] });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('an export reaches the share sheet as a named file', async () => {
  await files.shareJsonFile('ledgerline.json', '{"a":1}');
  expect(getSharedFile().name).toBe('ledgerline.json');
  expect(await getSharedFile().text()).toBe('{"a":1}');
});

test('an export deletes the previous one', async () => {
  await files.shareJsonFile('first.json', '{}');
  const firstFile = getSharedFile();
  await files.shareJsonFile('second.json', '{}');
  expect(firstFile.exists).toBe(false);
});

test('a file of any type can be picked and is read', async () => {
  mockPickedFile('{}');
  expect(await files.pickTextFile(2)).toEqual({ status: 'read', text: '{}' });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a file over the limit is refused', async () => {
  mockPickedFile('{ }');
  expect(await files.pickTextFile(2)).toEqual({ status: 'tooLarge' });
});

test('the cached copy is deleted after reading', async () => {
  const cachedCopy = mockPickedFile('{}');
  await files.pickTextFile(2);
  expect(cachedCopy.exists).toBe(false);
});

test('a cancelled picker is reported as such', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickTextFile(2)).toEqual({ status: 'cancelled' });
});
