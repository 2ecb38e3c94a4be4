// What keyboards, input methods and pasting do to text, undone in one place. The results are for comparing and parsing: what people
// wrote is stored as they wrote it.
import punycode from 'punycode.js';

const NOT_ASCII = /[^\0-\x7f]/;
// Direction marks, soft hyphens and zero-width characters.
const INVISIBLE = /\p{Cf}/gu;
const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic stretching stroke and variation selectors. Other scripts
// need their marks.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0670|\u0640|[\ufe00-\ufe0f]/g;
const PLAIN_LETTERS = {
  // Unicode does not split these into a base and an accent.
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' },
  // Persian, Urdu and Arabic keyboards have letters that look alike, or that writers swap.
  ...{ ک: 'ك', ی: 'ي', ى: 'ي', ة: 'ه', ہ: 'ه', ە: 'ه', ٱ: 'ا' },
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const HIRAGANA = /[\u3041-\u3096]/g;
const TO_KATAKANA = 0x60;
const SPELT_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

// Unicode keeps the digits of each script together, from zero to nine.
function valueOf(digit) {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before += 1;
  return before % 10;
}

/** The text with ASCII digits, spaces, hyphens and apostrophes, and without full-width or invisible characters. */
export function tidy(typed) {
  if (!NOT_ASCII.test(typed)) return typed;
  return typed
    .replace(INVISIBLE, '')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[^\S\n]/g, ' ')
    .replace(OTHER_DIGITS, valueOf)
    .replace(/[−‐-―]/g, '-')
    .replace(/[‘’ʼ´′]/g, "'");
}

/** Tidy text without letter case or accents, and with one spelling of the letters that keyboards swap. */
export function fold(text) {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return tidy(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + TO_KATAKANA));
}

/** The folded text and, if it has umlauts, the same with them spelt out: `muller` and `mueller`. */
export function spellings(text) {
  if (!NOT_ASCII.test(text)) return [fold(text)];
  const small = text.toLowerCase().normalize('NFC');
  const speltOut = small.replace(/[äöüøå]/g, (letter) => SPELT_OUT[letter]);
  return speltOut === small ? [fold(text)] : [fold(text), fold(speltOut)];
}

/** A sign-in code without the spaces and hyphens that group its digits. */
export const tidyCode = (typed) => tidy(typed.normalize('NFKC')).replace(/[\s-]/g, '');

const tidyDomain = (domain) => domain.replace(INVISIBLE, '').normalize('NFKC').toLowerCase().replace(/。/g, '.');

// A label is decoded only if it is the one true encoding of a name in letters, so that mail still goes to the same host.
function readableLabel(label) {
  try {
    const decoded = punycode.toUnicode(label);
    return /^[\p{L}\p{N}\p{M}-]+$/u.test(decoded) && punycode.toASCII(tidyDomain(decoded)) === label ? decoded : label;
  } catch {
    return label;
  }
}

/** The one spelling of an e-mail address: in small letters, with a plain apostrophe, and `müller` for a domain's `xn--mller-kva`. */
export function tidyAddress(typed) {
  const [name, ...domains] = typed.split(/[@＠]/);
  const readable = (domain) => tidyDomain(domain).trimEnd().split('.').map(readableLabel).join('.');
  return [tidy(name).trimStart().toLowerCase().normalize('NFC'), ...domains.map(readable)].join('@');
}
