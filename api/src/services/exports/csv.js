import { stringify } from 'csv-stringify/sync';

// A spreadsheet runs a cell that starts with "=", "+", "-" or "@", unless an apostrophe comes first. Some split at semicolons and tabs too.
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\r\n;\t]/ };

/** `pages` yields lists of rows. */
export async function* writeCsv({ columns, pages }) {
  // Without the byte order mark, Excel misreads every letter outside ASCII.
  yield stringify([columns.map(({ heading }) => heading)], { ...FORMAT, bom: true });
  for await (const rows of pages) yield stringify(rows, FORMAT);
}
