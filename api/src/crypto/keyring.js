import { createCipheriv, createDecipheriv, createHmac, createSecretKey, hash, hkdfSync, randomBytes } from 'node:crypto';

// A sealed value is: format version (1 byte), nonce (12), AES-256-GCM ciphertext, tag (16).
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;
const TAG_BYTES = 16;
const GCM = { authTagLength: TAG_BYTES };

export const newSecret = () => randomBytes(32);

/** 32 random bytes that are safe in an address. */
export const newToken = () => newSecret().toString('base64url');

// Asking for random bytes costs the same for one nonce as for hundreds.
let unusedRandom = Buffer.alloc(0);

function newNonce() {
  if (unusedRandom.length === 0) unusedRandom = randomBytes(256 * NONCE_BYTES);
  const nonce = unusedRandom.subarray(0, NONCE_BYTES);
  unusedRandom = unusedRandom.subarray(NONCE_BYTES);
  return nonce;
}

/** Everything that one secret can do. Each purpose gets a key of its own. */
export function createKeyring(secret) {
  const derived = new Map();
  function keyFor(purpose) {
    if (!derived.has(purpose)) derived.set(purpose, createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', `teamcase ${purpose}`, 32))));
    return derived.get(purpose);
  }
  const termPrefix = keyFor('search').export().toString('hex');
  const addressPrefix = keyFor('signed address').export().toString('base64');

  return {
    keyFor,

    /** `place` names where the value belongs. It opens nowhere else. */
    seal(plaintext, place) {
      const nonce = newNonce();
      const cipher = createCipheriv('aes-256-gcm', keyFor('sealing'), nonce, GCM).setAAD(Buffer.from(place));
      return Buffer.concat([Uint8Array.of(FORMAT_VERSION), nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    open(sealed, place) {
      if (sealed[0] !== FORMAT_VERSION) throw new Error(`Unknown format ${sealed[0]} of a sealed value`);
      const decipher = createDecipheriv('aes-256-gcm', keyFor('sealing'), sealed.subarray(1, HEADER_BYTES), GCM);
      decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plaintext = decipher.update(sealed.subarray(HEADER_BYTES, -TAG_BYTES));
      decipher.final();
      return plaintext;
    },

    /** A keyed hash, for looking up what must not be stored. */
    hash: (purpose, text) => createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),

    /** A list signs an address for each picture, and this takes half the time of HMAC. SHA-512/256 allows no length extension. */
    signAddress: (address) => hash('sha512-256', addressPrefix + address, 'base64url'),

    /**
     * The beginning of a word as a 52-bit number, for the search index. A block of cases has thousands of them, and one
     * call of SHA-256 with a secret prefix is several times faster than HMAC. Cutting the digest short rules out length extension.
     */
    hashTerm: (term) => parseInt(hash('sha256', termPrefix + term).slice(0, 13), 16),
  };
}
