import { tidy } from './typedText.js';

const MOST = { wholeDigits: 9, decimals: 6 };

const NOT_A_NUMBER = { error: 'Enter a number, such as 12 or 3.5.' };
const TOO_LONG = { error: `A number can have at most ${MOST.wholeDigits} digits before its decimal mark and ${MOST.decimals} after it.` };

// Groups of three (1 234 567), or of two and a last one of three, as in India (12,34,567).
const GROUPED = /^[1-9]\d{0,2}([ '.,])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Arabic keypads have their own thousands and decimal marks.
const tidyNumber = (typed) => tidy(typed).replace(/\s/g, ' ').replace(/٬/g, "'").replace(/٫/g, '.').trim();

function withoutUnit(text, unit) {
  const suffix = tidyNumber(unit ?? '').toLowerCase();
  return suffix && text.toLowerCase().endsWith(suffix) ? text.slice(0, -suffix.length).trim() : text;
}

/** The last point or comma is the decimal mark, unless it repeats: then it separates thousands. */
function splitAtDecimalMark(digits) {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  return at >= 0 && digits.indexOf(digits[at]) === at ? [digits.slice(0, at), digits.slice(at + 1)] : [digits, ''];
}

function fromDigits(sign, digits) {
  const [grouped, decimals] = splitAtDecimalMark(digits);
  const whole = GROUPED.test(grouped) ? grouped.replace(/\D/g, '') : grouped;
  if (!/^\d+$/.test(whole + decimals)) return NOT_A_NUMBER;
  if (whole.length > MOST.wholeDigits || decimals.length > MOST.decimals) return TOO_LONG;
  // Adding 0 turns -0 into 0.
  return { value: Number(`${sign}0${whole}.${decimals}`) + 0 };
}

/**
 * Reads a number as people type it: `3,5`, `3.5`, `1 234,5`, `1,234.5`, or with its `unit` after it. Returns `{ value }` or `{ error }`.
 * For text such as `1,234`, which means different things in different countries, `readings` holds the two numbers that it could be.
 */
export function readNumber(typed, unit) {
  const isText = typeof typed === 'string';
  if (!isText && typeof typed !== 'number') return NOT_A_NUMBER;
  const [, sign, digits] = /^([+-]?) ?(.*)$/s.exec(isText ? withoutUnit(tidyNumber(typed), unit) : String(typed));
  const result = fromDigits(sign, digits);
  if (!isText || !AMBIGUOUS.test(digits)) return result;

  const whole = Number(sign + digits.replace(/\D/, ''));
  return {
    error: `${sign}${digits} could be a whole number or a decimal. Type ${whole} or ${sign}${digits}0.`,
    readings: [whole, result.value],
  };
}
