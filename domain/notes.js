import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, flag, pageFields, uuid, version, writtenAt } from './fields.js';
import { changesSchema, clearField, requiredTextField } from './recordFields.js';

export const NOTE_LIMITS = { body: 5000, perCase: 2000 };

export const SHARED_LABEL = 'Show on shared pages';

export const NOTE_FIELDS = {
  body: requiredTextField('Note', NOTE_LIMITS.body, { search: 'prose' }),
  pinned: clearField('Pinned', flag, false),
};

export const noteTextSchema = z.object({ body: NOTE_FIELDS.body.schema });
export const createNoteSchema = noteTextSchema.extend({ id: clientId, taskId: uuid('Task').nullish(), writtenAt });
export const updateNoteSchema = changesSchema(NOTE_FIELDS).extend({ shared: flag(SHARED_LABEL).optional(), version });
export const noteQuerySchema = z.object({ ...pageFields, taskId: uuid('Task').optional() });

/** The permission that changing each field takes. */
export const NOTE_ACTIONS = { body: 'editNote', pinned: 'editCase', shared: 'shareCase' };

export const noteErrors = defineErrors({
  tooManyNotes: [422, `A case can hold at most ${NOTE_LIMITS.perCase} notes.`],
});
