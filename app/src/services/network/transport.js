import { connection } from './connection';
import { exchange } from './exchange';
import { exchangeLines } from './exchangeLines';
import { getServerUrl } from './serverAddress';

const TIMEOUT_MS = 15_000;
const NO_ANSWER = {
  timeout: 'The server took too long to answer. Try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  cancelled: 'The request was cancelled.',
};

export class RequestError extends Error {
  constructor({ status, code, message, fields, current }) {
    super(message);
    Object.assign(this, { name: 'RequestError', status, code, fields, current, unreachable: status === 0 });
  }
}

export const noAnswer = (code) => new RequestError({ status: 0, code, message: NO_ANSWER[code] });

const failureListeners = new Set();

/** Hears `{ method, path, status, code }` of each failed request: no query, body or token. */
export function onRequestFailure(listener) {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

function toSearch(query = {}) {
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null && value !== '');
  return pairs.length ? `?${new URLSearchParams(pairs.map(([name, value]) => [name, String(value)]))}` : '';
}

/** Sends one request as it is given, and resolves the API's whole reply. For `onLine`, see `exchangeLines`. */
export async function send(method, path, { query, body, headers, signal, onLine, timeout = TIMEOUT_MS } = {}) {
  const { status, reply, timedOut } = await (onLine ? exchangeLines : exchange)(getServerUrl() + path + toSearch(query), {
    method,
    headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal,
    timeout,
    onLine,
  });
  if (signal?.aborted) throw noAnswer('cancelled');

  if (reply) connection.noteReply();
  else connection.check();
  if (reply?.ok) return reply;

  const error = reply ? new RequestError({ ...reply.error, status, current: reply.current }) : noAnswer(timedOut ? 'timeout' : 'unreachable');
  failureListeners.forEach((listener) => listener({ method, path, status: error.status, code: error.code }));
  throw error;
}
