// What an import stores beside its row. Each part has a transaction of its own, so that colleagues get their turn in between.
import { randomUUID } from 'node:crypto';
import { errors } from '@teamcase/domain/errors';
import { Import, ImportPart } from '../../models/import.js';

const PART_BYTES = 256 * 1024;

/** `where` is `{ importId, lot, kind }`. */
export async function storeTexts(asMember, where, texts) {
  for (const [position, content] of texts.entries()) {
    await asMember(async () => {
      await Import.get(where.importId, { lock: 'KEY SHARE' });
      ImportPart.insert({ ...where, id: randomUUID(), position, content });
    });
  }
}

export function storeBytes(asMember, where, bytes) {
  const pieceAt = (_, index) => bytes.toString('base64', index * PART_BYTES, (index + 1) * PART_BYTES);
  return storeTexts(asMember, where, Array.from({ length: Math.ceil(bytes.length / PART_BYTES) }, pieceAt));
}

/** Rejects if there are none, or if they are removed meanwhile. */
export async function readBytes(asMember, where) {
  const count = await asMember(() => ImportPart.count({ where }));
  const pieces = [];
  do {
    const part = await asMember(() => ImportPart.findOne({ where: { ...where, position: pieces.length } }));
    if (!part) throw errors.notFound();
    pieces.push(Buffer.from(part.content, 'base64'));
  } while (pieces.length < count);
  return pieces;
}
