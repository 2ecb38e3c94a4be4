// Reads CSV, with any of the usual separators.
import { isUtf8 } from 'node:buffer';
import { ENCODING_LABELS, importErrors } from '@teamcase/domain/imports';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SEPARATORS = ['\t', ';', ',', '|'];
const BYTE_ORDER_MARKS = { fffe: 'utf-16le', feff: 'utf-16be' };
const SAMPLE = { rows: 60, bytes: 30 };

/** Undefined where the person has to say. */
export const evidentEncoding = (bytes) =>
  BYTE_ORDER_MARKS[bytes.toString('hex', 0, 2)] ?? (isUtf8(bytes) && !bytes.includes(0) ? 'utf-8' : undefined);

/** The first place where the encodings differ, as each of them reads it. */
export function encodingSamples(bytes) {
  const first = bytes.findIndex((byte) => byte > 127 || byte === 0);
  const start = Math.max(bytes.lastIndexOf('\n', first) + 1, first - SAMPLE.bytes);
  const sampleIn = (encoding) => iconv.decode(bytes.subarray(start, first + SAMPLE.bytes), encoding).split(/[\r\n]/)[0];
  return Object.keys(ENCODING_LABELS).map((encoding) => ({ encoding, sample: sampleIn(encoding).replaceAll('\0', ' ') }));
}

// Papa Parse's own guess averages over all rows, so a title above the table, or decimal commas within it, mislead it.
function bestSeparator(text) {
  function score(delimiter) {
    const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: SAMPLE.rows, skipEmptyLines: 'greedy' });
    const rowsOfWidth = ({ length }) => (length > 1 ? data.filter((cells) => cells.length === length).length : 0);
    const most = Math.max(0, ...data.map(rowsOfWidth));
    // In a list of one column, only some rows hold the character.
    const table = data.slice(data.findIndex(rowsOfWidth));
    return table.filter(rowsOfWidth).length > table.length / 2 && (most > 1 || table.length > 1 || data.length === 1) ? most : 0;
  }
  const scores = SEPARATORS.map(score);
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

// An apostrophe keeps a spreadsheet from running a cell, and ="007" keeps its zeros. Neither is part of the value.
const unguarded = (cell) => cell.replace(/^'(?=[=+\-@＝＋－＠\t])/, '').replace(/^="([^"]*)"$/, '$1');

/** Calls `addRow(number, cells)` for each row. */
export function readText(bytes, encoding, addRow) {
  const whole = iconv.decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  // Excel's own way to name the separator.
  const [hint = '', named] = /^"?sep=(.)"?\n/i.exec(whole) ?? [];
  const text = whole.slice(hint.length);
  let number = 0;
  Papa.parse(text, {
    delimiter: named ?? bestSeparator(text),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw importErrors.importUnreadable({ reason: `row ${number} has a quotation mark that is not closed, or not doubled within its cell.` });
      }
      addRow(number, data.map(unguarded));
    },
  });
}
