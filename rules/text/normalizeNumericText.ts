/** Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts full-width and Eastern Arabic numerals to ASCII, drops format characters and collapses whitespace. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
