import { NOTE_FIELDS } from '@teamcase/domain/notes';
import { DataTypes } from 'sequelize';
import { query, seeingTrash } from '../db/scope.js';
import { all, join, ofCase, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { searchedAs } from './searchBacklog.js';

const { BOOLEAN, DATE, INTEGER, UUID } = DataTypes;

export const Note = defineTable('notes', {
  onWrite: searchedAs('note'),
  fields: NOTE_FIELDS,
  columns: {
    caseId: UUID,
    taskId: UUID,
    ordinal: INTEGER,
    pinned: BOOLEAN,
    sharedBy: UUID,
    createdBy: UUID,
    createdAt: DATE,
    writtenAt: DATE,
    editedAt: DATE,
    editedBy: UUID,
    version: INTEGER,
  },
  sealed: ['mentionedAs'],
  defaults: { version: 1, mentionedAs: {} },
});

/** The pinned note, then the others from the newest. `after` is `[pinned, ordinal]`. */
export function notesOfCase(caseId, { taskId, after, limit = null } = {}) {
  const wanted = all(sql`"caseId" = ${caseId}`, after && sql`(pinned, ordinal) < (${join(after)})`, taskId && sql`"taskId" = ${taskId}`);
  return Note.where(sql`${wanted} ORDER BY pinned DESC, ordinal DESC LIMIT ${limit}`);
}

/** The organisation's notes in the order of their ids, with those in the trash. */
export const notesAfter = (id, limit) => seeingTrash(() => Note.where(sql`${id ? sql`id > ${id}` : sql`true`} ORDER BY id LIMIT ${limit}`));

/** How many notes a case has, and the last ordinal. Notes in the trash keep theirs, so that they can come back in their place. */
export async function noteExtent(caseId) {
  const extent = sql`count(*) FILTER (WHERE trashed IS NULL)::int AS count, coalesce(max(ordinal), 0) AS "lastOrdinal"`;
  return (await seeingTrash(() => query(sql`SELECT ${extent} FROM notes WHERE ${ofCase(caseId)}`)))[0];
}
