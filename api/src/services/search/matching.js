// Finds the cases that a search matches, as references. Which of those the caller gets to see is left to the case list's own query.
import { holdersOfBoth, holdersOfPart, holdsTerm, sourceBit, SOURCES } from '@teamcase/domain/search';
import { searchParts } from '@teamcase/domain/searchWords';
import { currentScope } from '../../db/scope.js';
import { oldIndexFor } from '../../models/oldSearchIndex.js';
import { readBacklog } from '../../models/searchBacklog.js';
import { listBlocks, readShards } from '../../models/searchIndex.js';
import { blockOf, CASES_PER_BLOCK, keyOf, markHolders } from './postings.js';
import { readUpdates } from './sources.js';

/** The stored index with its backlog laid over it. */
async function openIndex(typed, sources) {
  const wanted = sources.reduce((bits, source) => bits | sourceBit(source), 0);
  const [stored, entries] = await Promise.all([listBlocks(), readBacklog()]);
  const changes = entries.filter(({ changed }) => changed);
  const updates = await readUpdates(changes, sources);
  const readOldIndex = changes.length < entries.length ? oldIndexFor(typed) : () => [];
  const lastBlock = entries.reduce((last, { refNumber }) => Math.max(last, blockOf(refNumber)), Math.max(0, ...stored.map(({ block }) => block)));

  /** Maps each term to the sources that hold it, by reference. It is complete only for `blocks`. */
  async function holdersOf(terms, blocks) {
    const keys = [...new Set(terms.map(keyOf))];
    const [shardsByKey, oldByTerm] = await Promise.all([
      Promise.all(keys.map((key) => readShards(blocks, currentScope().keyring.hashTerm(key)))),
      Promise.all(terms.map(readOldIndex)),
    ]);
    const holdersOfTerm = (term, index) => {
      const found = new Uint8Array((lastBlock + 1) * CASES_PER_BLOCK);
      markHolders(found, shardsByKey[keys.indexOf(keyOf(term))], term, wanted);
      for (const { refNumber, source } of oldByTerm[index]) found[refNumber] |= sourceBit(source) & wanted;
      for (const { refNumber, source, words, replaces } of updates) {
        if (replaces) found[refNumber] &= ~sourceBit(source);
        if (holdsTerm(words, term)) found[refNumber] |= sourceBit(source);
      }
      return found;
    };
    return new Map(terms.map((term, index) => [term, holdersOfTerm(term, index)]));
  }
  return { stored, holdersOf };
}

const NO_MATCHES = Buffer.alloc(CASES_PER_BLOCK);
const hasMatchIn = (matches, block) => !NO_MATCHES.equals(matches.subarray(block * CASES_PER_BLOCK, (block + 1) * CASES_PER_BLOCK));

const longestFirst = (a, b) => b[0][0].length - a[0][0].length;

/** For each reference, the bits of the sources in which the search matched: 0 for a case that does not match. */
export async function findMatches(typed, sources = SOURCES) {
  const { stored, holdersOf } = await openIndex(typed, sources);
  let [blocks, matches] = [stored, undefined];
  // Long words are the rarest, and each leaves fewer blocks to read for the next.
  for (const part of searchParts(typed).sort(longestFirst)) {
    if (matches) blocks = blocks.filter(({ block }) => hasMatchIn(matches, block));
    const holders = await holdersOf([...new Set(part.flat())], blocks);
    const found = holdersOfPart(part, (term) => holders.get(term));
    matches = matches ? holdersOfBoth(matches, found) : found;
  }
  return matches ?? new Uint8Array();
}
