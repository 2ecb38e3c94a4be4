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

const takeIndexTurn = () => takeTurn(`search ${currentScope().orgId}`);

// The entries are taken before the records are read, so a write that this misses still has its own entry.
async function indexCases(block, refNumbers) {
  const entries = await takeFromBacklog(refNumbers);
  const [updates, shards] = await Promise.all([readUpdates(entries), readBlock(block)]);
  writeBlock(block, shards, updatedShards(shards, updates, currentScope().keyring.hashTerm));
  removeOldEntries(refNumbers);
}

/** Takes the cases that follow the entry `after`. If more are waiting, it resolves to the last entry that it took. */
export async function indexNextCases(after) {
  takeIndexTurn();
  const waiting = await nextInBacklog(CASES_PER_STEP + 1, after);
  if (waiting.length === 0) return undefined;
  const block = blockOf(waiting[0].refNumber);
  const end = waiting.findIndex(({ refNumber }, index) => index === CASES_PER_STEP || blockOf(refNumber) !== block);
  const taken = end < 0 ? waiting : waiting.slice(0, end);
  await indexCases(
    block,
    taken.map(({ refNumber }) => refNumber)
  );
  return end < 0 ? undefined : taken.at(-1);
}

/** Passes through each backlog once. What is written behind it waits for the next pass, or a few busy cases could hold up all others. */
export function indexBacklog(options) {
  const reached = new Map();
  async function step() {
    const { orgId } = currentScope();
    return reached.set(orgId, await indexNextCases(reached.get(orgId))).get(orgId);
  }
  return inTurns('indexing for search', organisationsWithBacklog, step, options);
}

/** Makes one block anew from its cases, without reading what it held. */
export async function rebuildBlock(block) {
  const refNumbers = Array.from({ length: CASES_PER_BLOCK }, (_, index) => block * CASES_PER_BLOCK + index);
  takeIndexTurn();
  removeBlock(block);
  updateSearchOfCases([...(await caseIdsByReference(refNumbers)).keys()]);
  await indexCases(block, refNumbers);
}
