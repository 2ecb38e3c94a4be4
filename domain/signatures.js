// A signature carries its statement: all that the signer was shown. It is 'valid', and locks those things, once the case holds exactly
// that. Until then it is 'unmatched', as when its photos are still on their way or a colleague changed an answer.
import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { ITEM_TYPE_LABELS } from './checklists.js';
import { drawingSchema } from './drawing.js';
import { defineErrors } from './errors.js';
import { clientId, oneOf, requiredText, uuid, writtenAt } from './fields.js';
import { MEDIA_FIELDS } from './media.js';

export const SIGNER_ROLE_LABELS = { inspector: 'Inspector', customer: 'Customer' };
export const SIGNATURE_STATES = ['valid', 'unmatched', 'voided'];
export const SIGNATURE_LIMITS = { name: 120, reason: 500, perCase: 50, entries: 2000, bytes: 4 * 1024 * 1024 };

export const signatureErrors = defineErrors({
  signedOff: [422, 'This has been signed off, so it cannot be changed. An admin can reopen it.'],
  tooManySignatures: [422, `A case can hold at most ${SIGNATURE_LIMITS.perCase} signatures.`],
});

const NOT_A_STATEMENT = 'The statement must repeat the checklist or the completed tasks as the signer saw them.';
const words = z.string(NOT_A_STATEMENT).max(10_000, NOT_A_STATEMENT);
const number = z.number(NOT_A_STATEMENT);
const record = (shape) => z.object({ id: z.guid(NOT_A_STATEMENT), ...shape }, NOT_A_STATEMENT);
const listOf = (entry) =>
  boundedList(
    z.array(entry, NOT_A_STATEMENT),
    ({ length }) => length > SIGNATURE_LIMITS.entries && `A list in a statement can have at most ${SIGNATURE_LIMITS.entries} entries.`
  );

const signedItem = record({
  label: words,
  type: z.enum(Object.keys(ITEM_TYPE_LABELS), NOT_A_STATEMENT),
  unit: words.nullable(),
  min: number.nullable(),
  max: number.nullable(),
  value: z.union([words, number], NOT_A_STATEMENT).nullable(),
  remark: words,
  photoCount: number,
  photos: listOf(record({ caption: words.nullable(), markup: MEDIA_FIELDS.markup.schema })),
});

export const statementSchema = z.object(
  { checklist: record({ name: words, items: listOf(signedItem) }).nullable(), tasks: listOf(record({ title: words })) },
  NOT_A_STATEMENT
);

export const signerSchema = z.object({
  name: requiredText('Name', SIGNATURE_LIMITS.name),
  role: oneOf('Role', Object.keys(SIGNER_ROLE_LABELS)),
  drawing: drawingSchema('Signature'),
});

export const newSignatureSchema = signerSchema.extend({
  id: clientId,
  writtenAt,
  statement: statementSchema
    .refine(({ checklist, tasks }) => checklist || tasks.length > 0, 'There is nothing to sign: add a checklist or complete a task.')
    .refine(({ checklist, tasks }) => !checklist || tasks.length === 0, 'A statement holds a checklist or tasks, and not both.'),
});

export const reopenSchema = z.object({
  reason: requiredText('Reason', SIGNATURE_LIMITS.reason),
  signatureId: uuid('Signature').optional(),
});

/** `media` may hold any of the case's files. */
export function checklistStatement({ id, name }, items, media) {
  const photos = new Map(items.map((item) => [item.id, []]));
  for (const file of [...media].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    photos.get(file.checklistItemId)?.push({ id: file.id, caption: file.caption ?? null, markup: file.markup ?? null });
  }
  const stated = items.map(({ id, label, type, unit, min, max, value, remark = '', photoCount }) => {
    return { id, label, type, unit, min, max, value, remark, photoCount, photos: photos.get(id) };
  });
  return { checklist: { id, name, items: stated }, tasks: [] };
}

export const tasksStatement = (tasks) => ({
  checklist: null,
  tasks: tasks.filter(({ status }) => status === 'done').map(({ id, title }) => ({ id, title })),
});

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const byId = (records) => new Map(records.map((entry) => [entry.id, entry]));
// The count is left out: a device can only guess whether a file that it has yet to send is a picture.
const contentOf = ({ label, type, unit, min, max, value, remark, photos }) => [label, type, unit, min, max, value, remark, photos];

/** The items or tasks of the `signed` statement that the `present` one does not hold as they were signed. Further tasks do not matter. */
export function changedSince(signed, present) {
  const [items, tasks] = [byId(present.checklist?.items ?? []), byId(present.tasks)];
  if (!signed.checklist) return signed.tasks.filter(({ id, title }) => tasks.get(id)?.title !== title);
  return signed.checklist.items.filter((item) => !items.has(item.id) || !same(contentOf(item), contentOf(items.get(item.id))));
}

const outlineOf = ({ checklist }) => checklist && [checklist.id, checklist.name, checklist.items.map(({ id }) => id)];

export const stillHolds = (signed, present) => same(outlineOf(signed), outlineOf(present)) && changedSince(signed, present).length === 0;

export const isValid = ({ state }) => state === 'valid';

export const locksTask = (signature, taskId) => isValid(signature) && signature.statement.tasks.some(({ id }) => id === taskId);
