// Reads the cells of a workbook as the texts that a person sees in them, with dates as YYYY-MM-DD.
import * as XLSX from '@e965/xlsx';
import { IMPORT_LIMITS, importErrors } from '@teamcase/domain/imports';
import { unzipSync } from 'fflate';

const LONGEST_CELL = 32_767;
const two = (number) => String(number).padStart(2, '0');

// A workbook that understates its sizes is stopped by the renderer's limits.
function unpackedSize(bytes) {
  let size = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (size += originalSize) });
  return size;
}

function parse(bytes, isZip) {
  try {
    if (isZip && unpackedSize(bytes) > IMPORT_LIMITS.unpackedBytes) return null;
    return XLSX.read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    const reason = /password|encrypt/i.test(error.message) ? 'it has a password. Save a copy without one.' : 'it is damaged, or is no workbook.';
    throw importErrors.importUnreadable({ reason });
  }
}

function textOf({ t: type, v: value, z: format = 'General' }, date1904) {
  if (type === 'b') return value ? 'TRUE' : 'FALSE';
  if (type === 'e') return XLSX.utils.format_cell({ t: type, v: value });
  if (type !== 'n') return String(value ?? '');
  const parts = value >= 1 && XLSX.SSF.is_date(format) && !/\[[hms]+\]/i.test(format) && XLSX.SSF.parse_date_code(value + 0.4 / 86_400, { date1904 });
  if (parts) return `${parts.y}-${two(parts.m)}-${two(parts.d)}${value % 1 ? ` ${two(parts.H)}:${two(parts.M)}:${two(parts.S)}` : ''}`;
  // "General" would show a long number as 1.23E+11. Any other format may hold what matters, such as leading zeros.
  if (/^(General|@)$|E\+/i.test(format)) return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
  return XLSX.utils.format_cell({ t: type, v: value, z: format });
}

// A cell that is merged down several rows belongs to each of them.
function fillMerged({ '!data': data, '!merges': merges = [] }) {
  for (const { s: start, e: end } of merges) {
    for (let row = start.r + 1; row <= Math.min(end.r, data.length - 1); row += 1) if (data[row]) data[row][start.c] = data[start.r]?.[start.c];
  }
}

/** `{ name, size, read(addRow) }` for each sheet that is neither hidden nor empty. */
export function readWorkbook(bytes, { isZip }) {
  const workbook = parse(bytes, isZip);
  if (!workbook) throw importErrors.importUnpacksTooLarge();
  const { Sheets: properties, WBProps } = workbook.Workbook ?? {};
  const sheets = workbook.SheetNames.map((name, index) => {
    const sheet = { '!data': [], ...workbook.Sheets[name] };
    function read(addRow) {
      fillMerged(sheet);
      sheet['!data'].forEach((cells, row) =>
        addRow(
          row + 1,
          Array.from(cells, (cell) => (cell ? textOf(cell, WBProps?.date1904) : ''))
        )
      );
    }
    return { name, size: properties?.[index]?.Hidden ? 0 : sheet['!data'].reduce((sum, cells) => sum + cells.filter(Boolean).length, 0), read };
  });
  return sheets.filter(({ size }) => size > 0);
}

/** An XLSX file whose cells are all text, so that a spreadsheet neither runs nor rewrites them. */
export function writeWorkbook(name, rows) {
  const texts = rows.map((cells) => cells.map((cell) => String(cell).slice(0, LONGEST_CELL)));
  return XLSX.write(XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(texts, { dense: true }), name), { type: 'buffer', compression: true });
}
