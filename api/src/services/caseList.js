// A filter that few cases pass is answered by fetching those and sorting them. One that many pass is answered by walking the sort order
// until the page is full. Either way the work depends on the page, not on the size of the organisation.
import { CASE_STATUSES, parseRefCode, UNARCHIVED_STATUSES } from '@teamcase/domain/cases';
import { Case, readTally } from '../models/case.js';
import { CASE_ORDERS, casesOfMember, countCases, pickCases, walkCases } from '../models/caseFinder.js';
import { casesWithTerms, hashedQueryTerms, matchedSources } from '../models/searchEntry.js';
import { presentCase } from './caseAccess.js';
import { cursorParts, readCursor, toPage } from './paging.js';

/** How many search entries still count as few, and how many cases a walk looks at before it gives up. */
export const EFFORT = { few: 1000, longestWalk: 6000 };
const MOST_WORDS_TRIED = 6;

const { time, date, count } = cursorParts;
const CURSOR_PARTS = { updated: [time, count], due: [date, count], created: [count] };

const toFilter = (member, { mine, q }, statuses) => ({
  statuses,
  memberId: mine ? member.id : undefined,
  terms: q ? hashedQueryTerms(q) : undefined,
});

/** Cases among which the matches must be, from the narrowest part of the filter. Unless `complete`, it is only a sample. */
async function findCandidates(filter) {
  const lookUps = (filter.terms ?? []).slice(0, MOST_WORDS_TRIED).map((term) => () => casesWithTerms([term], EFFORT.few));
  if (filter.memberId) lookUps.push(() => casesOfMember(filter, EFFORT.few));
  let ids = [];
  for (const lookUp of lookUps) {
    ids = await lookUp();
    if (ids.length < EFFORT.few) break;
  }
  return { ids: [...new Set(ids)], complete: ids.length < EFFORT.few };
}

async function casesWithEveryTerm(terms) {
  const sets = await Promise.all(terms.slice(0, MOST_WORDS_TRIED).map(async (term) => new Set(await casesWithTerms([term], null))));
  return [...sets[0]].filter((id) => sets.every((set) => set.has(id)));
}

async function findCases(filter, page) {
  if (!filter.terms && !filter.memberId) return walkCases(filter, page);
  if (filter.terms?.length === 0) return [];
  const { ids, complete } = await findCandidates(filter);
  if (complete) return pickCases(ids, filter, page);
  if (!filter.terms) return walkCases(filter, page);
  const found = await walkCases(filter, page, EFFORT.longestWalk);
  // Each word is common, but they are rare together, or rare in this stretch of the list.
  return found.length === page.limit ? found : pickCases(await casesWithEveryTerm(filter.terms), filter, page);
}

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

  const { ids, complete } = filter.terms?.length === 0 ? { ids: [], complete: true } : await findCandidates(filter);
  const referenced = await findByReference(narrowing.q, filter);
  const counts = Object.fromEntries(CASE_STATUSES.map((status) => [status, Number(status === referenced?.status)]));
  const others = ids.filter((id) => id !== referenced?.id);
  for (const row of await countCases(others, filter)) counts[row.status] += row.count;
  return { counts, exact: complete };
}
