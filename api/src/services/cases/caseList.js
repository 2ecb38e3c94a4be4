import { CASE_STATUSES, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import { referenceIn, sourceBit, sourcesIn } from '@teamcase/domain/search';
import { recall } from '../../db/recordCache.js';
import { Case, readTally } from '../../models/case.js';
import { CASE_ORDERS, narrowsBeyondStatus, pickCases } from '../../models/caseFinder.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { findMatches } from '../search/matching.js';
import { presentCase } from './caseAccess.js';
import { countMatches, findCases } from './caseSearch.js';

const { time, date, count } = cursorParts;
const CURSORS = { updated: cursorOf(time, count), due: cursorOf(date, count), created: cursorOf(count) };

// Sorts before every case, for the page that follows one holding nothing but the referenced case.
const START_KEYS = { updated: ['9999-12-31T00:00:00.000Z', 0], due: ['0001-01-01', 0], created: [2 ** 31 - 1] };

/** The `matches` of a search, among which the case that it names always is, and that case's `refNumber`. */
async function search(q) {
  if (!q) return {};
  const [matches, refNumber] = [await findMatches(q), referenceIn(q)];
  if (!refNumber) return { matches };
  matches[refNumber] = sourceBit('case');
  return { matches, refNumber };
}

/** A page of case records, with the `matches` of its search. `options` are `recall`'s. */
export async function findCasePage(member, { status, sort, cursor, limit, q, ...narrowing }, options) {
  const after = readCursor(cursor, CURSORS[sort]);
  const filter = { ...narrowing, memberId: member.id, statuses: status ? [status] : UNARCHIVED_STATUSES };
  const { matches, refNumber } = await search(q);
  // The case that was named comes first, and not again in its place.
  if (refNumber) matches[refNumber] = 0;
  const [named, others] = await Promise.all([
    refNumber && !after ? pickCases(filter, { limit: 1 }, { refNumbers: [refNumber] }) : [],
    findCases(filter, matches, { sort, after, limit: limit + 1 }),
  ]);
  const keyOf = (record) => (record.refNumber === refNumber ? START_KEYS[sort] : CASE_ORDERS[sort].keyOf(record));
  return { matches, ...toPage(await recall(Case, [...named, ...others], options), limit, keyOf) };
}

export async function listCases(member, request) {
  const { data, nextCursor, matches } = await findCasePage(member, request);
  const matchedIn = ({ refNumber }) => matches && sourcesIn(matches[refNumber] || sourceBit('case'));
  return { data: data.map((record) => presentCase(record, matchedIn(record))), nextCursor };
}

/** Counts for the status filters. When very many cases pass a search or another filter, they are lower bounds, and `exact` is false. */
export async function countCasesByStatus(member, { q, ...narrowing }) {
  const filter = { ...narrowing, memberId: member.id, statuses: CASE_STATUSES };
  if (!q && !narrowsBeyondStatus(filter)) return { counts: await readTally(), exact: true };

  const { rows, exact } = await countMatches(filter, (await search(q)).matches);
  const counts = Object.fromEntries(CASE_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]));
  return { counts, exact };
}
