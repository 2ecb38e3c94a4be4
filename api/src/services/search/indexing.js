// Moves the backlog into the index. A search reads both, so it is right before, during and after.
import { currentScope, takeTurn } from '../../db/scope.js';
import { removeOldEntries } from '../../models/oldSearchIndex.js';
import { caseIdsByReference, nextInBacklog, organisationsWithBacklog, takeFromBacklog, updateSearchOfCases } from '../../models/searchBacklog.js';
import { readBlock, removeBlock, writeBlock } from '../../models/searchIndex.js';
import { inTurns } from '../common/inTurns.js';
import { blockOf, CASES_PER_BLOCK, updatedShards } from './postings.js';
import { readUpdates } from './sources.js';

/** Few enough that other requests hardly wait for the embedded database. */
const CASES_PER_STEP = 100;
const ENTRIES_CONSIDERED = 2000;

const takeIndexTurn = () => takeTurn(`search ${currentScope().orgId}`);

// The entries are taken before the records are read, so a write that this misses still has its own entry.
async function indexCases(block, refNumbers) {
  const entries = await takeFromBacklog(refNumbers);
  const [updates, shards] = await Promise.all([readUpdates(entries), readBlock(block)]);
  writeBlock(block, shards, updatedShards(shards, updates, currentScope().keyring.hashTerm));
  removeOldEntries(refNumbers);
}

/** Resolves to whether more is waiting. */
export async function indexNextCases() {
  takeIndexTurn();
  const waiting = [...new Set(await nextInBacklog(ENTRIES_CONSIDERED))];
  if (waiting.length === 0) return false;
  const block = blockOf(waiting[0]);
  await indexCases(block, waiting.filter((refNumber) => blockOf(refNumber) === block).slice(0, CASES_PER_STEP));
  return waiting.length > CASES_PER_STEP || waiting.some((refNumber) => blockOf(refNumber) !== block);
}

export const indexBacklog = (options) => inTurns('indexing for search', organisationsWithBacklog, indexNextCases, options);

/** Makes one block anew from its cases, without reading what it held. */
export async function rebuildBlock(block) {
  const refNumbers = Array.from({ length: CASES_PER_BLOCK }, (_, index) => block * CASES_PER_BLOCK + index);
  takeIndexTurn();
  removeBlock(block);
  updateSearchOfCases([...(await caseIdsByReference(refNumbers)).keys()]);
  await indexCases(block, refNumbers);
}
