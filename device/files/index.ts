import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

export const files: Files = {
  async shareJsonFile(fileName, text) {
    // An Android app can read the file after shareAsync resolves, so it is deleted by the next export.
    const exportDirectory = new Directory(Paths.cache, 'export');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    return { byteCount: file.size };
  },

  async pickTextFile(maxBytes) {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.length) return { status: 'cancelled' };

    // Android's providers may report no size, so the size is taken from the cached copy.
    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'read', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
