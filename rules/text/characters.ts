import { deburr } from 'es-toolkit/string';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Tells whether `text` has at most `maxLength` code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  // A code point takes at most two UTF-16 units.
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

/** Returns the first grapheme of `name`, in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name.trim().toUpperCase());
  return initial;
}

/** Folds case, diacritics, apostrophe forms and runs of whitespace. */
export function normalizeForSearch(text: string): string {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}
