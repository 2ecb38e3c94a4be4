import * as z from 'zod';
import { CASE_FIELD_LABELS, CASE_STATUSES } from './cases.js';
import { defineErrors } from './errors.js';
import { flag, oneOf, requiredText, uuid } from './fields.js';

const MB = 1024 * 1024;
export const IMPORT_LIMITS = { rows: 50_000, columns: 200, bytes: 20 * MB, unpackedBytes: 150 * MB, drafts: 5, draftHours: 24, leftOutDays: 30 };

/** What a column can become. */
export const IMPORT_FIELD_LABELS = {
  ...Object.fromEntries(
    ['title', 'description', 'locationText', 'externalRef', 'status', 'ownerMemberId', 'urgent'].map((name) => [name, CASE_FIELD_LABELS[name]])
  ),
  createdAt: 'Created',
  closedAt: 'Closed',
  dueDate: 'Due date',
};
export const IMPORT_DATE_FIELDS = ['createdAt', 'closedAt', 'dueDate'];

export const IMPORT_STATES = ['draft', 'running', 'done', 'undoing', 'undone'];
export const isImportBusy = ({ state }) => state === 'running' || state === 'undoing';

export const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

export const ENCODING_LABELS = {
  'windows-1252': 'Western European (Windows)',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  gb18030: 'Chinese (simplified)',
  big5: 'Chinese (traditional)',
  'euc-kr': 'Korean',
  'utf-16le': 'Unicode (UTF-16)',
};

/** The columns that the file of left-out rows adds. They are passed over when that file is imported. */
export const LEFT_OUT_HEADINGS = ['Row in the original file', 'Why it was left out'];

const heading = (label) => z.string(`${label} must be the heading of a column.`).max(1000, `${label} must be the heading of a column.`);
const byValue = (schema) => z.record(z.string(), schema, 'Matches must be an object from each value to what it means.');
const mappingMessage = `The mapping must be an object with headings for any of: ${Object.keys(IMPORT_FIELD_LABELS).join(', ')}.`;
const rowMessage = 'The row of the headings must be a whole number from 1.';

export const newImportSchema = z.object({ fileName: requiredText('File name', 255) });

/** Whatever is left out is proposed from the file. */
export const importChoicesSchema = z
  .object({
    sheet: z.string('Sheet must be the name of a sheet.'),
    encoding: oneOf('Encoding', Object.keys(ENCODING_LABELS)).describe('Needed for text that is not UTF-8.'),
    headerRow: z.int(rowMessage).min(1, rowMessage),
    mapping: z.strictObject(
      Object.fromEntries(Object.entries(IMPORT_FIELD_LABELS).map(([name, label]) => [name, heading(label).nullish()])),
      mappingMessage
    ),
    extraColumns: z
      .array(heading('An extra column'), 'Extra columns must be a list.')
      .max(IMPORT_LIMITS.columns, `There can be at most ${IMPORT_LIMITS.columns} extra columns.`)
      .describe('Added to the description, as "Heading: value".'),
    dateOrder: oneOf('Date order', Object.keys(DATE_ORDER_LABELS)).describe('Needed where the dates can be read in two ways.'),
    defaultStatus: oneOf('Status', CASE_STATUSES).describe('For rows with neither a status nor a closing date. `open`, unless given.'),
    matches: z
      .object(
        { status: byValue(oneOf('Status', CASE_STATUSES)), ownerMemberId: byValue(uuid('Owner')), urgent: byValue(flag('Urgent')) },
        'Matches must be an object.'
      )
      .partial()
      .describe('What each of the `unknownValues` means.'),
  })
  .partial();

const sheetAdvice = 'Split it into smaller files.';
export const importErrors = defineErrors({
  importTooLarge: [413, `This file is larger than ${IMPORT_LIMITS.bytes / MB} MB. ${sheetAdvice}`],
  importUnpacksTooLarge: [413, `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedBytes / MB} MB. ${sheetAdvice}`],
  importTooHeavy: [413, `This file takes too much memory or time to read. ${sheetAdvice}`],
  importTooManyRows: [413, `This file has more than ${IMPORT_LIMITS.rows / 1000},000 rows. ${sheetAdvice}`],
  importTooManyColumns: [413, `This file has more than ${IMPORT_LIMITS.columns} columns. Delete those that you do not need.`],
  importUnreadable: [422, ({ reason }) => `This file cannot be imported: ${reason}`],
  importNotReady: [422, ({ reason }) => reason],
  importStarted: [422, 'This import has already been run.'],
  importNotStarted: [422, 'This import has not been run, so there is nothing to undo.'],
});
