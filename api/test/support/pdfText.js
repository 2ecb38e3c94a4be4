import { loadPdfium } from '../../src/gateways/renderer/pdfPages.js';

const library = await loadPdfium();
const { pdfium: wasm } = library;
const { malloc, free } = wasm.wasmExports;

function textOfPage(document, index) {
  const page = library.FPDF_LoadPage(document, index);
  const letters = library.FPDFText_LoadPage(page);
  const count = library.FPDFText_CountChars(letters);
  const into = malloc(count * 4 + 2);
  library.FPDFText_GetText(letters, 0, count, into);
  const text = wasm.UTF16ToString(into);
  free(into);
  library.FPDFText_ClosePage(letters);
  library.FPDF_ClosePage(page);
  return text;
}

/** The words of a PDF, with one space wherever a line or a page ends. */
export function textOfPdf(bytes) {
  const file = malloc(bytes.length);
  wasm.HEAPU8.set(bytes, file);
  const document = library.FPDF_LoadMemDocument(file, bytes.length, '');
  if (!document) throw new Error('This is no PDF');
  const pages = Array.from({ length: library.FPDF_GetPageCount(document) }, (_, index) => textOfPage(document, index));
  library.FPDF_CloseDocument(document);
  free(file);
  return pages.join(' ').replace(/\s+/g, ' ');
}
