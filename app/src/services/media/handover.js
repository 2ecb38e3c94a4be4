import { SHEET_TYPES } from '@teamcase/domain/sharing';
import { openFile, shareFile } from '../../platform/opener';
import { openPage } from '../../platform/sharing';
import { http } from '../network/http';
import { download } from './downloads';

// The server is silent while it makes a PDF.
const MAKING_MS = 120_000;

export const openReport = (caseId, audience) => openPage(async () => (await http.get(`/cases/${caseId}/report-url`, { audience })).url);

async function save(addressPath, query, mimeType, transfer, handOver = openFile) {
  const { url, fileName } = await http.get(addressPath, query, { signal: transfer.signal });
  await handOver({
    url: mimeType === 'application/zip' ? url : undefined,
    fileName,
    mimeType,
    download: () => download(url, { ...transfer, stallMs: MAKING_MS }),
  });
}

/** `transfer` is `{ signal, onProgress(bytes) }`. A browser downloads a ZIP by itself, and shows its progress and failure. */
export const saveZip = (caseId, audience, transfer) => save(`/cases/${caseId}/zip-url`, { audience }, 'application/zip', transfer);

export const savePdf = (caseId, audience, transfer) =>
  save(`/cases/${caseId}/report-url`, { audience, format: 'pdf' }, 'application/pdf', transfer, shareFile);

/** `list` is 'cases' or 'tasks', and `format` a key of SHEET_TYPES. */
export const saveList = (list, { format, filters }, transfer) => save(`/${list}/${format}-url`, filters, SHEET_TYPES[format], transfer);

export const saveOrganisation = (transfer) => save('/organisation/zip-url', undefined, 'application/zip', transfer);
