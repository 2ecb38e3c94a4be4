import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { matchCases, referenceIn } from '../search.js';
import { indexWords } from '../searchWords.js';
import { ANYWHERE, IN_NAMES } from './searchExamples.js';

const inProse = (text) => indexWords([{ names: [], prose: [text] }]);
const inName = (text) => indexWords([{ names: [text], prose: [] }]);
const finds = (typed, words) => matchCases(typed, [{ refNumber: -1, words: { note: words } }])[0] !== null;

test('identifiers, names and other scripts are found as people type them', () => {
  for (const [examples, wordsOf] of [
    [ANYWHERE, inProse],
    [[...ANYWHERE, ...IN_NAMES], inName],
  ]) {
    for (const [held, found, missed = []] of examples) {
      for (const typed of [...found, ...missed]) assert.equal(finds(typed, wordsOf(held)), found.includes(typed), `${typed} in ${held}`);
    }
  }
  for (const [held, [typed]] of IN_NAMES) assert.ok(!finds(typed, inProse(held)));
});

test('any text is found by its own beginning and by each of its words, in any letter case or Unicode form', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aZéüÑßøΩάЖй90۱ -./’東京ポンก한𠮷', '0123456789', 'abcdefghijklm'), maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(text, fc.nat(80), (written, length) => {
      const beginning = [...written].slice(0, length).join('');
      const searches = [beginning, beginning.toUpperCase(), beginning.normalize('NFD'), ...written.split(/[ ./-]/)];
      return searches.filter((typed) => /[\p{L}\p{N}]/u.test(typed)).every((typed) => finds(typed, inProse(written)));
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test('a saved case says where it matched', () => {
  const saved = [{ refNumber: 7, words: { case: inName('Válvula'), task: inName('Order gaskets'), note: inProse('Key at reception') } }];
  const matches = ['gask valv', 'c-7', 'Case C-0007', 'gask roof', '%'].flatMap((typed) => matchCases(typed, saved));
  assert.deepEqual(matches, [['case', 'task'], ['case'], ['case'], null, null]);
});

test('among words, only a printed reference names a case', () => {
  const typed = ['Case C-0019', 're: c0019, leak', '١٩', 'C–۰۰۱۹', 'lip #19', 'flat C-19 door', 'ABC-0019', 'X-C-0019'];
  assert.deepEqual(typed.map(referenceIn), [19, 19, 19, 19, null, null, null, null]);
});
