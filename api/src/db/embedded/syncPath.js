import fs from 'node:fs';

/** Flushes a file, or the list of names in a folder, to the disk. Windows cannot flush a folder and has no need to. */
export function syncPathSync(target) {
  const isDirectory = fs.statSync(target).isDirectory();
  if (isDirectory && process.platform === 'win32') return;
  const descriptor = fs.openSync(target, isDirectory ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
