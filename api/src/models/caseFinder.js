// The case list's SQL. A filter is `{ statuses, memberId?, terms? }`, and a page is `{ sort, after?, limit }`. Cases are
// found as row versions, which `recordCache.js` turns into records.
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { ROW_VERSION } from '../db/recordCache.js';
import { currentScope, query, queryColumn } from '../db/scope.js';

export const CASE_ORDERS = {
  updated: { columns: ['"updatedAt"', '"refNumber"'], descending: true, keyOf: (record) => [record.updatedAt, record.refNumber] },
  due: { columns: ['"dueOrder"', '"refNumber"'], descending: false, keyOf: (record) => [record.nextDueDate ?? NO_DUE_DATE, record.refNumber] },
  created: { columns: ['"refNumber"'], descending: true, keyOf: (record) => [record.refNumber] },
};

const all = (...conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

// OFFSET 0, here and below, keeps the planner from turning look-ups by key into a join of whole tables.
const HOLDS_TERM = `EXISTS (SELECT FROM search_entries e WHERE e."caseId" = c.id AND e."orgId" = $1 AND term = ANY(e.terms) OFFSET 0)`;

/** The parts of one statement. Each is a function, since a value may be bound only if the statement uses it. */
function newStatement({ statuses, memberId, terms }, { sort = 'created', after } = {}) {
  const values = [currentScope().orgId];
  const bind = (value) => `$${values.push(value)}`;
  const { columns, descending } = CASE_ORDERS[sort];
  const orderBy = `ORDER BY ${columns.map((column) => (descending ? `${column} DESC` : column)).join(', ')}`;

  function wanted() {
    const member = memberId && bind(memberId);
    return all(
      after && `(${columns.join(', ')}) ${descending ? '<' : '>'} (${after.map(bind).join(', ')})`,
      member && `("ownerMemberId" = ${member} OR ${member} = ANY("openAssigneeMemberIds"))`
    );
  }

  /** False only for cases that lack one of these terms, and quick: see `term_bits` in the migrations. */
  function mayHold(someTerms) {
    const bits = `(SELECT term_bits(${bind(someTerms)}))`;
    return `"termBits" & ${bits} = ${bits}`;
  }
  const kept = `id, xmin, status, ${columns}${terms ? ', "termBits"' : ''}`;

  return {
    bind,
    orderBy,
    rows: (text) => query(text, values),
    column: (text) => queryColumn(text, values),

    // CASE makes the cheap test come first.
    hasTerms(sought = terms) {
      if (!sought) return 'true';
      return `CASE WHEN ${mayHold(sought)} THEN NOT EXISTS (SELECT FROM unnest(${bind(sought)}::bigint[]) term WHERE NOT ${HOLDS_TERM} OFFSET 0) END`;
    },

    /** The next `reach` cases in order, merged from one index range for each status. */
    stretch(reach) {
      const [conditions, most] = [wanted(), bind(reach)];
      const range = (status) =>
        `(SELECT ${kept} FROM cases WHERE "orgId" = $1 AND status = ${bind(status)} AND ${conditions} ${orderBy} LIMIT ${most})`;
      return `(SELECT * FROM (${statuses.map(range).join(' UNION ALL ')}) ranges ${orderBy} LIMIT ${most}) c`;
    },

    /** Those of `ids` that may pass the filter, in order. IS TRUE keeps the planner to the primary key. */
    among: (ids) => `
      (SELECT found.* FROM unnest(${bind(`{${ids}}`)}::uuid[]) candidate,
         LATERAL (SELECT ${kept} FROM cases WHERE id = candidate AND "orgId" = $1
                    AND (status = ANY(${bind(statuses)}) AND ${all(wanted(), terms && mayHold(terms))}) IS TRUE OFFSET 0) found
       ${orderBy} OFFSET 0) c`,
  };
}

/** Walks the sort order, and looks at no more than `reach` cases for ones that hold the terms. */
export function walkCases(filter, page, reach) {
  const sql = newStatement(filter, page);
  return sql.column(`SELECT ${ROW_VERSION} FROM ${sql.stretch(reach)} WHERE ${sql.hasTerms()} ${sql.orderBy} LIMIT ${sql.bind(page.limit)}`);
}

/** Sorts a known set of candidates, and returns the first that pass the filter. */
export function pickCases(ids, filter, page) {
  const sql = newStatement(filter, page);
  return sql.column(`SELECT ${ROW_VERSION} FROM ${sql.among(ids)} WHERE ${sql.hasTerms()} ${sql.orderBy} LIMIT ${sql.bind(page.limit)}`);
}

/** For each of the terms, how many of the next `reach` cases hold it. */
export async function sampleTerms(filter, page, reach) {
  const sql = newStatement(filter, page);
  const hits = filter.terms.map((term) => `count(*) FILTER (WHERE ${sql.hasTerms([term])})`);
  return (await sql.rows(`SELECT ARRAY[${hits}]::int[] AS hits FROM ${sql.stretch(reach)}`))[0].hits;
}

/** `[{ status, count }]` of at most `most` matches other than `exceptId`: among `ids`, or else among the newest `reach` cases. */
export function countCases(filter, { ids, reach, most, exceptId = null }) {
  const sql = newStatement(filter);
  return sql.rows(`
    SELECT status, count(*)::int AS count FROM (
      SELECT status FROM ${ids ? sql.among(ids) : sql.stretch(reach)}
      WHERE id IS DISTINCT FROM ${sql.bind(exceptId)} AND ${sql.hasTerms()} LIMIT ${sql.bind(most)}) matches
    GROUP BY status`);
}

/** At most `most` ids of cases that a member owns or has an open task in. A case can come more than once. */
export const casesOfMember = ({ memberId, statuses }, most) =>
  queryColumn(
    `SELECT "caseId" FROM tasks WHERE "orgId" = $1 AND "assigneeMemberId" = $2 AND pending
     UNION ALL SELECT id FROM cases WHERE "orgId" = $1 AND "ownerMemberId" = $2 AND status = ANY($3)
     UNION ALL SELECT id FROM cases WHERE 'archived' = ANY($3) AND "orgId" = $1 AND status = 'archived' AND "openTaskCount" > 0
                                      AND $2 = ANY("openAssigneeMemberIds")
     LIMIT $4`,
    [currentScope().orgId, memberId, statuses, most]
  );
