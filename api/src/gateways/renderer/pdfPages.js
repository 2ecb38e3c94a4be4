// Draws the pages of uploaded PDFs with PDFium, whose C interface is described in its headers fpdfview.h and fpdf_sysfontinfo.h.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { unpackSourceHan } from './fonts.js';

const require = createRequire(import.meta.url);

const WHITE = 0xffffffff;
const [WITH_ANNOTATIONS, AS_RGBA] = [0x01, 0x10];

// East Asian PDFs often name a font in place of embedding it, and PDFium brings none for them. By Windows character set: the region of
// our stand-in.
const STAND_INS = new Map([
  [128, 'CN'],
  [129, 'KR'],
  [134, 'CN'],
  [136, 'CN'],
]);
const fontFiles = new Map();
const lacking = new Set();

function offerStandIns({ pdfium: wasm, FPDF_SetSystemFontInfo }) {
  // A font's handle is its character set.
  function mapFont(_info, _weight, _italic, charset) {
    if (STAND_INS.has(charset) && !fontFiles.has(charset)) lacking.add(charset);
    return fontFiles.has(charset) ? charset : 0;
  }
  function getFontData(_info, charset, table, into, room) {
    const file = fontFiles.get(charset);
    if (table !== 0) return 0;
    if (room >= file.length) wasm.HEAPU8.set(file, into);
    return file.length;
  }
  // FPDF_SYSFONTINFO: its version, then callbacks, of which MapFont and GetFontData are enough.
  const members = [1, 0, 0, wasm.addFunction(mapFont, 'iiiiiiii'), 0, wasm.addFunction(getFontData, 'iiiiii'), 0, 0, 0];
  const info = wasm.wasmExports.malloc(members.length * 4);
  wasm.HEAPU32.set(members, info / 4);
  FPDF_SetSystemFontInfo(info);
}

let loaded;
export async function loadPdfium() {
  const library = await init({ wasmBinary: await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')) });
  library.PDFiumExt_Init();
  offerStandIns(library);
  return library;
}

function draw(library, bytes, number, longestEdge) {
  const { malloc, free } = library.pdfium.wasmExports;
  const toClose = [];
  function opened(handle, close) {
    if (!handle) throw new Error('The PDF is damaged or locked, or has no such page.');
    toClose.unshift(() => close(handle));
    return handle;
  }
  try {
    const file = opened(malloc(bytes.length), free);
    library.pdfium.HEAPU8.set(bytes, file);
    const document = opened(library.FPDF_LoadMemDocument(file, bytes.length, ''), library.FPDF_CloseDocument);
    const formInfo = opened(library.PDFiumExt_OpenFormFillInfo(), library.PDFiumExt_CloseFormFillInfo);
    const form = opened(library.PDFiumExt_InitFormFillEnvironment(document, formInfo), library.PDFiumExt_ExitFormFillEnvironment);
    const page = opened(library.FPDF_LoadPage(document, number - 1), library.FPDF_ClosePage);
    library.FORM_OnAfterLoadPage(page, form);
    opened(page, () => library.FORM_OnBeforeClosePage(page, form));

    const points = [library.FPDF_GetPageWidthF(page), library.FPDF_GetPageHeightF(page)];
    const [width, height] = points.map((side) => Math.max(1, Math.round((side * longestEdge) / Math.max(...points))));
    const bitmap = opened(library.FPDFBitmap_Create(width, height, 1), library.FPDFBitmap_Destroy);
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
    library.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
    const start = library.FPDFBitmap_GetBuffer(bitmap);
    return { data: library.pdfium.HEAPU8.slice(start, start + width * height * 4), width, height, pageCount: library.FPDF_GetPageCount(document) };
  } finally {
    for (const close of toClose) close();
  }
}

/** One page, counted from 1 and with what was filled in on it, as `{ data, width, height, pageCount }`. `data` holds RGBA pixels. */
export async function drawPdfPage(bytes, number, longestEdge) {
  const library = await (loaded ??= loadPdfium());
  const page = draw(library, bytes, number, longestEdge);
  if (lacking.size === 0) return page;
  for (const charset of lacking) fontFiles.set(charset, await unpackSourceHan(STAND_INS.get(charset)));
  lacking.clear();
  return draw(library, bytes, number, longestEdge);
}
