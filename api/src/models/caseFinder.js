// The case list's SQL. A filter is `{ statuses, memberId?, terms? }`, and a page is `{ sort, after?, limit }`.
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { currentScope, query, queryIds } from '../db/scope.js';
import { Case } from './case.js';

export const CASE_ORDERS = {
  updated: { columns: ['"updatedAt"', '"refNumber"'], descending: true, keyOf: (record) => [record.updatedAt, record.refNumber] },
  due: { columns: ['"dueOrder"', '"refNumber"'], descending: false, keyOf: (record) => [record.nextDueDate ?? NO_DUE_DATE, record.refNumber] },
  created: { columns: ['"refNumber"'], descending: true, keyOf: (record) => [record.refNumber] },
};

const all = (...conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

function newStatement() {
  const values = [currentScope().orgId];
  const bind = (value) => `$${values.push(value)}`;
  return {
    bind,
    run: (text) => query(text, values),
    isMine(memberId) {
      const member = memberId && bind(memberId);
      return member && `("ownerMemberId" = ${member} OR ${member} = ANY("openAssigneeMemberIds"))`;
    },
    hasTerms: (terms) =>
      terms?.length > 0 &&
      `NOT EXISTS (SELECT FROM unnest(${bind(terms)}::bigint[]) term WHERE NOT EXISTS (
         SELECT FROM search_entries e WHERE e."caseId" = c.id AND e."orgId" = $1 AND term = ANY(e.terms) OFFSET 0))`,
    ordering({ sort, after }) {
      const { columns, descending } = CASE_ORDERS[sort];
      return {
        orderBy: `ORDER BY ${columns.map((column) => (descending ? `${column} DESC` : column)).join(', ')}`,
        isAfter: after && `(${columns.join(', ')}) ${descending ? '<' : '>'} (${after.map(bind).join(', ')})`,
      };
    },
  };
}

/** Walks the sort order, one index range for each status, and looks at no more than `reach` cases for ones that hold the terms. */
export async function walkCases({ statuses, memberId, terms }, page, reach = page.limit) {
  const sql = newStatement();
  const { orderBy, isAfter } = sql.ordering(page);
  const wanted = all(isAfter, sql.isMine(memberId));
  const most = sql.bind(reach);
  const ranges = statuses.map(
    (status) => `(SELECT * FROM cases WHERE "orgId" = $1 AND status = ${sql.bind(status)} AND ${wanted} ${orderBy} LIMIT ${most})`
  );
  const rows = await sql.run(`
    SELECT ${Case.columnList} FROM (SELECT * FROM (${ranges.join(' UNION ALL ')}) ranges ${orderBy} LIMIT ${most}) c
    WHERE ${all(sql.hasTerms(terms))} ${orderBy} LIMIT ${sql.bind(page.limit)}`);
  return rows.map(Case.fromRow);
}

// OFFSET 0 makes the planner fetch each id, whatever it believes about the table's size.
const among = (sql, ids, { statuses, memberId }) => `
  unnest(${sql.bind(`{${ids.join(',')}}`)}::uuid[]) candidate,
  LATERAL (SELECT * FROM cases WHERE id = candidate AND "orgId" = $1 OFFSET 0) c
  WHERE ${all(`status = ANY(${sql.bind(statuses)})`, sql.isMine(memberId))}`;

/** Sorts a known set of candidates, and returns the first that pass the filter. */
export async function pickCases(ids, filter, page) {
  const sql = newStatement();
  const { orderBy, isAfter } = sql.ordering(page);
  const rows = await sql.run(`
    SELECT ${Case.columnList} FROM (SELECT c.* FROM ${among(sql, ids, filter)} AND ${all(isAfter)} ${orderBy} OFFSET 0) c
    WHERE ${all(sql.hasTerms(filter.terms))} ${orderBy} LIMIT ${sql.bind(page.limit)}`);
  return rows.map(Case.fromRow);
}

/** `[{ status, count }]` of the candidates that pass the filter. */
export function countCases(ids, filter) {
  const sql = newStatement();
  return sql.run(`SELECT status, count(*)::int AS count FROM ${among(sql, ids, filter)} AND ${all(sql.hasTerms(filter.terms))} GROUP BY status`);
}

/** At most `most` ids of cases that a member owns or has an open task in. A case can come more than once. */
export const casesOfMember = ({ memberId, statuses }, most) =>
  queryIds(
    `SELECT "caseId" AS id FROM tasks WHERE "orgId" = $1 AND "assigneeMemberId" = $2 AND pending
     UNION ALL SELECT id FROM cases WHERE "orgId" = $1 AND "ownerMemberId" = $2 AND status = ANY($3)
     UNION ALL SELECT id FROM cases WHERE 'archived' = ANY($3) AND "orgId" = $1 AND status = 'archived' AND "openTaskCount" > 0
                                      AND $2 = ANY("openAssigneeMemberIds")
     LIMIT $4`,
    [currentScope().orgId, memberId, statuses, most]
  );
