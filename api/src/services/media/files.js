// The bytes behind a media item. Nothing here may run inside a transaction, so each function is handed the organisation's keyring.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@teamcase/domain/errors';
import { config } from '../../config.js';
import { readSealedFile, sealPart } from '../../crypto/sealedFile.js';
import { createRenderer, LANES } from '../../gateways/renderer/index.js';
import { openStorage } from '../../gateways/storage/index.js';
import { logFault } from '../../support/log.js';

/** A part is read into memory whole. */
export const PART_BYTES = 1024 * 1024;

let storage;

export const fileStore = () => (storage ??= openStorage(config));

export const renderers = { quick: createRenderer(LANES.quick), slow: createRenderer(LANES.slow) };

export async function closeFiles() {
  for (const renderer of Object.values(renderers)) renderer.stop();
  await storage?.close();
  storage = undefined;
}

/** Not made from the item's id: a client may use that again while a job is still removing the earlier item's files. */
export const newStorageKey = (orgId) => `${orgId}/${randomUUID()}`;

export const keyOfPart = (item, part) => `${item.storageKey}/${part.name}`;

/** An original has its size before it has all of its parts. */
export const sizeOf = (item, variant) => (variant === 'original' ? item.sizeBytes : item.parts[variant].reduce((sum, { size }) => sum + size, 0));

const identify = (item, variant, size) => ({ id: `${item.id} ${variant}`, size });

export function readVariant(keyring, item, variant, range) {
  const parts = item.parts[variant].map((part) => ({ key: keyOfPart(item, part), size: part.size }));
  return readSealedFile(keyring, fileStore(), { ...identify(item, variant, sizeOf(item, variant)), parts }, range);
}

/** For what gathers many files, and goes on without one that the store has lost. */
export function nullIfDamaged(error) {
  if (error.code !== 'file_damaged') throw error;
  logFault('reading a stored file', error);
  return null;
}

/** Stores the next part of an original, or the part at `position` of another variant. Its name is new, so two writers never meet. */
export async function storePart(keyring, item, variant, bytes, { position = item.receivedBytes, size = item.sizeBytes } = {}) {
  const part = { name: `${variant}-${randomUUID()}`, size: bytes.length };
  await fileStore().put(keyOfPart(item, part), sealPart(keyring, identify(item, variant, size), position, bytes));
  return part;
}

/** Stores a whole variant that was made from the original, and resolves to its parts. */
export async function storeVariant(keyring, item, variant, bytes) {
  const parts = [];
  for (let position = 0; position < bytes.length; position += PART_BYTES) {
    parts.push(await storePart(keyring, item, variant, bytes.subarray(position, position + PART_BYTES), { position, size: bytes.length }));
  }
  return parts;
}

/**
 * Runs `record`, which enters freshly stored parts in their item's row and resolves to the item as it then stands. The parts are
 * removed if it turned them down. After any other failure they stay, because the commit may have gone through.
 */
export async function recordParts(item, parts, record) {
  const removeParts = () => Promise.all(parts.map((part) => fileStore().remove(keyOfPart(item, part))));
  const current = await record().catch(async (error) => {
    if (error instanceof Refusal && error.status < 500) await removeParts();
    throw error;
  });
  const recorded = Object.values(current.parts).flat();
  if (!recorded.some(({ name }) => name === parts[0]?.name)) await removeParts();
  return current;
}
