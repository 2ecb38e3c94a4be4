import { CASE_STATUSES, isMine, parseRefCode, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import { recall } from '../../db/recordCache.js';
import { Case, caseByReference, readTally } from '../../models/case.js';
import { CASE_ORDERS } from '../../models/caseFinder.js';
import { hashedQueryTerms, matchedSources } from '../../models/searchEntry.js';
import { presentCase } from './caseAccess.js';
import { countMatches, findCases } from './caseSearch.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const { time, date, count } = cursorParts;
const CURSORS = { updated: cursorOf(time, count), due: cursorOf(date, count), created: cursorOf(count) };

const toFilter = (member, { mine, q }, statuses) => ({
  statuses,
  memberId: mine ? member.id : undefined,
  terms: q ? hashedQueryTerms(q) : undefined,
});

/** The case whose reference was typed, if it passes the other filters. */
async function findByReference(q, { statuses, memberId }) {
  const refNumber = q ? parseRefCode(q) : null;
  if (!refNumber) return undefined;
  const found = await caseByReference(refNumber, statuses);
  return found && (!memberId || isMine({ id: memberId }, found)) ? found : undefined;
}

// Sorts before every case, for the page that follows one holding nothing but the referenced case.
const START_KEYS = { updated: ['9999-12-31T00:00:00.000Z', 0], due: ['0001-01-01', 0], created: [2 ** 31 - 1] };

/** A page of case records, with the hashed `terms` that were sought and the case that was `referenced`, if any. `options` are `recall`'s. */
export async function findCasePage(member, { status, sort, cursor, limit, mine, q }, options) {
  const after = readCursor(cursor, CURSORS[sort]);
  const filter = toFilter(member, { mine, q }, status ? [status] : UNARCHIVED_STATUSES);
  const referenced = await findByReference(q, filter);
  const found = await recall(Case, await findCases(filter, { sort, after, limit: limit + (referenced ? 2 : 1) }), options);

  const others = referenced ? found.filter(({ id }) => id !== referenced.id) : found;
  const keyOf = (record) => (record === referenced ? START_KEYS[sort] : CASE_ORDERS[sort].keyOf(record));
  return { terms: filter.terms, referenced, ...toPage(referenced && !after ? [referenced, ...others] : others, limit, keyOf) };
}

export async function listCases(member, request) {
  const { data, nextCursor, terms, referenced } = await findCasePage(member, request);
  const sources = terms && data.length > 0 ? await matchedSources(data, terms) : undefined;
  const matchedIn = (record) => (record === referenced ? ['case'] : sources?.get(record.id));
  return { data: data.map((record) => presentCase(record, matchedIn(record))), nextCursor };
}

/** Counts for the status filters. When a search or "Mine" matches very many cases, they are lower bounds, and `exact` is false. */
export async function countCasesByStatus(member, narrowing) {
  const filter = toFilter(member, narrowing, CASE_STATUSES);
  if (!filter.terms && !filter.memberId) return { counts: await readTally(), exact: true };

  const referenced = await findByReference(narrowing.q, filter);
  const { rows, exact } = await countMatches(filter, referenced?.id);
  const counts = Object.fromEntries(CASE_STATUSES.map((status) => [status, Number(status === referenced?.status)]));
  for (const { status, count } of rows) counts[status] += count;
  return { counts, exact };
}
