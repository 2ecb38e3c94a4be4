import BlobUtil from 'react-native-blob-util';
import { discard, temporaryPath } from './files';

// Both functions reject when there is no answer, and call `onProgress(bytes)` while bytes move.

async function untilAborted(signal, startRequest) {
  if (signal.aborted) throw new Error('Cancelled');
  const request = startRequest();
  const cancel = () => request.cancel();
  signal.addEventListener('abort', cancel);
  return request.finally(() => signal.removeEventListener('abort', cancel));
}

/** Sends bytes `start` up to, not including, `end`. Resolves `{ status, text }`. */
export async function sendBytes(url, { method = 'PUT', source, start, end, headers, signal, onProgress }) {
  const part = temporaryPath();
  try {
    await BlobUtil.fs.slice(source, part, start, end);
    const response = await untilAborted(signal, () => BlobUtil.fetch(method, url, headers, BlobUtil.wrap(part)).uploadProgress(onProgress));
    return { status: response.info().status, text: await response.text() };
  } finally {
    await discard(part);
  }
}

/** Resolves `{ status, source }`. The caller discards the source. */
export async function fetchBytes(url, { signal, onProgress }) {
  const path = temporaryPath();
  try {
    const response = await untilAborted(signal, () => BlobUtil.config({ path }).fetch('GET', url).progress(onProgress));
    return { status: response.info().status, source: path };
  } catch (error) {
    await discard(path);
    throw error;
  }
}
