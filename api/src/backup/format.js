// A backup is a folder:
//   manifest.json           what it holds, with a checksum of each list. It is written last, so without it the backup is unfinished.
//   lists/<name>.jsonl.gz   one JSON value a line: the rows of each table, the waiting jobs, and the files' checksums
//   files/<key>             the file store's objects
// Values and files stay sealed throughout.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { SetupError } from '../config.js';
import { syncPath } from '../support/syncPath.js';

const FORMAT_VERSION = 1;
const BATCH_LINES = 500;
const BATCH_CHARACTERS = 4_000_000;

const listSchema = z.object({ count: z.int(), sha256: z.string() });
const manifestSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  keyFingerprint: z.string(),
  migrations: z.array(z.string()),
  sequences: z.record(z.string(), z.string()),
  tables: z.record(z.string().regex(/^\w+$/), listSchema),
  jobs: listSchema,
  files: listSchema,
  missingFiles: z.int().default(0),
});

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const damaged = (part) => new SetupError(`The backup is damaged: ${part} is missing or is not what was written. Nothing was changed.`);

const listFile = (folder, name) => path.join(folder, 'lists', `${name}.jsonl.gz`);
export const tableList = (table) => `table-${table}`;

async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** Writes batches of JSON texts as a list, and resolves its entry for the manifest. */
export async function writeList(folder, name, batches) {
  const file = listFile(folder, name);
  let count = 0;
  async function* lines() {
    for await (const batch of batches) {
      count += batch.length;
      yield batch.map((line) => `${line}\n`).join('');
    }
  }
  await fs.mkdir(path.dirname(file), { recursive: true });
  // Sealed values are written as hex, which the fastest level packs as well as any.
  await pipeline(lines, createGzip({ level: 1 }), createWriteStream(file, { flush: true }));
  return { count, sha256: await checksumOf(file) };
}

export async function verifyList(folder, name, expected) {
  const file = listFile(folder, name);
  if ((await checksumOf(file).catch(() => null)) !== expected.sha256) throw damaged(file);
}

/** Yields a list's JSON texts in batches. They stay text, because JavaScript would round a 64-bit number. */
export async function* readList(folder, name) {
  let batch = [];
  let characters = 0;
  const input = createReadStream(listFile(folder, name)).compose(createGunzip());
  const lines = createInterface({ input });
  try {
    for await (const line of lines) {
      batch.push(line);
      characters += line.length;
      if (batch.length < BATCH_LINES && characters < BATCH_CHARACTERS) continue;
      yield batch;
      [batch, characters] = [[], 0];
    }
  } finally {
    // A reader that stops early must not leave the file open in a running server.
    for (const each of [lines, input]) each.on('error', () => {});
    input.destroy();
  }
  if (batch.length > 0) yield batch;
}

/** Yields a list's values one by one. */
export async function* valuesOf(folder, name) {
  for await (const lines of readList(folder, name)) yield* lines.map((line) => JSON.parse(line));
}

export async function writeManifest(folder, contents) {
  const manifest = manifestSchema.parse({ format: FORMAT_VERSION, ...contents });
  const file = path.join(folder, 'manifest.json');
  await syncPath(path.join(folder, 'lists'));
  await fs.writeFile(file, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await Promise.all([folder, path.dirname(folder)].map(syncPath));
  return manifest;
}

export async function readManifest(folder) {
  const file = path.join(folder, 'manifest.json');
  const text = await fs.readFile(file, 'utf8').catch((error) => {
    throw new SetupError(`${folder} is not a finished backup: its manifest.json cannot be read (${error.code}).`);
  });
  let written;
  try {
    written = JSON.parse(text);
  } catch {
    throw damaged(file);
  }
  if (written?.format > FORMAT_VERSION) throw new SetupError('This backup was made by a newer version of Team Case. Install that version.');
  const { data: manifest } = manifestSchema.safeParse(written);
  if (!manifest) throw damaged(file);
  return manifest;
}
