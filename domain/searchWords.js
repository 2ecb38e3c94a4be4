// Turns stored text into the words under which it is found, and a typed search into terms. A term matches a word that begins with it.
// The server stores these words, so a change here needs a migration that calls `rebuild_search()`.
import { spellings } from './typedText.js';

/** Longer words are told apart by their first letters only. */
const LONGEST_WORD = 24;
/** A longer row of numbers is a table of readings, not one identifier. */
const LONGEST_IDENTIFIER = 36;
/** `0176 12` is written without its space too, while `1/2` is not 12. */
const SHORTEST_GROUPED_NUMBER = 5;
/** From this length, a term is also found inside identifiers and compounds. */
const SHORTEST_INNER_TERM = 4;

// Neither mark can be typed into a term.
const INNER_MARK = '~';
const END_MARK = '!';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: a word can begin anywhere in a run of these.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}]+/gu;
const GAP = /([^\p{L}\p{N}\p{M}]+)/u;
const TIGHT_GAP = /^['./_-]$/;
const LOOSE_GAP = /^[ ()./#:-]{1,3}$/;

const hasDigit = (word) => /\d/.test(word);
const isUnspaced = (word) => word >= '\u0e00' && word.search(UNSPACED) === 0;
const cut = (word) => word.slice(0, LONGEST_WORD);
const distinct = (lists) => [...new Map(lists.map((list) => [JSON.stringify(list), list])).values()];
const withoutLeadingZeros = (word) => word.replace(/(^|\D)0+(?=\d)/g, '$1');

// `0176 123`, `CD 5678` and `1234 X` may each be one identifier.
const isCodePart = (word) => word.length <= 4 || hasDigit(word);
const mayBeOneCode = (before, after) => (hasDigit(before) || hasDigit(after)) && isCodePart(before) && isCodePart(after);
const mayBeOneNumber = (before, after) => /\d$/.test(before) && /^\d/.test(after);

/** The point in `8.6`, but not those in `01.23.45` or `123.456`. `pieces[at]` is the word after it. */
const isDecimalPoint = (pieces, at) =>
  pieces[at - 1] === '.' &&
  /\d$/.test(pieces[at - 2]) &&
  /^\d\d?(?!\d)/.test(pieces[at]) &&
  pieces[at - 3] !== '.' &&
  !(pieces[at + 1] === '.' && pieces[at + 2]);

/** The words of folded text, in chains of those that are also written as one: `o'connor`, `ab-1234-x`. */
function chainsOf(folded, joinsAcrossSpace) {
  // Splitting on a captured group puts the gaps at the odd places.
  const pieces = folded.replace(UNSPACED, '|$&|').split(GAP);
  const chains = [];
  for (let at = 0; at < pieces.length; at += 2) {
    const [before, gap, word] = [pieces[at - 2], pieces[at - 1], pieces[at]];
    if (!word) continue;
    const joins = before && (TIGHT_GAP.test(gap) || (joinsAcrossSpace(before, word) && LOOSE_GAP.test(gap)));
    if (joins && !isDecimalPoint(pieces, at)) chains.at(-1).push(word);
    else chains.push([word]);
  }
  return chains;
}

function readsAsOne(chain) {
  const joined = chain.join('');
  return chain.length === 1 || (joined.length <= LONGEST_IDENTIFIER && (/\D/.test(joined) || joined.length >= SHORTEST_GROUPED_NUMBER));
}

/** Each letter with the next, and the last one alone. */
const pairsOf = (word) => [...word].map((letter, index, letters) => letter + (letters[index + 1] ?? ''));

/** The chain without its gaps, from each place at which a word, a number or its letters begin; in identifiers and names, from any place. */
function wordsOfChain(chain, isName) {
  if (!readsAsOne(chain)) return chain.flatMap((word) => wordsOfChain([word], isName));
  const joined = chain.join('').slice(0, LONGEST_IDENTIFIER);
  const isIdentifier = hasDigit(joined);
  if (chain.length === 1 && !isIdentifier && !isName) return [cut(joined)];

  const words = [];
  const ending = /\d$/.test(joined) ? END_MARK : '';
  let at = 0;
  for (const run of chain.flatMap((word) => word.match(/\d+|\D+/g))) {
    if (at >= joined.length) break;
    words.push(cut(joined.slice(at) + ending), cut(withoutLeadingZeros(joined.slice(at)) + ending));
    const lastInner = isIdentifier || isName ? Math.min(at + run.length - 1, joined.length - SHORTEST_INNER_TERM) : at;
    for (let inner = at + 1; inner <= lastInner; inner += 1) words.push(INNER_MARK + cut(joined.slice(inner)));
    at += run.length;
  }
  return words;
}

/** The words under which some records are found, given `{ names, prose }` for each. In names, the ends of compounds count too. */
export function indexWords(textsOfRecords) {
  const words = new Set();
  for (const kind of ['names', 'prose']) {
    const text = textsOfRecords.flatMap((texts) => texts[kind]).join('\n');
    for (const chain of spellings(text).flatMap((folded) => chainsOf(folded, mayBeOneCode))) {
      for (const word of isUnspaced(chain[0]) ? pairsOf(chain[0]) : wordsOfChain(chain, kind === 'names')) words.add(word);
    }
  }
  return [...words];
}

/** A word that holds the term begins with one of these. */
export const beginningsOf = (term) => (term.length >= SHORTEST_INNER_TERM ? [term, INNER_MARK + term] : [term]);

/** A word, or one of a term's beginnings, as it is spelt. */
export const lettersOf = (word) => (word[0] === INNER_MARK ? word.slice(1) : word);

function readingsOf(chain) {
  const joined = chain.join('');
  const unpadded = withoutLeadingZeros(joined);
  return [
    chain,
    chain.length > 1 && readsAsOne(chain) && [joined],
    // Only as a whole number: `WO-0073` is `WO-73`, and not the beginning of `WO-731`.
    unpadded !== joined && readsAsOne(chain) && /\d$/.test(joined) && [unpadded + END_MARK],
  ].filter(Boolean);
}

/** The parts of a search, all of which must match. A part is a list of readings, one of which must match; a reading is a list of terms. */
export function searchParts(typed) {
  const [plain, speltOut] = spellings(typed).map((folded) => chainsOf(folded, mayBeOneNumber));
  const parts = plain.flatMap((chain, index) => {
    if (!isUnspaced(chain[0])) return [[chain, speltOut?.[index]].filter(Boolean).flatMap(readingsOf)];
    const pairs = pairsOf(chain[0]);
    return (pairs.length > 1 ? pairs.slice(0, -1) : pairs).map((pair) => [[pair]]);
  });
  return distinct(parts.map((readings) => distinct(readings.map((terms) => terms.map(cut)))));
}
