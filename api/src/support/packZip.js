import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** The bytes of a ZIP of `{ path, read, …yazl's options }`. The next entry is asked for once the last has been read. */
export async function* packZip(entries) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  let reading;
  const written = [];
  // yazl keeps what it is given to the end. Given the streams themselves, it would keep every entry's content too.
  function provide(take) {
    // It also looks for each next entry from the start of its list, so the written ones stand aside until the directory needs them.
    written.push(...zip.entries.splice(0, zip.entries.length - 1));
    take(null, reading);
  }
  async function addAll() {
    for await (const { path, read, ...options } of entries) {
      if (zip.outputStream.destroyed) return;
      reading = Readable.from(read(), { objectMode: false });
      zip.addReadStreamLazy(path, options, provide);
      await finished(reading);
    }
    zip.entries = written.concat(zip.entries);
    zip.end();
  }
  zip.on('error', fail);
  addAll().catch(fail);
  try {
    yield* zip.outputStream;
  } finally {
    reading?.destroy();
  }
}
