import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

/** A browser reports no completion for a download, so its object URL is revoked after a delay. */
const REVOKE_DELAY_MS = 60_000;

export const files: Files = {
  async shareJsonFile(fileName, text) {
    const blob = new Blob([text], { type: 'application/json' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
    return { byteCount: blob.size };
  },

  async pickTextFile(maxBytes) {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'read', text: await file.text() };
  },
};
