import { IMPORT_LIMITS, importErrors } from '@teamcase/domain/imports';
import { SHEET_TYPES } from '@teamcase/domain/sharing';
import { discard, sizeOf } from '../../platform/files';
import { openFile } from '../../platform/opener';
import { pickFiles } from '../../platform/pickers';
import { sendBytes } from '../../platform/transfers';
import { download } from '../media/downloads';
import { whileMoving } from '../media/stallGuard';
import { http } from '../network/http';
import { readReply } from '../uploads/sendFile';

async function sendSheet({ source, fileName }, { signal, onProgress }) {
  if (!source) throw new Error('This file could not be read. Choose it again.');
  const size = Number(await sizeOf(source));
  if (size > IMPORT_LIMITS.bytes) throw importErrors.importTooLarge();
  const url = http.url(`/imports?fileName=${encodeURIComponent(fileName ?? 'Spreadsheet')}`);

  async function attempt() {
    const headers = { ...(await http.authHeaders()), 'Content-Type': 'application/octet-stream' };
    const transfer = (options) => sendBytes(url, { method: 'POST', source, start: 0, end: size, headers, ...options });
    return readReply(await whileMoving(transfer, { signal, bytesToSend: size, onProgress: (bytes) => onProgress(bytes / size) }));
  }

  onProgress(0);
  return attempt().catch((error) => (error.status === 401 ? http.refresh().then(attempt) : Promise.reject(error)));
}

/** Resolves the draft of an import, or null if the person chose no file. `transfer` is `{ signal, onProgress(share) }`. */
export async function chooseSheet(transfer) {
  const { files } = await pickFiles();
  try {
    if (files.length > 1) throw new Error('Choose one file at a time.');
    return files.length > 0 ? await sendSheet(files[0], transfer) : null;
  } finally {
    await Promise.all(files.map(({ source }) => discard(source)));
  }
}

export async function saveLeftOut(importId) {
  const { url, fileName } = await http.get(`/imports/${importId}/left-out-url`);
  await openFile({ fileName, mimeType: SHEET_TYPES.xlsx, download: () => download(url) });
}
