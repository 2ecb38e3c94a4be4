import { parseRefCode } from './cases.js';

/** Longer words are told apart by their first letters only. */
const LONGEST_TERM = 24;

export const MATCH_LABELS = { case: 'case details', task: 'tasks', note: 'notes', media: 'photos and files', checklist: 'the checklist' };

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the soft hyphen. Other scripts need their marks.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u00ad/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: a word can begin anywhere in a run of these.
const UNSPACED_RUN = /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}]+)/u;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Text without letter case or accents. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);

function* wordsOf(text) {
  for (const word of new Set(fold(text).match(WORD))) {
    // Splitting on a captured group puts the unspaced runs at the odd places.
    for (const [index, piece] of word.split(UNSPACED_RUN).entries()) {
      if (piece) yield { letters: [...piece], unspaced: index % 2 === 1 };
    }
  }
}

const pairsOf = (letters) => letters.slice(1).map((letter, index) => letters[index] + letter);

/** Every term under which these texts can be found: each beginning of each word. */
export function indexTerms(texts) {
  const terms = new Set();
  for (const { letters, unspaced } of wordsOf(texts.join(' '))) {
    if (unspaced) {
      for (const term of [...letters, ...pairsOf(letters)]) terms.add(term);
    } else {
      let beginning = '';
      for (const letter of letters.slice(0, LONGEST_TERM)) terms.add((beginning += letter));
    }
  }
  return terms;
}

/** The terms that must all be present for a search to match. */
export function queryTerms(query) {
  const terms = [...wordsOf(query)].flatMap(({ letters, unspaced }) =>
    unspaced && letters.length > 1 ? pairsOf(letters) : letters.slice(0, LONGEST_TERM).join('')
  );
  return [...new Set(terms)];
}

export const caseSearchTexts = (record) => [
  record.title,
  record.description,
  record.locationText,
  record.externalRef,
  record.refCode,
  record.refNumber,
];
export const taskSearchTexts = (task) => [task.title, task.notes];

/**
 * The server's search, for one case saved on a device. `termsBySource` maps keys of MATCH_LABELS to the results of `indexTerms`.
 * Returns the sources that matched, or null when the case does not match.
 */
export function matchCase(query, caseRecord, termsBySource) {
  if (parseRefCode(query) === caseRecord.refNumber) return ['case'];
  const terms = queryTerms(query);
  const sources = Object.entries(termsBySource);
  if (terms.length === 0 || !terms.every((term) => sources.some(([, known]) => known.has(term)))) return null;
  return sources.filter(([, known]) => terms.some((term) => known.has(term))).map(([source]) => source);
}
