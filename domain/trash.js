import * as z from 'zod';
import { moment, pageFields, uuid } from './fields.js';

export const TRASH_DAYS = 30;

export const TRASH_TYPE_LABELS = { case: 'Case', task: 'Task', media: 'File', note: 'Note' };

const DAY_MS = 24 * 3600_000;

/** When something that was deleted at this moment goes for good. */
export const purgeTime = (deletedAt) => new Date(new Date(deletedAt).getTime() + TRASH_DAYS * DAY_MS);

/** Whatever was deleted before this is due to go. */
export const purgeCutOff = (moment) => new Date(moment - TRASH_DAYS * DAY_MS);

export const trashQuerySchema = z.object({ ...pageFields, recordId: uuid('Record').optional() });

export const emptyTrashSchema = z.object({
  until: moment('Until').optional(),
});
