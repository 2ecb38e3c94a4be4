// A stored file is `{ id, size, parts: [{ key, size }] }`, with sizes before sealing. Each part is one object in the file store: a row
// of sealed values of 64 KiB each, so that a range can be read without the rest.
import { mediaErrors } from '@teamcase/domain/media';

export const CHUNK_BYTES = 64 * 1024;
// The format version, the nonce and the tag.
const SEAL_BYTES = 29;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_BYTES;

export const sealedSize = (size) => size + Math.ceil(size / CHUNK_BYTES) * SEAL_BYTES;

// A chunk opens only in its own file, at its own position, and while the file has its true size.
const placeOf = (file, position) => `file ${file.id} ${position} ${file.size}`;

/** The stored form of `plaintext`, which is the part of `file` that begins at byte `position`. */
export function sealPart(keyring, file, position, plaintext) {
  const chunks = [];
  for (let at = 0; at < plaintext.length; at += CHUNK_BYTES) {
    chunks.push(keyring.seal(plaintext.subarray(at, at + CHUNK_BYTES), placeOf(file, position + at)));
  }
  return Buffer.concat(chunks);
}

/** Yields bytes `start` to `end` of a file, both inclusive. Nothing is yielded before it has been verified. */
export async function* readSealedFile(keyring, storage, file, { start = 0, end = file.size - 1 } = {}) {
  let partStart = 0;
  for (const part of file.parts) {
    const from = Math.max(start - partStart, 0);
    const to = Math.min(end - partStart, part.size - 1);
    if (from <= to) {
      const first = Math.floor(from / CHUNK_BYTES);
      const last = Math.floor(to / CHUNK_BYTES);
      const sealed = await storage.get(part.key, { start: first * SEALED_CHUNK_BYTES, end: (last + 1) * SEALED_CHUNK_BYTES - 1 });
      for (let index = first; index <= last; index++) {
        const at = index * CHUNK_BYTES;
        const sealedAt = (index - first) * SEALED_CHUNK_BYTES;
        const chunk = openChunk(keyring, sealed.subarray(sealedAt, sealedAt + SEALED_CHUNK_BYTES), placeOf(file, partStart + at));
        if (chunk.length !== Math.min(CHUNK_BYTES, part.size - at)) throw mediaErrors.fileDamaged();
        yield chunk.subarray(Math.max(from - at, 0), to - at + 1);
      }
    }
    partStart += part.size;
    if (partStart > end) return;
  }
  throw mediaErrors.fileDamaged();
}

function openChunk(keyring, sealed, place) {
  try {
    return keyring.open(sealed, place);
  } catch (cause) {
    throw Object.assign(mediaErrors.fileDamaged(), { cause });
  }
}
