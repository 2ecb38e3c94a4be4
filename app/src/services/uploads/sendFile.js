import { sendBytes } from '../../platform/transfers';
import { http } from '../network/http';
import { whileMoving } from '../media/stallGuard';
import { noAnswer, RequestError } from '../network/transport';

// A phone holds a part in memory, and a proxy that buffers requests loses at most one when the link drops.
const PART_BYTES = 4 * 1024 * 1024;
const TOO_LARGE_FOR_PROXY = { code: 'file_too_large', message: 'This file is larger than the server accepts.' };

export function readReply({ status, text }) {
  let reply = null;
  try {
    reply = JSON.parse(text);
  } catch {
    // A proxy or a Wi-Fi portal answered instead of the API.
  }
  if (reply?.ok) return reply.data;
  if (reply?.error || status === 413) throw new RequestError({ ...(reply?.error ?? TOO_LARGE_FOR_PROXY), status });
  throw noAnswer('unreachable');
}

/**
 * One try at getting an upload to the server, from wherever earlier tries stopped. Resolves the finished MediaItem.
 * `onProgress` hears the bytes that have left, and `onStored` those that the server has confirmed.
 */
export async function sendFile(upload, source, { memberId, signal, onProgress, onStored }) {
  const { mediaId: id, caseId, fileName, mimeType, sizeBytes, capturedAt, folderId, taskId, checklistItemId } = upload;

  // Repeating this creates nothing: the server answers with how much it has.
  async function announce() {
    const body = { ...upload.edits, id, fileName, mimeType, sizeBytes, capturedAt, folderId, taskId, checklistItemId };
    return http.post(`/cases/${caseId}/media`, body, { memberId, signal });
  }

  async function sendPart(start) {
    const end = Math.min(start + PART_BYTES, sizeBytes);
    const headers = {
      ...(await http.authHeaders(memberId)),
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${start}-${end - 1}/${sizeBytes}`,
    };
    const transfer = (options) => sendBytes(http.url(`/media/${id}/content`), { source, start, end, headers, ...options });
    return readReply(await whileMoving(transfer, { signal, bytesToSend: end - start, onProgress: (bytes) => onProgress(start + bytes) }));
  }

  let item = await announce();
  while (item.state !== 'ready') {
    const start = item.receivedBytes;
    let failure = noAnswer('unreachable');
    onStored(start);
    onProgress(start);
    item = await sendPart(start).catch((error) => {
      // Asking again shows whether the bytes arrived after all, renews an expired token, and tells whether the case is gone.
      if (![0, 401, 404].includes(error.status)) throw error;
      failure = error.status === 404 ? failure : error;
      return announce();
    });
    if (item.state !== 'ready' && item.receivedBytes <= start) throw failure;
  }
  return item;
}
