// From the rows of a sheet and an admin's choices to what an import would do.
import { invalidField } from '../errors.js';
import { IMPORT_DATE_FIELDS, IMPORT_LIMITS, importErrors } from '../imports.js';
import { findHeadings, isOwnColumn, nameColumns, proposeMapping } from './columns.js';
import { findDateOrder } from './dates.js';
import { createRowReader, quote } from './rows.js';
import { createMatcher } from './values.js';

const SHOWN = { rows: 5, troubledRows: 50, unknownValues: 100, letters: 200 };

const clip = (text) => text?.slice(0, SHOWN.letters).toWellFormed();

function splitTable({ rows, isText }, headerRow) {
  const header = headerRow ? rows.find(({ number }) => number >= headerRow) : findHeadings(rows);
  // Printed lists repeat their headings on each page.
  const repeatsHeader = ({ cells }) => cells.length === header.cells.length && cells.every((cell, index) => cell === header.cells[index]);
  const body = header ? rows.filter((row) => row.number > header.number && !repeatsHeader(row)) : [];
  if (body.length > IMPORT_LIMITS.rows) throw importErrors.importTooManyRows();
  // In text, a cell beyond the headings means that a stray separator has shifted the row.
  const width = isText ? header?.cells.length : body.reduce((most, { cells }) => Math.max(most, cells.length), header?.cells.length);
  return { headerRow: header?.number ?? 1, columns: header ? nameColumns(header.cells, width) : [], body };
}

const TOTAL = /^((grand |sub-? ?)?totals?|sum|(gesamt|zwischen)?summe|gesamt|totale|totaal) ?:?$/i;

function flawOf(cells, columns) {
  if (cells.slice(columns.length).some(Boolean)) return 'It has more cells than there are headings. A separator may need quotes.';
  const words = cells.filter((cell) => /\p{L}/u.test(cell));
  return words.length === 1 && TOTAL.test(words[0]) ? 'It is a row of totals.' : null;
}

function requireColumns(name, headings, columns) {
  const missing = headings.find((heading) => !columns.includes(heading));
  if (missing !== undefined) throw invalidField(name, `The file has no column ${quote(missing)}.`);
}

function obstacleTo({ rowCount, mapping, dateQuestion, readyCount, troubledRows }, { dateOrder }) {
  if (rowCount === 0) return 'There are no rows under the headings.';
  if (!mapping.title) return 'Choose the column that holds the title.';
  if (dateQuestion && !dateOrder) return `The date ${quote(dateQuestion.example)} can be read in more than one way. Choose the date order.`;
  return readyCount > 0 ? null : `No row can be imported. Row ${troubledRows[0].number}: ${troubledRows[0].problems[0]}`;
}

/**
 * `table.rows` are the `{ number, cells }` that are not blank, and `context` is `{ members, importerId, timeZone, now }`. Returns the
 * `preview`, and every row with its `values`, `problems` and `notes`.
 */
export function planImport(table, choices, context) {
  const { headerRow, columns, body } = splitTable(table, choices.headerRow);
  const mapping = Object.fromEntries(Object.entries(choices.mapping ?? proposeMapping(columns)).filter(([, heading]) => heading));
  const { extraColumns = [], matches, defaultStatus } = choices;
  requireColumns('mapping', Object.values(mapping), columns);
  requireColumns('extraColumns', extraColumns, columns);
  if (Object.values(matches?.ownerMemberId ?? {}).some((id) => !context.members.some((member) => member.id === id))) {
    throw invalidField('matches', 'Choose someone who is in your team.');
  }

  const textsUnder = (heading, index = columns.indexOf(heading)) => body.flatMap(({ cells }) => cells[index] || []);
  const { order, ...question } = findDateOrder(IMPORT_DATE_FIELDS.flatMap((field) => textsUnder(mapping[field])));
  const dateOrder = choices.dateOrder ?? order ?? question.readings[0].order;
  const { meaningOf, unknown } = createMatcher(context.members, matches, { urgent: textsUnder(mapping.urgent) });
  const read = createRowReader({ ...context, columns, mapping, extraColumns, dateOrder, defaultStatus, meaningOf });

  const rows = (mapping.title ? body : []).map((row) => {
    const flaw = flawOf(row.cells, columns);
    return { ...row, ...read(row.cells), ...(flaw && { problems: [flaw] }) };
  });
  const leftOut = rows.filter(({ problems }) => problems.length > 0);
  const ready = rows.filter(({ problems }) => problems.length === 0);
  const adjusted = ready.filter(({ notes }) => notes.length > 0);
  const offered = columns.filter((heading) => !isOwnColumn(heading));

  const preview = {
    headerRow,
    columns: offered,
    examples: offered.map((heading) => clip(textsUnder(heading)[0]) ?? ''),
    rowCount: body.length,
    mapping,
    dateQuestion: order ? null : question,
    unknownValues: unknown()
      .sort((a, b) => b.rowCount - a.rowCount)
      .filter(({ value }) => value.length <= SHOWN.letters)
      .slice(0, SHOWN.unknownValues),
    readyCount: ready.length,
    leftOutCount: leftOut.length,
    adjustedCount: adjusted.length,
    firstRows: ready.slice(0, SHOWN.rows).map(({ number, values }) => ({ number, ...values })),
    troubledRows: [...leftOut, ...adjusted]
      .slice(0, SHOWN.troubledRows)
      .map(({ number, values, problems, notes }) => ({ number, title: values.title, problems, notes })),
  };
  return { preview: { ...preview, obstacle: obstacleTo(preview, choices) }, columns, dateOrder, rows };
}
