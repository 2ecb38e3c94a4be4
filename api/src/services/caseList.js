import { CASE_STATUSES, parseRefCode, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import { Case, readTally } from '../models/case.js';
import { CASE_ORDERS, pickCases } from '../models/caseFinder.js';
import { hashedQueryTerms, matchedSources } from '../models/searchEntry.js';
import { presentCase } from './caseAccess.js';
import { countMatches, findCases } from './caseSearch.js';
import { cursorParts, readCursor, toPage } from './paging.js';

const { time, date, count } = cursorParts;
const CURSOR_PARTS = { updated: [time, count], due: [date, count], created: [count] };

const toFilter = (member, { mine, q }, statuses) => ({
  statuses,
  memberId: mine ? member.id : undefined,
  terms: q ? hashedQueryTerms(q) : undefined,
});

/** The case whose reference was typed, if it passes the other filters. */
async function findByReference(q, { statuses, memberId }) {
  const refNumber = q ? parseRefCode(q) : null;
  if (!refNumber) return undefined;
  const found = await Case.select('status = ANY($2) AND "refNumber" = $3', [statuses, refNumber]);
  return found.length > 0 ? (await pickCases([found[0].id], { statuses, memberId }, { sort: 'created', limit: 1 }))[0] : undefined;
}

// Sorts before every case, for the page that follows one holding nothing but the referenced case.
const START_KEYS = { updated: ['9999-12-31T00:00:00.000Z', 0], due: ['0001-01-01', 0], created: [2 ** 31 - 1] };

export async function listCases(member, { status, sort, cursor, limit, ...narrowing }) {
  const after = readCursor(cursor, CURSOR_PARTS[sort]);
  const filter = toFilter(member, narrowing, status ? [status] : UNARCHIVED_STATUSES);
  const referenced = await findByReference(narrowing.q, filter);
  const found = await findCases(filter, { sort, after, limit: limit + (referenced ? 2 : 1) });

  const others = referenced ? found.filter(({ id }) => id !== referenced.id) : found;
  const keyOf = (record) => (record === referenced ? START_KEYS[sort] : CASE_ORDERS[sort].keyOf(record));
  const page = toPage(referenced && !after ? [referenced, ...others] : others, limit, keyOf);
  page.data = page.data.map(presentCase);

  if (filter.terms && page.data.length > 0) {
    const ids = page.data.map(({ id }) => id);
    const sources = await matchedSources(ids, filter.terms);
    for (const record of page.data) record.matchedIn = record.id === referenced?.id ? ['case'] : (sources.get(record.id) ?? []);
  }
  return page;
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
