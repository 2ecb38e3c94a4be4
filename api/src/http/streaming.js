import { pipeline } from 'node:stream/promises';
import { LINES_TYPE } from '@teamcase/domain/sync';
import { logFault } from '../support/log.js';
import { describeRequest } from '../middleware/replyWithError.js';
import { dispositionOf } from './fileTransfer.js';

/** Answers with chunks of unknown total length, made as fast as the client takes them. Call it outside any transaction. */
export async function sendChunks(req, res, headers, chunks) {
  res.writeHead(200, headers);
  if (req.method === 'HEAD') return void res.end();
  let failure;
  async function* orReset() {
    try {
      yield* chunks;
    } catch (error) {
      failure = error;
      // To a proxy that speaks HTTP/1.0, a connection that merely closes is a complete file.
      res.socket?.resetAndDestroy();
    }
  }
  // A client that hangs up is no fault.
  await pipeline(orReset(), res, { end: false }).catch(() => {});
  if (failure) logFault(describeRequest(req), failure.cause ?? failure);
  else res.end();
}

/** For a route whose reply is compressed. Each line leaves at once, without waiting in the compressor for more. */
export function sendLines(req, res, lines) {
  async function* flushed() {
    for await (const line of lines) {
      yield line;
      res.flush?.();
    }
  }
  return sendChunks(req, res, { 'Content-Type': `${LINES_TYPE}; charset=utf-8` }, flushed());
}

export const sendDownload = (req, res, { fileName, mimeType, chunks }) =>
  sendChunks(req, res, { 'Content-Type': mimeType, 'Content-Disposition': dispositionOf(fileName) }, chunks);

/** The options of a route that sends a file to a signed address. */
export const signedFile = (summary, query, produces) => ({ summary, query, produces, access: 'signed', streams: true });
