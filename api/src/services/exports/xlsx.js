// A workbook of one sheet, written as its rows arrive. A library that builds it in memory took 690 MB and 14 s for 100,000 cases.
import Handlebars from 'handlebars';
import { packZip } from '../../support/packZip.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const DAYS_FROM_1900_TO_1970 = 25_569;

/** Places in `cellXfs` below. Text has the format "@", so that it stays text when someone edits the cell. */
const STYLES = { number: 0, text: 1, date: 2, time: 3, heading: 4 };
const style = (format, font = 0) => `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" applyNumberFormat="1" applyFont="1"/>`;
const font = (weight = '') => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;

const partType = (part, type) =>
  `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

const relations = (...targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${RELATION}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

const fixedParts = (sheetName) => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${partType('workbook', 'sheet.main')}${partType('worksheets/sheet1', 'worksheet')}${partType('styles', 'styles')}</Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
    <fonts count="2">${font()}${font('<b/>')}</fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border/></borders>
    <cellXfs count="5">${style(0)}${style(49)}${style(164)}${style(165)}${style(49, 1)}</cellXfs></styleSheet>`,
});

// The format spells what XML cannot hold as _x0001_, so text that looks like that needs its underscore spelt out too.
const UNSPEAKABLE = /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu;
const spell = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const inline = (text) => ` t="inlineStr"><is><t xml:space="preserve">${Handlebars.escapeExpression(text.replace(UNSPEAKABLE, spell))}</t></is>`;
const numeric = (value) => `><v>${value}</v>`;
const serial = (moment) => numeric(Date.parse(moment) / 86_400_000 + DAYS_FROM_1900_TO_1970);

const CONTENTS = { heading: inline, text: inline, number: numeric, date: serial, time: (value) => serial(`${value.replace(' ', 'T')}Z`) };

const columnName = (at) => (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

function row(number, values, typeAt) {
  const cell = (value, at) => `<c r="${columnName(at)}${number}" s="${STYLES[typeAt(at)]}"${CONTENTS[typeAt(at)](value)}</c>`;
  return `<row r="${number}">${values.map((value, at) => (value == null || value === '' ? '' : cell(value, at))).join('')}</row>`;
}

async function* writeSheet({ columns, pages }) {
  const widths = columns.map(({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`).join('');
  const headings = columns.map(({ heading }) => heading);
  let count = 1;
  yield `${DECLARATION}<worksheet ${MAIN}>
    <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${widths}</cols><sheetData>${row(count, headings, () => 'heading')}`;
  for await (const rows of pages) yield rows.map((values) => row((count += 1), values, (at) => columns[at].type)).join('');
  yield '</sheetData></worksheet>';
}

/** Takes what `writeCsv` does, and the sheet's `name`. */
export const writeXlsx = (table) =>
  packZip([
    ...Object.entries(fixedParts(table.name)).map(([path, xml]) => ({ path, read: () => DECLARATION + xml })),
    { path: 'xl/worksheets/sheet1.xml', read: () => writeSheet(table) },
  ]);
