import fs from 'node:fs';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import { config, SetupError } from '../config.js';
import { createKeyring, newSecret } from './keyring.js';

/** The keyring of the master key. It seals accounts, signs tokens and wraps each organisation's key. */
export let masterKeyring;

function decode(text, source) {
  const written = text.trim();
  if (/^[0-9a-f]{64}$/i.test(written)) return Buffer.from(written, 'hex');
  if (/^[\w+/-]{43}=?$/.test(written)) return Buffer.from(written, 'base64');
  throw new SetupError(`${source} must hold 32 bytes as base64 or hex. Make one with: openssl rand -base64 32`);
}

function createKeyFile(file) {
  const folder = path.dirname(file);
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  // Linked into place once it is whole and on disk, so that neither a power cut nor a second server leaves half a key.
  const draft = `${file}.${process.pid}`;
  fs.writeFileSync(draft, `${newSecret().toString('base64')}\n`, { mode: 0o600, flush: true });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    fs.rmSync(draft);
  }
  if (process.platform !== 'win32') {
    const descriptor = fs.openSync(folder, 'r');
    fs.fsyncSync(descriptor);
    fs.closeSync(descriptor);
  }
  console.log(`Made a master key at ${file}\nBack it up, apart from the data: without it the data cannot be read.`);
}

function readSecret(mayCreate) {
  if (config.masterKey) return decode(config.masterKey, 'MASTER_KEY');
  if (config.inMemory) return newSecret();
  const file = config.masterKeyFile;
  if (!fs.existsSync(file)) {
    if (!mayCreate) throw new SetupError(`The master key is missing: set MASTER_KEY, or MASTER_KEY_FILE (there is no ${file}). Nothing was changed.`);
    createKeyFile(file);
  }
  return decode(fs.readFileSync(file, 'utf8'), `MASTER_KEY_FILE (${file})`);
}

/** Tells keys apart without revealing them. */
export const masterKeyFingerprint = () => masterKeyring.hash('fingerprint', '');

/** Loads the master key, and refuses it unless it has the fingerprint that existing data was sealed under. */
export function loadMasterKey(expectedFingerprint) {
  masterKeyring = createKeyring(readSecret(config.createMasterKey && !expectedFingerprint));
  if (expectedFingerprint && expectedFingerprint !== masterKeyFingerprint()) {
    throw new SetupError('The master key (MASTER_KEY or MASTER_KEY_FILE) is not the one that this data was sealed with. Nothing was changed.');
  }
}

const keyPlace = (orgId) => `organisation key ${orgId}`;
const unwrapped = new LRUCache({ max: 5000 });

export const newWrappedKey = (orgId) => masterKeyring.seal(newSecret(), keyPlace(orgId));

export function organisationKeyring(orgId, wrappedKey) {
  const cacheKey = orgId + wrappedKey.toString('base64');
  if (!unwrapped.has(cacheKey)) unwrapped.set(cacheKey, createKeyring(masterKeyring.open(wrappedKey, keyPlace(orgId))));
  return unwrapped.get(cacheKey);
}

export const hashEmail = (email) => masterKeyring.hash('email', email);
export const hashToken = (token) => masterKeyring.hash('token', token);
