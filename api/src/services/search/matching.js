// Finds the cases that a search matches, as references. Which of those the caller gets to see is left to the case list's own query.
import { holdersOfBoth, holdersOfEither, holdsTerm, sourceBit, SOURCES } from '@teamcase/domain/search';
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

  // Two spellings of a word mostly lead to the same shards.
  const asked = new Map();
  function shardsOf(key, blocks) {
    const question = `${key} ${blocks.map(({ block }) => block)}`;
    if (!asked.has(question)) asked.set(question, readShards(blocks, currentScope().keyring.hashTerm(key)));
    return asked.get(question);
  }

  /** The sources that hold a term, by reference. It is complete only for `blocks`. */
  async function holdersOf(term, blocks) {
    const [shards, old] = await Promise.all([shardsOf(keyOf(term), blocks), readOldIndex(term)]);
    const found = new Uint8Array((lastBlock + 1) * CASES_PER_BLOCK);
    markHolders(found, shards, term, wanted);
    for (const { refNumber, source } of old) found[refNumber] |= sourceBit(source) & wanted;
    for (const { refNumber, source, words, replaces } of updates) {
      if (replaces) found[refNumber] &= ~sourceBit(source);
      if (holdsTerm(words, term)) found[refNumber] |= sourceBit(source);
    }
    return found;
  }
  return { stored, holdersOf };
}

const NO_MATCHES = Buffer.alloc(CASES_PER_BLOCK);
const hasMatchIn = (matches, block) => !NO_MATCHES.equals(matches.subarray(block * CASES_PER_BLOCK, (block + 1) * CASES_PER_BLOCK));

/** The holders of all `items`. Each leaves fewer blocks to read for the next, so the rarest should come first. */
async function holdersOfAll(items, blocks, holdersOf) {
  let matches;
  for (const item of items) {
    const found = await holdersOf(item, matches ? blocks.filter(({ block }) => hasMatchIn(matches, block)) : blocks);
    matches = matches ? holdersOfBoth(matches, found) : found;
  }
  return matches ?? new Uint8Array();
}

const longestFirst = (a, b) => b.length - a.length;

// A team's numbers begin alike, as with an area code.
const rarestFirst = ([first, ...rest]) => [...rest.sort(longestFirst), first];

/** For each reference, the bits of the sources in which the search matched: 0 for a case that does not match. */
export async function findMatches(typed, sources = SOURCES) {
  const { stored, holdersOf } = await openIndex(typed, sources);
  const holdersOfPart = async (readings, blocks) =>
    (await Promise.all(readings.map((terms) => holdersOfAll(rarestFirst(terms), blocks, holdersOf)))).reduce(holdersOfEither);
  const parts = searchParts(typed).sort((a, b) => longestFirst(a[0][0], b[0][0]));
  return holdersOfAll(parts, stored, holdersOfPart);
}
