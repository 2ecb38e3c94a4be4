import { finished, Transform } from 'node:stream';
import { mediaErrors } from '@teamcase/domain/media';
import { CHUNK_BYTES } from '../../crypto/sealedFile.js';
import { PART_BYTES } from './files.js';

// On a slow link, what has arrived is stored this often. A phone that loses its signal does not say so, and its retry resumes from here.
const STORE_EVERY_MS = 5000;

/**
 * Gathers a request's body, announced as `length` bytes, into parts worth storing. When the connection breaks, what did arrive is the
 * last part. Leaving the loop early discards the rest of the body, so that a reply can still be sent.
 */
export function inParts(body, length) {
  let pieces = [];
  let gathered = 0;
  let missing = length;

  function emit() {
    if (gathered > 0) parts.push(Buffer.concat(pieces));
    pieces = [];
    gathered = 0;
  }

  // The last bytes wait for the end of the body, so that one that is too long never completes a file.
  const emitFrom = (size) => gathered >= size && missing > 0 && emit();

  const parts = new Transform({
    readableObjectMode: true,
    readableHighWaterMark: 0,
    transform(piece, _encoding, done) {
      missing -= piece.length;
      if (missing < 0) return done(mediaErrors.uploadSizeMismatch({ expected: length }));
      pieces.push(piece);
      gathered += piece.length;
      emitFrom(PART_BYTES);
      done();
    },
    flush(done) {
      emit();
      done();
    },
  });

  const timer = setInterval(emitFrom, STORE_EVERY_MS, CHUNK_BYTES);
  parts.once('close', () => {
    clearInterval(timer);
    body.unpipe(parts).resume();
  });
  finished(body, (broken) => broken && !parts.destroyed && parts.end());
  return body.pipe(parts);
}
