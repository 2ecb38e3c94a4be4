import { errors, Refusal } from '@teamcase/domain/errors';
import { ConnectionError } from 'sequelize';
import { sendNotice } from '../http/pages.js';
import { logFault } from '../support/log.js';

const UNIQUE_VIOLATION = '23505';
const DISK_FULL = ['53100', 'ENOSPC', 'EDQUOT'];
// PostgreSQL's classes for connection trouble and shutdown, and the socket errors of a connection that dropped.
const DATABASE_GONE = /^(08|57P|ECONN|EPIPE)/;

/** The refusal that an error amounts to, or undefined when it is a fault of ours. */
function recognise(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return errors.bodyTooLarge({ limit: error.limit });
  if (error.type === 'entity.parse.failed') return errors.malformedRequest({ reason: 'the body is not a valid JSON object.' });
  if (error instanceof URIError) return errors.malformedRequest({ reason: 'the address holds an invalid escape.' });
  // Express and its body reader mark what is the client's doing.
  if (error.expose) return error.status === 404 ? errors.notFound() : errors.malformedRequest({ reason: `${error.message}.` });

  const { code, constraint, message } = error.original ?? error;
  if (code === UNIQUE_VIOLATION && constraint?.endsWith('_pkey')) return errors.idInUse();
  if (DISK_FULL.includes(code)) return errors.diskFull();
  if (error instanceof ConnectionError || DATABASE_GONE.test(code) || /^Connection terminated|is not queryable$/.test(message)) {
    return errors.databaseUnavailable();
  }
  return undefined;
}

/** Names a request by its route. The address itself can hold a token, a signature or a search. */
export const describeRequest = (req) => `${req.method} ${req.route?.path ?? '(no route)'}`;

// Express tells an error handler by its four parameters.
export function replyWithError(error, req, res, _next) {
  const { status, code, message, details } = recognise(error) ?? errors.serverFault();
  // A client that hangs up in the middle of a transfer is no fault.
  if (status >= 500 && !req.socket.destroyed) logFault(describeRequest(req), error.cause ?? error);
  if (res.headersSent) return res.destroy();

  for (const name of ['Content-Type', 'Content-Length', 'Content-Disposition']) res.removeHeader(name);
  if (details.retryAfterSeconds !== undefined) res.set('Retry-After', String(Math.max(1, details.retryAfterSeconds)));
  res.set('Cache-Control', 'no-store');
  // Someone who reloads a report after its address has expired reads a sentence, not JSON. Some HTTP libraries ask for HTML too.
  const isVisit = req.method === 'GET' && !req.headers.authorization && req.headers.accept?.startsWith('text/html');
  if (isVisit) return sendNotice(res, status, message);
  res.status(status).json({ ok: false, error: { code, message, fields: details.fields }, current: details.current });
}
