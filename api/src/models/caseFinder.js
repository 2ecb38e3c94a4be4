// The case list's SQL. A filter is `{ statuses, memberId }` and any of the keys of FILTERS; a page is `{ sort, after?, limit }`. Cases
// are found as row versions, which `recordCache.js` turns into records. The list's indexes hold the columns that it filters and sorts by,
// so a walk need not read the rows that it passes over: a filter on another column must add it to them.
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { ROW_VERSION } from '../db/recordCache.js';
import { query, queryColumn } from '../db/scope.js';
import { all, join, ownRows, raw, sql } from '../db/sql.js';

const dateOf = ({ dated }) => raw(dated === 'closed' ? '"closedAt"' : '"createdAt"');

/** The filters that have an index for each status. */
const INDEXED_FILTERS = {
  owner: (memberId) => sql`"ownerMemberId" = ${memberId}`,
  urgent: () => sql`urgent`,
  dueBefore: (day) => sql`"dueOrder" < ${day}`,
  findings: () => sql`"findingCount" > 0`,
  since: (moment, filter) => sql`${dateOf(filter)} >= ${moment}`,
  until: (moment, filter) => sql`${dateOf(filter)} < ${moment}`,
};

/** The ids of the cases in which a member has an open task. Those of an archived case are not pending. */
const casesWithTaskOf = ({ memberId, statuses }) => sql`
  SELECT "caseId" FROM tasks WHERE ${ownRows()} AND "assigneeMemberId" = ${memberId} AND pending
  UNION ALL SELECT id FROM cases WHERE ${statuses.includes('archived')} AND ${ownRows()} AND status = 'archived' AND "openTaskCount" > 0
                                   AND ${memberId} = ANY("openAssigneeMemberIds")`;

/** What narrows the list besides its statuses. Each entry takes its value and the whole filter, and combines with search and counts. */
const FILTERS = {
  ...INDEXED_FILTERS,
  // A bit for each reference. The search was made on the same snapshot, but an empty index has no bit for every case.
  matchBits: (bits) => sql`CASE WHEN "refNumber" < ${bits.length * 8} THEN get_bit(${bits}::bytea, "refNumber") = 1 END`,
  mine: (_, filter) => sql`("ownerMemberId" = ${filter.memberId} OR "openTaskCount" > 0 AND id IN (${casesWithTaskOf(filter)}))`,
};

const conditionsOf = (filter) => Object.entries(FILTERS).flatMap(([name, conditionOf]) => (filter[name] ? conditionOf(filter[name], filter) : []));

export const narrowsBeyondStatus = (filter) => conditionsOf(filter).length > 0;

export const isIndexed = (filter) => Object.keys(INDEXED_FILTERS).some((name) => filter[name]);

export const CASE_ORDERS = {
  updated: { columns: ['"updatedAt"', '"refNumber"'], descending: true, keyOf: (record) => [record.updatedAt, record.refNumber] },
  due: { columns: ['"dueOrder"', '"refNumber"'], descending: false, keyOf: (record) => [record.nextDueDate ?? NO_DUE_DATE, record.refNumber] },
  created: { columns: ['"refNumber"'], descending: true, keyOf: (record) => [record.refNumber] },
};

function orderOf({ sort = 'created', after }) {
  const { columns, descending } = CASE_ORDERS[sort];
  const keys = raw(columns.join(', '));
  return {
    keys,
    orderBy: raw(`ORDER BY ${columns.map((column) => (descending ? `${column} DESC` : column)).join(', ')}`),
    onPage: after && sql`(${keys}) ${raw(descending ? '<' : '>')} (${join(after)})`,
  };
}

