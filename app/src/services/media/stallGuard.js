import { noAnswer } from '../network/transport';

const STALL_MS = 15_000;
// The last bytes are reported as sent while they still wait in the system's buffers, which a slow link takes a while to empty.
const LAST_BYTES_MS = 60_000;

/** Runs `transfer({ signal, onProgress })` for as long as bytes keep moving. Rejects with a RequestError when they stop. */
export async function whileMoving(transfer, { signal, bytesToSend, onProgress, stallMs = STALL_MS } = {}) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, stallMs);
  let settled = false;

  function noteProgress(bytes) {
    if (settled) return;
    clearTimeout(timer);
    timer = setTimeout(abort, bytes >= bytesToSend ? LAST_BYTES_MS : stallMs);
    onProgress?.(bytes);
  }

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({ signal: controller.signal, onProgress: noteProgress });
  } catch {
    if (signal?.aborted) throw noAnswer('cancelled');
    throw noAnswer(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    settled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
