import { normalizeNumericText } from './normalizeNumericText';

/** Rewrites the punctuation of a pasted phone number as spaces and hyphens. Letters are left for validation. */
export function normalizePhone(text: string): string {
  return (
    normalizeNumericText(text)
      // "(0)" after a country code is the national trunk prefix, which must not be dialled.
      .replace(/^(\+\d+) ?\(0\)/, '$1 ')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[()[\]./ ]+/g, ' ')
      .trim()
  );
}

export function toDialableNumber(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}
