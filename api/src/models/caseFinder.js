// The case list's SQL. A filter is `{ statuses, memberId?, terms? }`, and a page is `{ sort, after?, limit }`.
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { LRUCache } from 'lru-cache';
import { currentScope, query, queryIds } from '../db/scope.js';
import { Case } from './case.js';

export const CASE_ORDERS = {
  updated: { columns: ['"updatedAt"', '"refNumber"'], descending: true, keyOf: (record) => [record.updatedAt, record.refNumber] },
  due: { columns: ['"dueOrder"', '"refNumber"'], descending: false, keyOf: (record) => [record.nextDueDate ?? NO_DUE_DATE, record.refNumber] },
  created: { columns: ['"refNumber"'], descending: true, keyOf: (record) => [record.refNumber] },
};

const all = (...conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

// OFFSET 0, here and below, keeps the planner from turning look-ups by key into a join of whole tables.
const holds = (term) => `EXISTS (SELECT FROM search_entries e WHERE e."caseId" = c.id AND e."orgId" = $1 AND ${term} = ANY(e.terms) OFFSET 0)`;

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

  return {
    bind,
    orderBy,
    keys: `id, ${columns.join(', ')}`,
    run: (text) => query(text, values),

    // The first term gets a test of its own, which is quicker and turns most cases away.
    hasTerms: () =>
      all(
        terms && holds(`${bind(terms[0])}::bigint`),
        terms?.length > 1 && `NOT EXISTS (SELECT FROM unnest(${bind(terms.slice(1))}::bigint[]) term WHERE NOT ${holds('term')} OFFSET 0)`
      ),

    /** The next `reach` cases in order, merged from one index range for each status. */
    stretch(reach) {
      const [conditions, most] = [wanted(), bind(reach)];
      const range = (status) =>
        `(SELECT *, xmin FROM cases WHERE "orgId" = $1 AND status = ${bind(status)} AND ${conditions} ${orderBy} LIMIT ${most})`;
      return `(SELECT * FROM (${statuses.map(range).join(' UNION ALL ')}) ranges ${orderBy} LIMIT ${most}) c`;
    },

    among: (ids, selected) => `
      (SELECT ${selected} FROM unnest(${bind(`{${ids.join(',')}}`)}::uuid[]) candidate,
         LATERAL (SELECT * FROM cases WHERE id = candidate AND "orgId" = $1 OFFSET 0) found
       WHERE status = ANY(${bind(statuses)}) AND ${wanted()} ${orderBy} OFFSET 0) c`,
  };
}

/** Walks the sort order, and looks at no more than `reach` cases for ones that hold the terms. */
export async function walkCases(filter, page, reach) {
  const sql = newStatement(filter, page);
  const rows = await sql.run(
    `SELECT ${Case.columnList} FROM ${sql.stretch(reach)} WHERE ${sql.hasTerms()} ${sql.orderBy} LIMIT ${sql.bind(page.limit)}`
  );
  return rows.map(Case.fromRow);
}

// After any change, every open device asks for the first page again, and reading and unsealing its rows is most of that work. So they
// are kept by `xmin`, which PostgreSQL changes with every write to a row. The database still decides which rows a request gets.
const unsealed = new LRUCache({ max: 2000, ttl: 60_000 });
const ROW_VERSION = `concat("orgId", id, xmin) AS "rowVersion"`;

/** The first page of a list that no search narrows. Call it only in a transaction that has not written to them. */
export async function firstCases(filter, page) {
  function select(columns) {
    const sql = newStatement(filter, page);
    return sql.run(`SELECT ${columns} FROM ${sql.stretch(page.limit)} ${sql.orderBy}`);
  }
  function recall(row) {
    const record = unsealed.get(row.rowVersion) ?? Case.fromRow(row);
    unsealed.set(row.rowVersion, record);
    return record;
  }
  const known = (await select(ROW_VERSION)).map(({ rowVersion }) => unsealed.get(rowVersion));
  const records = known.every(Boolean) ? known : (await select(`${ROW_VERSION}, ${Case.columnList}`)).map(recall);
  return records.map((record) => ({ ...record }));
}

/** Whether the sort order goes on for at least `reach` cases. */
export async function goesOnFor(filter, page, reach) {
  const sql = newStatement(filter, page);
  return (await sql.run(`SELECT count(*)::int AS count FROM ${sql.stretch(reach)}`))[0].count === reach;
}

/** For each of the next `size` cases, which of the terms it holds: '10' means the first and not the second. */
export async function sampleTerms(filter, page, size) {
  const sql = newStatement(filter, page);
  const flags = filter.terms.map((term) => `${holds(`${sql.bind(term)}::bigint`)}::int`);
  const [{ sample }] = await sql.run(`SELECT string_agg(concat(${flags.join(', ')}), ',') AS sample FROM ${sql.stretch(size)}`);
  return sample?.split(',') ?? [];
}

/** Sorts a known set of candidates, and returns the first that pass the filter. */
export async function pickCases(ids, filter, page) {
  const sql = newStatement(filter, page);
  const rows = await sql.run(`
    SELECT record.* FROM (SELECT id FROM ${sql.among(ids, sql.keys)} WHERE ${sql.hasTerms()} ${sql.orderBy} LIMIT ${sql.bind(page.limit)}) chosen,
      LATERAL (SELECT ${Case.columnList} FROM cases WHERE id = chosen.id AND "orgId" = $1 OFFSET 0) record`);
  return rows.map(Case.fromRow);
}

/** `[{ status, count, seen }]` among `ids`, or else among the newest `reach` cases. `count` leaves out `exceptId` and cases without the terms. */
export function countCases(filter, { ids, reach, exceptId = null }) {
  const sql = newStatement(filter);
  return sql.run(`
    SELECT status, count(*) FILTER (WHERE id IS DISTINCT FROM ${sql.bind(exceptId)} AND ${sql.hasTerms()})::int AS count, count(*)::int AS seen
    FROM ${ids ? sql.among(ids, 'id, status') : sql.stretch(reach)} GROUP BY status`);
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
