// Keeps each list of cases as the server would give it, from the one record that changed.
import { CASE_COMPARATORS, isMine, OPEN_CASE_STATUSES, statusesOf } from '@teamcase/domain/cases';
import { hasOverdueTask, toPlainDate, wallClock } from '@teamcase/domain/dates';
import { keys } from './keys';
import { editReads, newer, recordsOf, updateLists, withRecords } from './lists';

// Hermes refuses some valid zones, such as America/Buenos_Aires. Until the server can be asked, the device's own day stands in.
function dayIn(timeZone, moment) {
  try {
    return wallClock(timeZone, moment).date;
  } catch {
    return toPlainDate(moment);
  }
}

function isInRange(record, { dated, from, to }, { timeZone }) {
  const moment = dated === 'closed' ? record.closedAt : record.createdAt;
  const day = moment && dayIn(timeZone, new Date(moment));
  return !!day && !(from && day < from) && !(to && day > to);
}

/** The server's filters besides the statuses, for a device to apply by itself. */
const FILTERS = {
  mine: (record, _, member) => isMine(member, record),
  owner: (record, { owner }) => record.ownerMemberId === owner,
  urgent: (record) => record.urgent,
  overdue: (record, { today }) => hasOverdueTask(record, today),
  findings: (record) => record.findingCount > 0,
  from: (record, filters, member) => isInRange(record, filters, member.organisation),
  to: (record, filters, member) => isInRange(record, filters, member.organisation),
};

export const passesFilters = (member, record, filters) =>
  statusesOf(filters).includes(record.status) && Object.entries(FILTERS).every(([name, passes]) => !filters[name] || passes(record, filters, member));

// A search needs all of a case, and a range of days the time zone as it now is, so those lists are fetched again instead.
const isFilteredHere = ({ q, from, to }) => !q && !from && !to;

export const isMyOpenCase = (member, record) => OPEN_CASE_STATUSES.includes(record.status) && isMine(member, record);

/** Whether `applyCase` and the counts that come with it keep this read current. */
export function followsByItself({ queryKey: [name, filters] }) {
  if (name === 'caseCounts') return !Object.values(filters).some(Boolean);
  return name === 'case' || name === 'heldCases' || (name === 'caseList' && isFilteredHere(filters));
}

function placeInList(list, arrived, filters, member) {
  const shown = list.rows.find(({ id }) => id === arrived.id);
  const record = newer(shown, arrived);
  const compare = CASE_COMPARATORS[filters.sort ?? 'updated'];
  const others = list.rows.filter((row) => row !== shown);
  // Past the last row lie cases that the device has not seen, so a record that sorts there waits for its page.
  const isInReach = !list.more || (list.rows.length > 0 && compare(record, list.rows.at(-1)) <= 0);
  if (!isInReach || !passesFilters(member, record, filters)) return withRecords(list, others);
  return withRecords(list, [...others, record].sort(compare).slice(0, list.more ? list.rows.length : Infinity));
}

/** The held cases are in the order of their references. Without `joins`, only one that is held already is replaced. */
export function placeHeldCase(queryClient, record, joins = true) {
  updateLists(queryClient, keys.heldCases(), (cases) => {
    const held = cases.find(({ id }) => id === record.id);
    if (!held) return joins ? [...cases, record].sort((a, b) => a.refNumber - b.refNumber) : cases;
    return record.revision === held.revision ? cases : cases.map((other) => (other === held ? newer(held, record) : other));
  });
}

/** Shows a case as it now stands wherever it belongs, and takes it out of the lists where it no longer does. */
export function applyCase(queryClient, member, { revision, ...record }) {
  editReads(queryClient, keys.case(record.id), (shown) => newer(shown, record));
  editReads(queryClient, keys.caseList(), (list, { queryKey: [, filters] }) => {
    if (isFilteredHere(filters)) return placeInList(list, record, filters, member);
    return withRecords(
      list,
      list.rows.map((row) => (row.id === record.id ? newer(row, record) : row))
    );
  });
  placeHeldCase(queryClient, { ...record, revision }, isMyOpenCase(member, record));
}

/** The newest copy that any read has of each case, by id. */
export function caseCopies(queryClient) {
  const copies = new Map();
  const queries = [keys.caseList(), keys.heldCases()].flatMap((queryKey) => queryClient.getQueriesData({ queryKey }));
  for (const record of queries.flatMap(([, data]) => recordsOf(data))) {
    if (!(copies.get(record.id)?.updatedAt > record.updatedAt)) copies.set(record.id, record);
  }
  return copies;
}
