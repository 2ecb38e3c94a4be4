import { invalidField } from '@teamcase/domain/errors';
import { IMPORT_LIMITS, importErrors } from '@teamcase/domain/imports';
import { fileTypeFromBuffer } from 'file-type';
import { encodingSamples, evidentEncoding, readText } from './text.js';
import { readWorkbook } from './workbook.js';

const ZIPPED_WORKBOOKS = ['xlsx', 'xlsm', 'ods', 'zip'];
const OLD_WORKBOOK = 'cfb';
// For a title and repeated headings. The exact limit is checked once the headings are known.
const SPARE_ROWS = 1000;

function gatherRows(read) {
  const rows = [];
  read((number, texts) => {
    const cells = texts.map((text) => text.replace(/\r\n?/g, '\n').trim());
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > IMPORT_LIMITS.columns) throw importErrors.importTooManyColumns();
    if (width > 0) rows.push({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) });
    if (rows.length > IMPORT_LIMITS.rows + SPARE_ROWS) throw importErrors.importTooManyRows();
  });
  return rows;
}

function fromWorkbook(sheets, name) {
  const sheet = name === undefined ? sheets.toSorted((a, b) => b.size - a.size)[0] : sheets.find((one) => one.name === name);
  if (!sheet && name !== undefined) throw invalidField('sheet', 'The file has no sheet of this name.');
  return { sheets: sheets.map((one) => one.name), sheet: sheet?.name ?? null, encodings: null, rows: sheet ? gatherRows(sheet.read) : [] };
}

function fromText(bytes, chosen) {
  const evident = evidentEncoding(bytes);
  const encodings = evident ? null : encodingSamples(bytes);
  // Until the person has chosen, the first stands in, so that there is something to show. The import cannot run on it.
  const rows = gatherRows((addRow) => readText(bytes, evident ?? chosen ?? encodings[0].encoding, addRow));
  return { sheets: [], sheet: null, encodings, isText: true, rows };
}

/**
 * The `rows` of a file that are not blank, as `{ number, cells }`, from the chosen `sheet` or else the fullest. `encodings` is set for
 * text that is not UTF-8. It reads what strangers send, so it belongs in a renderer.
 */
export async function readSpreadsheet(bytes, { sheet, encoding }) {
  const mayBeText = evidentEncoding(bytes) && bytes.toString('latin1', 0, 5) !== '%PDF-';
  const type = !mayBeText && (await fileTypeFromBuffer(bytes).catch(() => null))?.ext;
  if (!type) return fromText(bytes, encoding);
  const isZip = ZIPPED_WORKBOOKS.includes(type);
  if (!isZip && type !== OLD_WORKBOOK) throw importErrors.importUnreadable({ reason: `it is a ${type.toUpperCase()} file. Choose a CSV or XLSX.` });
  return fromWorkbook(readWorkbook(bytes, { isZip }), sheet);
}
