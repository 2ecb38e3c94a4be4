import { hash } from 'node:crypto';
import { Refusal } from '@teamcase/domain/errors';
import { isOwnColumn } from '@teamcase/domain/importing/columns';
import { planImport } from '@teamcase/domain/importing/plan';
import { createRowIdentifier } from '@teamcase/domain/importing/rows';
import { importErrors, LEFT_OUT_HEADINGS } from '@teamcase/domain/imports';
import { readSpreadsheet } from '../../spreadsheets/index.js';
import { writeWorkbook } from '../../spreadsheets/workbook.js';

const NEEDS_ENCODING = 'This file is not saved as UTF-8. Choose the encoding in which its text reads correctly.';

const digest = (text) => text && hash('sha256', text, 'base64');
const byCreation = ({ createdAt: a }, { createdAt: b }) => (a === b ? 0 : (a ?? '~') < (b ?? '~') ? -1 : 1);

/** The cases to make, oldest first so that their references follow their dates, and the workbook of the rows that are left out. */
function prepare({ columns, dateOrder, rows }, batchSize) {
  const identify = createRowIdentifier(rows, dateOrder);
  const original = (cells) => cells.filter((_, index) => !isOwnColumn(columns[index]));
  const cases = [];
  const leftOut = [];
  for (const { number, cells, values, problems } of rows) {
    const { meant, written } = identify(original(cells));
    if (problems.length > 0) leftOut.push([number, problems.join(' '), ...original(cells)]);
    else cases.push({ ...values, identity: digest(meant), writtenIdentity: digest(written) });
  }
  cases.sort(byCreation);
  // As texts, which cross to the server without holding it up.
  const batches = [];
  while (cases.length > 0) batches.push(JSON.stringify(cases.splice(0, batchSize)));
  return { batches, leftOutFile: leftOut.length > 0 ? writeWorkbook('Left out', [[...LEFT_OUT_HEADINGS, ...original(columns)], ...leftOut]) : null };
}

/** Resolves `{ preview }`, and with a `batchSize` also what `prepare` makes. A refusal comes as `{ refusal }`, since an error would lose its code. */
export default async function ({ choices, context, batchSize }, bytes) {
  try {
    const { sheets, sheet, encodings, ...table } = await readSpreadsheet(bytes, choices);
    if (table.rows.length === 0) throw importErrors.importUnreadable({ reason: 'it is empty.' });
    const plan = planImport(table, choices, context);
    const preview = { sheets, sheet, encodings, ...plan.preview, ...(encodings && !choices.encoding && { obstacle: NEEDS_ENCODING }) };
    return { preview, ...(batchSize && !preview.obstacle && prepare(plan, batchSize)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
