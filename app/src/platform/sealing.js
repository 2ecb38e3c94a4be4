// AES-256-CBC, then HMAC-SHA-256 over the row's name and the result. The system does both, and the turning of text into bytes, off the
// JavaScript thread: on Hermes, JavaScript took a hundred times longer to unseal a value than to parse it.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import Aes from 'react-native-aes-crypto';
import { secureStore } from './secureStore';

const CIPHER = 'aes-256-cbc';

let loadingKeys;

async function readOrCreateKeys() {
  const stored = await secureStore.get('storageKey');
  const root = stored ? Buffer.from(stored, 'base64') : Buffer.from(randomBytes(32));
  if (!stored) await secureStore.set('storageKey', root.toString('base64'));
  const [cipher, signature] = await Promise.all(['cipher', 'signature'].map((purpose) => Aes.hmac256(purpose, bytesToHex(root))));
  return { root, cipher, signature };
}

function loadKeys() {
  loadingKeys ??= readOrCreateKeys().catch((error) => {
    loadingKeys = undefined;
    throw error;
  });
  return loadingKeys;
}

const sign = (keys, row, iv, encrypted) => Aes.hmac256(`${row}\n${iv}\n${encrypted}`, keys.signature);

/** Seals text for one row, so that it cannot be moved to another. */
export async function seal(row, text) {
  const keys = await loadKeys();
  const iv = bytesToHex(randomBytes(16));
  const encrypted = await Aes.encrypt(text, keys.cipher, iv, CIPHER);
  return ['v2', iv, await sign(keys, row, iv, encrypted), encrypted].join('.');
}

const FORMATS = {
  // What 1.0.0 wrote. Its drafts and queued uploads may still be on the phone.
  v1(keys, row, [encrypted = '']) {
    try {
      return Buffer.from(managedNonce(xchacha20poly1305)(keys.root, Buffer.from(row)).decrypt(Buffer.from(encrypted, 'base64'))).toString();
    } catch {
      return null;
    }
  },
  v2: async (keys, row, [iv, signature, encrypted]) =>
    signature === (await sign(keys, row, iv, encrypted)) ? Aes.decrypt(encrypted, keys.cipher, iv, CIPHER) : null,
};

/** Resolves null for a value that this device's key did not seal for this row. */
export async function unseal(row, sealed) {
  const [format, ...parts] = sealed.split('.');
  return Object.hasOwn(FORMATS, format) ? FORMATS[format](await loadKeys(), row, parts) : null;
}
