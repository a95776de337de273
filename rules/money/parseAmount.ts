import { MAX_AMOUNT, MAX_TEXT_LENGTH } from '@/rules/records/limits';
import type { Amount } from '@/rules/records/types';
import type { Result } from '@/rules/result';
import { normalizeNumericText } from '@/rules/text/normalizeNumericText';

import { getDecimalCount, type MoneyFormat } from './currency';
import { formatAmount } from './formatAmount';

interface NumberParts {
  integer: string;
  fraction: string;
}

/** Captures the prefix, the number and the suffix. A dot after a letter ("Rs.") belongs to the prefix. */
const AMOUNT_PATTERN = /^((?:\p{L}\.|[^\d.,])*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/u;
/** A currency symbol, or a regional dollar ("US$", but not "k$"). The cent sign is a different unit. */
const SYMBOL_PATTERN = /^((?!¢)\p{Sc}|([acrs]|[a-z]{2})\$)$/u;
/** Signs written in letters, beyond the one that the device's locale uses. */
const LETTER_SIGNS = ['원', '円', '元', 'kr', 'zł', 'kč', 'ft', 'fr', 'rs', 'rp', 'rm', 'r'];
/** Plain digits, groups of three, or Indian grouping (1,20,000), with one separator throughout. */
const INTEGER_PATTERNS = [/^\d*$/, /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/, /^[1-9]\d?(,\d{2})+,\d{3}$/];
const GROUP_SIZE = 3;

const UNREADABLE_MESSAGE = 'Enter the amount in digits, like 1200.';
const TOO_MANY_DECIMALS_MESSAGES: Record<number, string> = {
  0: 'This currency has no decimals.',
  2: 'Use at most two decimals.',
  3: 'Use at most three decimals.',
};

function isInteger(text: string): boolean {
  return INTEGER_PATTERNS.some((pattern) => pattern.test(text));
}

function normalizeSign(text: string): string {
  return normalizeNumericText(text)
    .replace(/[\d., ]/g, '')
    .toLowerCase();
}

/** Accepts an empty affix or a currency sign, and rejects affixes that change the value ("-", "k", "만"). */
function isAllowedAffix(affix: string, format: MoneyFormat): boolean {
  if (affix.trim() === '') return true;
  const sign = normalizeSign(affix);
  const knownSigns = [format.currency.toLowerCase(), normalizeSign(formatAmount(0, format)), ...LETTER_SIGNS];
  return SYMBOL_PATTERN.test(sign) || knownSigns.includes(sign);
}

/** Decides whether the last "." or "," in `digits` is a decimal mark or a group separator. */
function splitNumber(digits: string, { currency, decimalMark }: MoneyFormat): Result<NumberParts> {
  const markIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits[markIndex];
  const asInteger = { integer: digits, fraction: '' };
  const asDecimal = { integer: digits.slice(0, markIndex), fraction: digits.slice(markIndex + 1) };

  const isValidDecimal =
    markIndex >= 0 &&
    isInteger(asDecimal.integer) &&
    !asDecimal.integer.includes(mark) &&
    /^\d*$/.test(asDecimal.fraction);
  if (!isInteger(digits)) {
    return isValidDecimal ? { ok: true, value: asDecimal } : { ok: false, message: UNREADABLE_MESSAGE };
  }

  // Both readings are valid only for one mark followed by three digits, as in "1,200".
  const decimalCount = getDecimalCount(currency);
  if (!isValidDecimal || decimalCount === 0) return { ok: true, value: asInteger };
  if (mark === decimalMark) return { ok: true, value: asDecimal };
  if (decimalCount !== GROUP_SIZE) return { ok: true, value: asInteger };

  const { integer, fraction } = asDecimal;
  return {
    ok: false,
    message: `This could be read two ways. Type ${integer}${fraction} or ${integer}${decimalMark}${fraction}.`,
  };
}

/** Parses typed or pasted text into minor units. */
export function parseAmount(text: string, format: MoneyFormat): Result<Amount> {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, message: UNREADABLE_MESSAGE };
  const normalizedText = normalizeNumericText(text).replace(/[‘’]/g, "'");
  if (normalizedText === '') return { ok: false, message: 'Enter an amount.' };

  const [, prefix, digits, suffix] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) return { ok: false, message: UNREADABLE_MESSAGE };
  if (/[-−]/.test(prefix)) return { ok: false, message: 'The amount can’t be negative.' };
  if (!isAllowedAffix(prefix, format) || !isAllowedAffix(suffix, format)) {
    return { ok: false, message: UNREADABLE_MESSAGE };
  }

  const parts = splitNumber(digits, format);
  if (!parts.ok) return parts;
  const { integer, fraction } = parts.value;
  const decimalCount = getDecimalCount(format.currency);
  if (fraction.length > decimalCount) return { ok: false, message: TOO_MANY_DECIMALS_MESSAGES[decimalCount] };

  const amount = Number(integer.replace(/\D/g, '') + fraction.padEnd(decimalCount, '0'));
  if (amount > MAX_AMOUNT) {
    return { ok: false, message: `The amount can be at most ${formatAmount(MAX_AMOUNT, format)}.` };
  }
  return { ok: true, value: amount };
}
