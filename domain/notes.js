import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { defineErrors } from './errors.js';
import { clientId, flag, pageFields, requiredText, uuid, version, writtenAt } from './fields.js';
import { MOST_MENTIONS } from './mentions.js';
import { changesSchema, clearField, requiredTextField } from './recordFields.js';

export const NOTE_LIMITS = { body: 5000, perCase: 2000 };

export const SHARED_LABEL = 'Show on shared pages';

export const NOTE_FIELDS = {
  body: requiredTextField('Note', NOTE_LIMITS.body, { search: 'prose' }),
  pinned: clearField('Pinned', flag, false),
};

const tooManyMentions = ({ length }) => length > MOST_MENTIONS && `A note can mention at most ${MOST_MENTIONS} people.`;

const mentionFields = {
  mentionedMemberIds: boundedList(z.array(uuid('Member'), 'Mentioned members must be a list.'), tooManyMentions).optional(),
  // Only needed for a name that is not, or may no longer be, the member's own.
  mentionedAs: z.record(z.string(), requiredText('Mentioned name', 300), 'Mentioned names must be an object.').optional(),
};

export const noteTextSchema = z.object({ body: NOTE_FIELDS.body.schema, ...mentionFields });
export const createNoteSchema = noteTextSchema.extend({ id: clientId, taskId: uuid('Task').nullish(), writtenAt });
export const updateNoteSchema = changesSchema(NOTE_FIELDS).extend({ shared: flag(SHARED_LABEL).optional(), version, ...mentionFields });
export const noteQuerySchema = z.object({ ...pageFields, taskId: uuid('Task').optional() });

/** The permission that changing each field takes. */
export const NOTE_ACTIONS = { body: 'editNote', pinned: 'editCase', shared: 'shareCase' };

export const noteErrors = defineErrors({
  tooManyNotes: [422, `A case can hold at most ${NOTE_LIMITS.perCase} notes.`],
});
