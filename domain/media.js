import * as z from 'zod';
import { drawingSchema } from './drawing.js';
import { defineErrors, invalidField } from './errors.js';
import { clientId, flag, oneOf, pageFields, requiredText, text, uuid } from './fields.js';
import { acceptedFileType } from './fileTypes.js';
import { can } from './permissions.js';
import { changesSchema, clearField, optionalTextField, requiredTextField } from './recordFields.js';

export const MEDIA_LIMITS = {
  fileBytes: 50 * 1024 * 1024,
  batch: 20,
  attempts: 3,
  longestEdge: 2560,
  // Above the 200 megapixels of the largest phone cameras. A larger image is kept, without a thumbnail.
  pixels: 250_000_000,
  frameEdge: 1280,
  frameBytes: 3 * 1024 * 1024,
  parts: 2000,
  fileName: 255,
  caption: 500,
  folderName: 60,
  foldersPerCase: 100,
  move: 200,
  abandonedAfterDays: 7,
};

export const MEDIA_KINDS = ['image', 'video', 'document', 'other'];
export const MEDIA_KIND_LABELS = { image: 'Photos', video: 'Videos', document: 'Documents', other: 'Other' };
export const MEDIA_STATES = ['queued', 'uploading', 'ready', 'failed'];
export const MEDIA_VARIANTS = ['original', 'preview', 'thumbnail'];

const ALLOWED = 'Add images, PDFs, office documents, text or short videos.';

export const mediaErrors = defineErrors({
  fileTooLarge: [413, 'This file is larger than the limit of 50 MB.'],
  fileTypeNotAllowed: [415, `This type of file is not allowed. ${ALLOWED}`],
  fileContentNotAllowed: [415, `This file's content is not of an allowed type, whatever its name says. ${ALLOWED}`],
  uploadSizeMismatch: [400, ({ expected }) => `The bytes sent do not match the announced size of ${expected} bytes.`],
  uploadGap: [422, ({ receivedBytes }) => `The server has ${receivedBytes} bytes of this file. Continue from there.`],
  uploadChanged: [422, 'These bytes differ from those sent earlier for this file. Delete this upload and add the file again.'],
  tooManyParts: [422, `A file can be sent in at most ${MEDIA_LIMITS.parts} parts. Delete this upload and send larger parts.`],
  variantMissing: [404, 'This file has no preview or thumbnail.'],
  pageMissing: [404, 'This file has no such page, or the page cannot be drawn.'],
  rangeNotSatisfiable: [416, 'The range asked for lies outside the file.'],
  folderNameTaken: [422, 'This case already has a folder with this name.'],
  tooManyFolders: [422, `A case can have at most ${MEDIA_LIMITS.foldersPerCase} folders.`],
  fileDamaged: [500, 'The stored file is damaged or missing. Ask whoever runs the server to restore it from a backup.'],
  storageUnavailable: [503, 'The server cannot reach its file store. Try again shortly.'],
});

/** `{ mimeType, kind }` for a file that may be uploaded. Otherwise it throws the refusal that says why not. */
export function checkFile({ fileName, mimeType, sizeBytes }) {
  if (sizeBytes > MEDIA_LIMITS.fileBytes) throw mediaErrors.fileTooLarge();
  const type = acceptedFileType(fileName, mimeType);
  if (!type) throw mediaErrors.fileTypeNotAllowed();
  return type;
}

export function checkMarkup({ kind }, markup) {
  if (markup && kind !== 'image') throw invalidField('markup', 'Only a photo can be marked up.');
}

/** Filing is part of managing a case's folders, so its editors may move other people's uploads too. */
export const canMoveMedia = (member, caseRecord, item) => can(member, 'editCase', caseRecord) || can(member, 'editMedia', caseRecord, item);

const link = (label) => uuid(label).nullable();

export const MEDIA_FIELDS = {
  fileName: requiredTextField('File name', MEDIA_LIMITS.fileName, { search: 'name' }),
  caption: optionalTextField('Caption', MEDIA_LIMITS.caption, { search: 'name' }),
  markup: { label: 'Markup', initial: null, sealed: true, schema: drawingSchema('Markup').nullable() },
  folderId: clearField('Folder', link),
  taskId: clearField('Task', link),
  checklistItemId: clearField('Checklist item', link),
  internal: clearField('Internal', flag, false),
};

const capturedAtMessage = 'Capture time must be a date and time with its zone, such as 2026-07-20T09:30:00Z.';

export const newMediaSchema = changesSchema(MEDIA_FIELDS).extend({
  id: clientId,
  fileName: MEDIA_FIELDS.fileName.schema,
  mimeType: text('Type', 255).nullish(),
  sizeBytes: z.int('Size must be a whole number of bytes.').min(1, 'This file is empty.'),
  capturedAt: z.iso
    .datetime({ offset: true, error: capturedAtMessage })
    .refine((value) => value >= '1900' && value < '3000', 'Capture time must be between the years 1900 and 2999.')
    .nullish(),
});

export const mediaChangesSchema = changesSchema(MEDIA_FIELDS).omit({ fileName: true, checklistItemId: true });

/** An item has no version. `previous` holds the values that the changes replace, and a field that has another one by now is a conflict. */
export const updateMediaSchema = mediaChangesSchema.extend({ previous: mediaChangesSchema.optional() });

export const mediaQuerySchema = z.object({
  ...pageFields,
  kind: oneOf('Kind', MEDIA_KINDS).optional(),
  folderId: z.union([z.literal('none'), uuid('Folder')], 'Folder must be an id, or none.').optional(),
  taskId: uuid('Task').optional(),
  checklistItemId: uuid('Checklist item').optional(),
});

export const mediaVariantSchema = z.object({ variant: oneOf('Variant', MEDIA_VARIANTS).default('original') });

const pageMessage = 'Page must be a whole number from 1.';
export const pageSchema = z.object({ page: z.coerce.number(pageMessage).int(pageMessage).min(1, pageMessage) });

export const videoFrameSchema = z.object({ jpeg: z.base64('The frame must be a JPEG in Base64.') });

const chosenIds = (verb, done) =>
  z
    .array(uuid('Item'), `Choose the items to ${verb}.`)
    .min(1, `Choose the items to ${verb}.`)
    .max(MEDIA_LIMITS.move, `At most ${MEDIA_LIMITS.move} items can be ${done} at once.`);

export const moveMediaSchema = z.object({ mediaIds: chosenIds('move', 'moved'), folderId: uuid('Folder').nullable() });
export const markMediaSchema = z.object({ mediaIds: chosenIds('mark', 'marked'), internal: MEDIA_FIELDS.internal.schema });

export const folderName = requiredText('Folder name', MEDIA_LIMITS.folderName);
export const folderSchema = z.object({ name: folderName });
export const updateFolderSchema = folderSchema.extend({ internal: MEDIA_FIELDS.internal.schema }).partial();
export const newFolderSchema = updateFolderSchema.extend({ id: clientId, name: folderName });

const comparable = (name) => name.normalize('NFC').toLowerCase();
export const isSameFolderName = (one, other) => comparable(one) === comparable(other);