/** The next `reach` cases in order, merged from one index range for each status. They are read only as far as they are needed. */
function stretch(filter, page, reach, columns = sql`id`) {
  const { keys, orderBy, onPage } = orderOf(page);
  const range = (status) => sql`
    (SELECT ${columns}, status, ${keys}, ${all(...conditionsOf(filter))} AS passes FROM cases
     WHERE ${all(ownRows(), sql`status = ${status}`, onPage)} ${orderBy} LIMIT ${reach})`;
  return sql`(SELECT * FROM (${join(filter.statuses.map(range), ' UNION ALL ')}) ranges ${orderBy} LIMIT ${reach})`;
}

/** The cases with these `ids` or `refNumbers`. OFFSET 0 keeps the planner to a look-up by key. */
function candidates(filter, page, { ids, refNumbers }) {
  const { keys, onPage } = orderOf(page);
  const passes = all(sql`status = ANY(${filter.statuses})`, onPage, ...conditionsOf(filter));
  const chosen = ids ? sql`id = ANY(${`{${ids}}`})` : sql`"refNumber" = ANY(${`{${refNumbers}}`})`;
  return sql`(SELECT id, status, ${keys}, ${passes} AS passes FROM cases WHERE ${ownRows()} AND ${chosen} OFFSET 0)`;
}

/** At most `most` cases of each status that pass the filter, in no order, by whichever indexes the planner finds best. */
function passing(filter, page, most = null) {
  const { keys, onPage } = orderOf(page);
  const ofStatus = (status) => sql`
    (SELECT id, status, ${keys}, ${all(onPage)} AS passes FROM cases
     WHERE ${all(ownRows(), sql`status = ${status}`, ...conditionsOf(filter))} ${most ? sql`LIMIT ${most}` : sql`OFFSET 0`})`;
  return sql`(${join(filter.statuses.map(ofStatus), ' UNION ALL ')})`;
}

const firstOf = (columns, cases, page) => sql`SELECT ${raw(columns)} FROM ${cases} c WHERE passes ${orderOf(page).orderBy} LIMIT ${page.limit}`;

const pageOf = (cases, page) =>
  queryColumn(sql`
    SELECT (SELECT ${raw(ROW_VERSION)} FROM cases WHERE ${ownRows()} AND id = page.id)
    FROM (${firstOf('*', cases, page)}) page ${orderOf(page).orderBy}`);

/** Walks the sort order until the page is full, or until it has passed `reach` cases. If it can skip none, it reads their rows as it goes. */
export const walkCases = (filter, page, reach = null) =>
  narrowsBeyondStatus(filter)
    ? pageOf(stretch(filter, page, reach), page)
    : queryColumn(firstOf(ROW_VERSION, stretch(filter, page, reach, sql`id, xmin`), page));

/** Sorts the cases `among` `{ ids }` or `{ refNumbers }`, and returns the first that pass the filter. */
export const pickCases = (filter, page, among) => pageOf(candidates(filter, page, among), page);

/** Fetches every case that passes a filter that `isIndexed`, and returns the first in order. */
export const sortCases = (filter, page) => pageOf(passing(filter, page), page);

/** `[{ status, count }]` for a filter that `isIndexed`. Each status is counted up to `most`. */
export const countEachStatus = (filter, most) =>
  query(sql`SELECT status, count(*)::int AS count FROM ${passing(filter, {}, most)} c GROUP BY status`);

/** `[{ status, count }]` of at most `most` cases that pass the filter: those `among` some, or else the newest. */
export const countCases = (filter, most, among) =>
  query(sql`
    SELECT status, count(*)::int AS count
    FROM (SELECT status FROM ${among ? candidates(filter, {}, among) : stretch(filter, {}, null)} c WHERE passes LIMIT ${most}) counted
    GROUP BY status`);

/** At most `most` ids of cases that a member owns or has an open task in. A case can come more than once. */
export const casesOfMember = (filter, most) =>
  queryColumn(sql`
    ${casesWithTaskOf(filter)}
    UNION ALL SELECT id FROM cases WHERE ${ownRows()} AND "ownerMemberId" = ${filter.memberId} AND status = ANY(${filter.statuses})
    LIMIT ${most}`);
