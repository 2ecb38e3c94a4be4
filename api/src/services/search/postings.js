// The format of the search index. A shard is text with a line for each word: the word, then one private-use character, a posting, for
// each case and source that holds it. A search is then a regular expression over a few kilobytes, and parses nothing.
import { INDEXED_SOURCES } from '@teamcase/domain/search';
import { beginningsOf, lettersOf } from '@teamcase/domain/searchWords';

const FIRST_POSTING = 0xe000;
const POSTINGS = '\ue000-\uf8ff';
const SOURCE_BITS = 3;
const MOST_SOURCES = 1 << SOURCE_BITS;
/** With eight sources each, this many cases fill the private-use area. */
export const CASES_PER_BLOCK = 800;

/** A word's first letters choose its shard, so that all words that begin with a term are in one. */
const KEY_LENGTH = 3;
/** A team's phone or order numbers all begin alike, and would fill one shard. */
const IDENTIFIER_KEY = /^(?=.{0,6}\d).{7}/;
/** A block's shards double in number when they pass this mean length. */
const SHARD_LENGTH = 1200;

const LINE = new RegExp(`\n([^\n${POSTINGS}]+)([${POSTINGS}]+)`, 'g');
const LINE_WITHOUT_POSTINGS = new RegExp(`\n[^\n${POSTINGS}]+(?=\n|$)`, 'g');

export const blockOf = (refNumber) => Math.floor(refNumber / CASES_PER_BLOCK);

export const keyOf = (word) => IDENTIFIER_KEY.exec(lettersOf(word))?.[0] ?? lettersOf(word).slice(0, KEY_LENGTH);

const postingOf = ({ refNumber, source }) =>
  String.fromCharCode(FIRST_POSTING + (refNumber % CASES_PER_BLOCK) * MOST_SOURCES + INDEXED_SOURCES.indexOf(source));

function mark(found, firstRefNumber, postings, wanted) {
  for (let at = 0; at < postings.length; at += 1) {
    const place = postings.charCodeAt(at) - FIRST_POSTING;
    found[firstRefNumber + (place >> SOURCE_BITS)] |= (1 << (place % MOST_SOURCES)) & wanted;
  }
}

/** Sets in `found`, which is indexed by reference, the bit of each source that holds the term, if it is among those `wanted`. */
export function markHolders(found, shards, term, wanted) {
  const line = new RegExp(`\n(?:${beginningsOf(term).join('|')})[^${POSTINGS}]*([^\n]+)`, 'g');
  for (const { block, text } of shards) {
    for (let match = line.exec(text); match; match = line.exec(text)) mark(found, block * CASES_PER_BLOCK, match[1], wanted);
  }
}

// A term that is shorter than a word's key leads to another shard, so the word's beginning needs a line there.
function withShortBeginnings(words) {
  const all = new Set(words);
  for (const word of words) {
    const [letters, key] = [lettersOf(word), keyOf(word)];
    if (word === letters) all.add(word.slice(0, 1)).add(word.slice(0, 2));
    if (key.length > KEY_LENGTH) all.add(word.slice(0, word.length - letters.length + key.length - 1));
  }
  return all;
}

const linesIn = (text) => Array.from(text.matchAll(LINE), ([, word, postings]) => [word, postings]);

/** Sorts `[word, postings]` lines into a list for each of `count` shards. */
function linesByShard(lines, count, hashOf) {
  const shards = Array.from({ length: count }, () => []);
  const shardByKey = new Map();
  for (const line of lines) {
    const key = keyOf(line[0]);
    if (!shardByKey.has(key)) shardByKey.set(key, hashOf(key) % count);
    shards[shardByKey.get(key)].push(line);
  }
  return shards;
}

const textOf = (lines) => lines.map(([word, postings]) => `\n${word}${postings}`).join('');

function withLines(text, lines) {
  if (lines.length === 0) return text;
  const unplaced = new Map(lines);
  function extend(line, word, postings) {
    const added = unplaced.get(word);
    return unplaced.delete(word) ? line + [...added].filter((posting) => !postings.includes(posting)).join('') : line;
  }
  return text.replace(LINE, extend) + textOf([...unplaced]);
}

/** A block's shards after `updates`, each `{ refNumber, source, words, replaces }`. `hashOf` turns a key into a number. */
export function updatedShards(shards, updates, hashOf) {
  const added = new Map();
  for (const update of updates) {
    const posting = postingOf(update);
    for (const word of withShortBeginnings(update.words)) added.set(word, (added.get(word) ?? '') + posting);
  }
  const replaced = updates.filter(({ replaces }) => replaces).map(postingOf);
  const outdated = new RegExp(`[${replaced.join('')}]`, 'g');

  const merged = linesByShard(added, shards.length || 1, hashOf).map((lines, index) => {
    const kept = (shards[index] ?? '').replace(outdated, '');
    return withLines(kept === shards[index] ? kept : kept.replace(LINE_WITHOUT_POSTINGS, ''), lines);
  });
  const length = merged.reduce((sum, text) => sum + text.length, 0);
  const count = 2 ** Math.ceil(Math.log2(length / SHARD_LENGTH));
  return count > merged.length ? linesByShard(linesIn(merged.join('')), count, hashOf).map(textOf) : merged;
}
