// BACKUP_DIR holds a folder for each night, named by its date. Each is a complete backup: the files that they share are hard links.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import { tryLock } from 'fs-native-extensions';
import { config, SetupError } from '../config.js';
import { whereDataIs } from '../db/connection.js';
import { asSystem, query } from '../db/scope.js';
import { sql } from '../db/sql.js';
import { explain } from '../support/explain.js';
import { syncPath } from '../support/syncPath.js';
import { backUp } from './backUp.js';
import { readManifest } from './format.js';
import { describeContents, refuseIncomplete } from './report.js';

const NIGHT_BEGINS_AT_HOUR = 2;
const RETRY_MS = 3600_000;
const DATE = /^\d{4}-\d\d-\d\d$/;

const folderOf = (name) => path.join(config.backupDir, name);
let failedAt = -Infinity;

/** The finished backups up to a night, newest first. One from a clock that ran ahead must not count as newer than the real ones. */
async function backupsUpTo(night) {
  const names = (await fs.readdir(config.backupDir)).filter((name) => DATE.test(name) && name <= night);
  const read = async (folder) => ({ folder, manifest: await readManifest(folder).catch(() => null) });
  return (await Promise.all(names.sort().reverse().map(folderOf).map(read))).filter(({ manifest }) => manifest);
}

async function prune(night, keyFingerprint) {
  const ours = (await backupsUpTo(night)).filter(({ manifest }) => manifest.keyFingerprint === keyFingerprint);
  const lastWhole = ours.find(({ manifest }) => manifest.missingFiles === 0);
  for (const { folder } of ours.slice(config.backupsToKeep).filter((backup) => backup !== lastWhole)) {
    // Renamed first, so that half of one never passes for a backup.
    await fs.rename(folder, folderOf('unfinished'));
    await fs.rm(folderOf('unfinished'), { recursive: true });
  }
}

async function makeBackup(night, signal) {
  const [draft, folder] = [folderOf('unfinished'), folderOf(night)];
  await fs.rm(draft, { recursive: true, force: true });
  const [earlier] = await backupsUpTo(night);
  const { manifest, missing } = await backUp(draft, () => signal.throwIfAborted(), earlier?.folder).catch(async (error) => {
    await fs.rm(draft, { recursive: true, force: true });
    throw error;
  });
  await fs.rename(draft, folder);
  await syncPath(config.backupDir);
  await prune(night, manifest.keyFingerprint);
  refuseIncomplete(folder, missing);
  console.log(`Nightly backup: saved ${describeContents(manifest)} in ${folder}.`);
}

/** Makes the last night's backup unless it exists, so a server that was off at that hour makes it when it starts. */
export async function backUpNightly({ signal }) {
  const night = dayjs().subtract(NIGHT_BEGINS_AT_HOUR, 'hour').format('YYYY-MM-DD');
  if (!config.backupDir || existsSync(folderOf(night)) || Math.abs(Date.now() - failedAt) < RETRY_MS) return;
  // Backups of a database that was made by accident would push out those of the real one.
  if ((await asSystem(() => query(sql`SELECT FROM organisations LIMIT 1`))).length === 0) return;

  let lock;
  try {
    await fs.mkdir(config.backupDir, { recursive: true, mode: 0o700 });
    lock = await fs.open(folderOf('.lock'), 'a+');
    // Several server processes may share the folder.
    if (tryLock(lock.fd) && !existsSync(folderOf(night))) await makeBackup(night, signal);
  } catch (error) {
    failedAt = Date.now();
    if (!signal.aborted) console.error(`Nightly backup FAILED: ${explain(error)}`);
  } finally {
    await lock?.close();
  }
}

/** Backups show that there was data, so a database that would be new means a wrong setting, a missing volume or a restore to be done. */
export async function refuseEmptyStartBesideBackups() {
  const [newest] = config.backupDir && existsSync(config.backupDir) ? await backupsUpTo('9999') : [];
  if (!newest) return;
  throw new SetupError(
    `There is no Team Case data ${whereDataIs()}, but BACKUP_DIR holds backups.\n` +
      `Correct the setting, or run: teamcase restore ${newest.folder}\nTo begin anew, set another BACKUP_DIR.`
  );
}
