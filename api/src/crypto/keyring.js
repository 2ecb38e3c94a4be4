import { createCipheriv, createDecipheriv, createHmac, createSecretKey, hash, hkdfSync, randomBytes, randomFillSync } from 'node:crypto';

// A sealed value is: format version (1 byte), nonce (12), AES-256-GCM ciphertext, tag (16).
const FORMAT_VERSION = 1;
const HEADER_BYTES = 13;
const TAG_BYTES = 16;
const GCM = { authTagLength: TAG_BYTES };

export const newSecret = () => randomBytes(32);

/** 32 random bytes that are safe in an address. */
export const newToken = () => newSecret().toString('base64url');

/** Everything that one secret can do. Each purpose gets a key of its own. */
export function createKeyring(secret) {
  const derived = new Map();
  function keyFor(purpose) {
    if (!derived.has(purpose)) derived.set(purpose, createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', `teamcase ${purpose}`, 32))));
    return derived.get(purpose);
  }
  const termPrefix = keyFor('search').export().toString('hex');

  return {
    keyFor,

    /** `place` names where the value belongs. It opens nowhere else. */
    seal(plaintext, place) {
      const header = randomFillSync(Buffer.allocUnsafe(HEADER_BYTES));
      header[0] = FORMAT_VERSION;
      const cipher = createCipheriv('aes-256-gcm', keyFor('sealing'), header.subarray(1), GCM).setAAD(Buffer.from(place));
      return Buffer.concat([header, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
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

    /**
     * The beginning of a word as a 52-bit number, for the search index. A block of cases has thousands of them, and one
     * call of SHA-256 with a secret prefix is several times faster than HMAC. Cutting the digest short rules out length extension.
     */
    hashTerm: (term) => parseInt(hash('sha256', termPrefix + term).slice(0, 13), 16),
  };
}
