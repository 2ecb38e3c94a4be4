import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, flag, pageFields, requiredText, uuid, version } from './fields.js';

export const NOTE_LIMITS = { body: 5000, perCase: 2000 };

export const SHARED_LABEL = 'Show on shared pages';

export const noteTextSchema = z.object({ body: requiredText('Note', NOTE_LIMITS.body) });
export const createNoteSchema = noteTextSchema.extend({ id: clientId, taskId: uuid('Task').nullish() });
export const updateNoteSchema = noteTextSchema
  .extend({ pinned: flag('Pinned'), shared: flag(SHARED_LABEL) })
  .partial()
  .extend({ version });
export const noteQuerySchema = z.object({ ...pageFields, taskId: uuid('Task').optional() });

/** The permission that changing each field takes. */
export const NOTE_ACTIONS = { body: 'editNote', pinned: 'editCase', shared: 'shareCase' };

export const noteErrors = defineErrors({
  tooManyNotes: [422, `A case can hold at most ${NOTE_LIMITS.perCase} notes.`],
});
