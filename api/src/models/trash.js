// The row policy hides whatever is in the trash (see `hide_trash` in the migrations). This file is how rows get there and leave.
import { DataTypes } from 'sequelize';
import { asSystem, query, seeingTrash, write } from '../db/scope.js';
import { all, currentOrg, join, ownRows, raw, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { Case, CASE_LOCK } from './case.js';
import { MediaItem } from './mediaItem.js';
import { Note } from './note.js';
import { updateSearch, updateSearchOfCases } from './searchBacklog.js';
import { Task } from './task.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export const TrashEntry = defineTable('trash_entries', {
  columns: { caseId: UUID, type: TEXT, recordId: UUID, attached: JSONB, deletedBy: UUID, deletedAt: DATE },
  sealed: ['name'],
  defaults: { attached: {} },
});

const TRASHED_TABLES = { case: Case, task: Task, media: MediaItem, note: Note };
const ATTACHED_TO_TASKS = [MediaItem, Note];

const writePastPolicy = (statement) => seeingTrash(() => write(statement));
const queryPastPolicy = (statement) => seeingTrash(() => query(statement));
const rowsAmong = (type, ids) => sql`${raw(TRASHED_TABLES[type].name)} WHERE ${ownRows()} AND id = ANY(${ids})`;

export const trashedRecord = ({ type, recordId }) => seeingTrash(() => TRASHED_TABLES[type].get(recordId));

/** Puts records of locked cases in the trash, or takes them out. A case takes all that it holds along. */
export function setTrashed(type, records, isTrashed) {
  const ids = records.map(({ id }) => id);
  const table = raw(TRASHED_TABLES[type].name);
  writePastPolicy(sql`UPDATE ${table} SET trashed = ${isTrashed ? 'itself' : null} WHERE ${ownRows()} AND id = ANY(${ids})`);
  if (type === 'case') {
    const [was, becomes] = isTrashed ? [null, 'with its case'] : ['with its case', null];
    writePastPolicy(sql`SELECT mark_case_contents(${currentOrg()}, ${ids}, ${was}, ${becomes})`);
    updateSearchOfCases(records.map(({ refNumber }) => refNumber));
  } else {
    for (const record of records) updateSearch(type, ...(isTrashed ? [record, null] : [null, record]));
  }
}

/** Leaves a task's notes and files to its case, those in the trash included. Resolves to what `attachAgain` needs. */
export async function detachFromTask(taskId) {
  const attached = {};
  for (const { name } of ATTACHED_TO_TASKS) {
    const rows = await queryPastPolicy(sql`UPDATE ${raw(name)} SET "taskId" = NULL WHERE ${ownRows()} AND "taskId" = ${taskId} RETURNING id`);
    attached[name] = rows.map(({ id }) => id);
  }
  return attached;
}

/** Passes over those that were given to another task meanwhile. */
export function attachAgain({ id, caseId }, attached) {
  for (const { name } of ATTACHED_TO_TASKS) {
    const stillLoose = sql`id = ANY(${attached[name]}) AND "caseId" = ${caseId} AND "taskId" IS NULL`;
    writePastPolicy(sql`UPDATE ${raw(name)} SET "taskId" = ${id} WHERE ${ownRows()} AND ${stillLoose}`);
  }
}

/** The cases of these entries, in the trash or not, as a Map by id. With `lock`, they are locked in the usual order. */
export async function casesOfEntries(entries, { lock } = {}) {
  const ids = entries.map(({ caseId }) => caseId);
  const cases = await seeingTrash(() => Case.where(sql`id = ANY(${ids}) ORDER BY id ${raw(lock ? `FOR ${CASE_LOCK}` : '')}`));
  return new Map(cases.map((caseRecord) => [caseRecord.id, caseRecord]));
}

/** Latest first. `after` is `[deletedAt, id]`. What was deleted in a case that has since been deleted too waits, unlisted, with that case. */
export function trashEntries({ deletedBy, recordId, until, after, limit }) {
  const wanted = all(
    deletedBy && sql`"deletedBy" = ${deletedBy}`,
    recordId && sql`"recordId" = ${recordId}`,
    until && sql`"deletedAt" <= ${until}`,
    after && sql`("deletedAt", id) < (${join(after)})`
  );
  return TrashEntry.where(sql`${wanted} ORDER BY "deletedAt" DESC, id DESC LIMIT ${limit}`);
}

/** `{ id, orgId, caseId }` of the oldest entries from before a moment, in every organisation. */
export const locateEntriesBefore = (moment, limit) =>
  asSystem(() => query(sql`SELECT id, "orgId", "caseId" FROM trash_entries WHERE "deletedAt" < ${moment} ORDER BY "deletedAt" LIMIT ${limit}`));

/** Deletes these entries of locked cases, and their rows, for good. Resolves to their `count`, and the `storageKeys` of their files. */
export async function destroyEntries(ids) {
  const entries = await queryPastPolicy(sql`DELETE FROM trash_entries WHERE ${ownRows()} AND id = ANY(${ids}) RETURNING type, "recordId"`);
  const idsOf = (wanted) => entries.filter(({ type }) => type === wanted).map(({ recordId }) => recordId);
  const files = await queryPastPolicy(sql`
    SELECT "storageKey" FROM ${rowsAmong('media', idsOf('media'))}
    UNION SELECT "storageKey" FROM media_items WHERE ${ownRows()} AND "caseId" = ANY(${idsOf('case')})`);
  for (const type of Object.keys(TRASHED_TABLES)) writePastPolicy(sql`DELETE FROM ${rowsAmong(type, idsOf(type))}`);
  return { count: entries.length, storageKeys: files.map(({ storageKey }) => storageKey) };
}

export const trashEntriesOf = ({ id, caseId }) => TrashEntry.where(sql`"caseId" = ${caseId} AND "recordId" = ${id}`);
