// Preloaded into the database's thread, to stand in for the disk under its write-ahead log.
const fs = require('node:fs');
const { isMainThread } = require('node:worker_threads');

if (!isMainThread) {
  const { openSync, fsyncSync, writeSync } = fs;
  const logFiles = new Set();

  fs.openSync = (file, ...rest) => {
    const descriptor = openSync(file, ...rest);
    logFiles[/pg_wal.\w{24}$/.test(file) ? 'add' : 'delete'](descriptor);
    return descriptor;
  };
  fs.fsyncSync = (descriptor) => {
    fsyncSync(descriptor);
    if (logFiles.has(descriptor)) fs.appendFileSync(process.env.FSYNC_TALLY, '.');
  };
  fs.writeSync = (descriptor, ...rest) => {
    if (logFiles.has(descriptor) && fs.existsSync(process.env.DISK_FULL_FLAG)) throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    return writeSync(descriptor, ...rest);
  };
}
