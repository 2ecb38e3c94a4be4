// The replies of imports, as in replySchemas.js.
import { DATE_ORDER_LABELS, ENCODING_LABELS, IMPORT_STATES } from '@teamcase/domain/imports';
import * as z from 'zod';
import { Case } from './replySchemas.js';

const texts = z.array(z.string());
const time = z.iso.datetime().nullable();
const date = z.iso.date().nullable();
const number = z.int().describe('As the spreadsheet counts its rows.');
const layout = { columns: texts, rowCount: z.int(), mapping: z.record(z.string(), z.string()), leftOutCount: z.int() };
const values = Case.pick({ title: true, description: true, locationText: true, externalRef: true, status: true, urgent: true, ownerMemberId: true });

export const ImportPreview = z
  .object({
    ...layout,
    sheets: texts,
    sheet: z.string().nullable(),
    headerRow: number,
    examples: texts.describe('The first value in each of the `columns`.'),
    encodings: z
      .array(z.object({ encoding: z.enum(Object.keys(ENCODING_LABELS)), sample: z.string() }))
      .nullable()
      .describe('Set when `encoding` has to be chosen.'),
    dateQuestion: z
      .object({ example: z.string(), readings: z.array(z.object({ order: z.enum(Object.keys(DATE_ORDER_LABELS)), date })) })
      .nullable()
      .describe('Set when `dateOrder` has to be chosen.'),
    unknownValues: z.array(z.object({ field: z.string(), value: z.string(), rowCount: z.int() })).describe('The 100 commonest, for `matches`.'),
    readyCount: z.int(),
    adjustedCount: z.int(),
    firstRows: z.array(values.extend({ number, createdAt: time, closedAt: time, dueDate: date })),
    troubledRows: z.array(z.object({ number, title: z.string(), problems: texts, notes: texts })).describe('The first 50. Problems leave a row out.'),
    obstacle: z.string().nullable().describe('Why it cannot run with these choices.'),
  })
  .meta({ id: 'ImportPreview' });

export const Import = z
  .object({
    ...Case.pick({ id: true, orgId: true, createdBy: true, createdAt: true }).shape,
    ...layout,
    fileName: z.string(),
    state: z.enum(IMPORT_STATES),
    createdCount: z.int(),
    repeatedCount: z.int().describe('Rows that an earlier import had already made a case of.'),
    undoneCount: z.int(),
    hasLeftOutFile: z.boolean(),
    preview: ImportPreview.optional().describe('In the reply to the upload.'),
  })
  .meta({ id: 'Import' });
