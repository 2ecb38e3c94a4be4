import { pipeline } from 'node:stream/promises';
import { errors, Refusal } from '@teamcase/domain/errors';
import { mediaErrors } from '@teamcase/domain/media';
import contentDisposition from 'content-disposition';
import { logFault } from '../support/log.js';

/** What a PUT says about its body: `{ body, contentLength?, range?: { start, length, total } }`. */
export function readUpload(req) {
  const { 'content-length': contentLength, 'content-range': contentRange } = req.headers;
  const upload = { body: req, contentLength: contentLength && Number(contentLength) };
  if (contentRange === undefined) return upload;
  const [start, end, total] = /^bytes (\d+)-(\d+)\/(\d+)$/i.exec(contentRange)?.slice(1).map(Number) ?? [];
  if (!(start <= end && end < total))
    throw errors.malformedRequest({ reason: 'Content-Range must be as in "bytes 0-499/2000", with the end below the size.' });
  return { ...upload, range: { start, length: end - start + 1, total } };
}

/** The value of Content-Disposition for a name that someone typed. */
export function dispositionOf(fileName, type = 'attachment') {
  const name = fileName.toWellFormed().replace(/[/\\\p{Cc}]/gu, '_');
  // With a plain fallback of our own, every other name is sent as UTF-8, which is the only form that all clients read alike.
  return contentDisposition(name, { type, fallback: name.replace(/[^ -~]|"/g, '_') });
}

// A malformed Range, or one of several pieces, gets the whole file, as HTTP allows.
function askedRange(req, res, size) {
  const ranges = req.range(size, { combine: true });
  // Asking for more last bytes than there are means all of them, which the parser does not know.
  if (ranges === -1 && !/^bytes=-[1-9]/.test(req.headers.range)) {
    res.setHeader('Content-Range', `bytes */${size}`);
    throw mediaErrors.rangeNotSatisfiable();
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Answers with a file from `openVariant`, or with the range of it that was asked for. Call it outside any transaction. */
export async function sendFile(req, res, { fileName, mimeType, size, inline, read }) {
  const range = askedRange(req, res, size);
  const chunks = read(range);
  // Until the first bytes are in hand, a failure can still be answered with its cause.
  const first = await chunks.next();
  res.writeHead(range ? 206 : 200, {
    'Content-Type': mimeType,
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Content-Disposition': dispositionOf(fileName, inline ? 'inline' : 'attachment'),
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${size}` }),
  });
  if (req.method === 'HEAD') return void res.end();
  res.write(first.value);
  // After a failure the connection is cut short of the announced length. A client that hangs up is no fault.
  await pipeline(chunks, res).catch((error) => error instanceof Refusal && logFault(`a download (${error.code})`, error.cause ?? error));
}
