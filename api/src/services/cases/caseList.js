import { CASE_STATUSES, statusesOf } from '@teamcase/domain/cases';
import { addDays, startOfDay, wallClock } from '@teamcase/domain/dates';
import { invalidField } from '@teamcase/domain/errors';
import { referenceIn, sourceBit, sourcesIn } from '@teamcase/domain/search';
import { recall } from '../../db/recordCache.js';
import { now } from '../../db/scope.js';
import { Case, readTally } from '../../models/case.js';
import { CASE_ORDERS, narrowsBeyondStatus, pickCases } from '../../models/caseFinder.js';
import { Organisation } from '../../models/organisation.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { findMatches } from '../search/matching.js';
import { extrasOfCase } from './caseAccess.js';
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

/** The filter of `caseFinder.js` for a request, whose days are the organisation's. */
async function filterOf(member, { overdue, today, from, to, ...narrowing }) {
  if (from > to) throw invalidField('to', 'The last day cannot be before the first.');
  const { timeZone } = from || to || (overdue && !today) ? await Organisation.get(member.orgId) : {};
  return {
    ...narrowing,
    memberId: member.id,
    statuses: statusesOf(narrowing),
    dueBefore: overdue && (today ?? wallClock(timeZone, now()).date),
    since: from && startOfDay(timeZone, from),
    until: to && startOfDay(timeZone, addDays(to, 1)),
  };
}

/** A page of case records, with the `matches` of its search. `options` are `recall`'s. */
export async function findCasePage(member, { sort, cursor, limit, q, ...narrowing }, options) {
  const after = readCursor(cursor, CURSORS[sort]);
  const filter = await filterOf(member, narrowing);
  if (filter.statuses.length === 0) return { data: [], nextCursor: null };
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
  return { data, nextCursor, extrasOf: (record) => extrasOfCase(record, matchedIn(record)) };
}

/** Counts for the status filters. When very many cases pass a search or another filter, they are lower bounds, and `exact` is false. */
export async function countCasesByStatus(member, { q, ...narrowing }) {
  const filter = await filterOf(member, { ...narrowing, archived: true });
  const countsBy = (countOf) => Object.fromEntries(CASE_STATUSES.map((status) => [status, filter.statuses.includes(status) ? countOf(status) : 0]));
  if (!q && !narrowsBeyondStatus(filter)) {
    const tally = await readTally();
    return { counts: countsBy((status) => tally[status]), exact: true };
  }
  const { rows, exact } = await countMatches(filter, (await search(q)).matches);
  return { counts: countsBy((status) => rows.find((row) => row.status === status)?.count ?? 0), exact };
}
