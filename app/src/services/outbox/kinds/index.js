import * as cases from './cases';
import * as checklists from './checklists';
import * as imports from './imports';
import * as inbox from './inbox';
import * as media from './media';
import * as notes from './notes';
import * as schedules from './schedules';
import * as sharing from './sharing';
import * as signatures from './signatures';
import * as tasks from './tasks';
import * as team from './team';
import * as templates from './templates';
import * as trash from './trash';

/*
 * Every export of these files is a kind of write. docs/writes.md says what a declaration holds.
 * Devices store a kind's `name` with its input, so a released name stays, and its `send` must still understand the inputs of that release.
 */
const FILES = [cases, checklists, imports, inbox, media, notes, schedules, sharing, signatures, tasks, team, templates, trash];

const KINDS = new Map(FILES.flatMap(Object.values).map((kind) => [kind.name, kind]));

export const kindOf = (entry) => KINDS.get(entry.kind);

/** Whether an entry is the person's work, which is listed and counted while it is unsent. */
export const isWork = (entry) => !kindOf(entry)?.quiet;

/** Intents under one key are one entry. A `slot` stands in for the record's id, as for a form that has room for one new record. */
export const keyOf = (kind, { slot, id }) => `${kind.name}/${slot ?? id}`;

/** Entries of one lane go out one at a time, in the order in which they were made. */
export const laneOf = (entry) => kindOf(entry).lane?.(entry.input) ?? entry.input.id ?? entry.kind;
