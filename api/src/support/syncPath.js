import fs from 'node:fs/promises';

/** Flushes a file, or the list of names in a folder, to the disk. Windows cannot flush a folder and has no need to. */
export async function syncPath(target) {
  const isWindows = process.platform === 'win32';
  if (isWindows && (await fs.stat(target)).isDirectory()) return;
  const handle = await fs.open(target, isWindows ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}
