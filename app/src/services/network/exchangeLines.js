import { LINES_TYPE } from '@teamcase/domain/sync';

function refusalIn(text) {
  try {
    const reply = JSON.parse(text);
    return reply.ok === false ? reply : null;
  } catch {
    return null;
  }
}

/**
 * Like `exchange`, for a reply that comes as lines of JSON. `onLine(value)` gets each whole line as it arrives, one at a time, also if the
 * reply is then cut. The deadline is for silence. XMLHttpRequest, because a phone's fetch gives a body only when all of it is there.
 */
export async function exchangeLines(url, { method, headers, body, timeout, signal, onLine }) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  const hasLines = () => request.getResponseHeader('Content-Type')?.startsWith(LINES_TYPE);
  let timer = setTimeout(abort, timeout);
  let handling = Promise.resolve();
  let from = 0;

  function takeLines() {
    clearTimeout(timer);
    timer = setTimeout(abort, timeout);
    const text = hasLines() ? request.responseText : '';
    for (let end; (end = text.indexOf('\n', from)) !== -1; from = end + 1) {
      const line = text.slice(from, end);
      handling = handling.then(() => onLine(JSON.parse(line)));
    }
    handling.catch(abort);
  }

  const result = await new Promise((resolve) => {
    request.onprogress = takeLines;
    request.onload = () => {
      takeLines();
      resolve({ status: request.status, reply: hasLines() ? { ok: true } : refusalIn(request.responseText) });
    };
    request.onerror = () => resolve({ status: 0, reply: null });
    request.onabort = () => resolve({ status: 0, reply: null, timedOut: true });
    signal?.addEventListener('abort', abort);
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send(body);
    if (signal?.aborted) abort();
  });
  clearTimeout(timer);
  signal?.removeEventListener('abort', abort);
  await handling;
  return result;
}
