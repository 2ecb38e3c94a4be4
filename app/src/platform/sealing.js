import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { secureStore } from './secureStore';

const FORMAT = 'v1.';
// ChaCha rather than AES, because it runs in JavaScript here, without the processor's AES instructions.
const cipher = managedNonce(xchacha20poly1305);

let loadingKey;

async function readOrCreateKey() {
  const stored = await secureStore.get('storageKey');
  if (stored) return Buffer.from(stored, 'base64');
  const key = Buffer.from(randomBytes(32));
  await secureStore.set('storageKey', key.toString('base64'));
  return key;
}

function loadKey() {
  loadingKey ??= readOrCreateKey().catch((error) => {
    loadingKey = undefined;
    throw error;
  });
  return loadingKey;
}

/** Seals text for one row, so that it cannot be moved to another. */
export async function seal(row, text) {
  const sealed = cipher(await loadKey(), Buffer.from(row)).encrypt(Buffer.from(text));
  return FORMAT + Buffer.from(sealed).toString('base64');
}

/** Resolves null for a value that this device's key did not seal for this row. */
export async function unseal(row, sealed) {
  const key = await loadKey();
  if (!sealed.startsWith(FORMAT)) return null;
  try {
    return Buffer.from(cipher(key, Buffer.from(row)).decrypt(Buffer.from(sealed.slice(FORMAT.length), 'base64'))).toString();
  } catch {
    return null;
  }
}
