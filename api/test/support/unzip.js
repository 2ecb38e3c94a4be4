import { crc32, inflateRawSync } from 'node:zlib';

/** A ZIP's entries as a Map from path to bytes, read through its central directory. It throws on a cut or corrupt one. */
export function unzip(zip) {
  const end = zip.length - 22;
  if (zip.readUInt32LE(end) !== 0x06054b50) throw new Error('The ZIP has no end record');
  const entries = new Map();
  for (let at = zip.readUInt32LE(end + 16); at < end;) {
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map((offset) => zip.readUInt16LE(at + offset));
    const path = zip.toString('utf8', at + 46, at + 46 + nameLength);
    const header = zip.readUInt32LE(at + 42);
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    const packed = zip.subarray(start, start + zip.readUInt32LE(at + 20));
    const bytes = zip.readUInt16LE(at + 10) === 0 ? packed : inflateRawSync(packed);
    if (crc32(bytes) !== zip.readUInt32LE(at + 16) || entries.has(path)) throw new Error(`${path} is corrupt or comes twice`);
    entries.set(path, bytes);
    at += 46 + nameLength + extraLength + commentLength;
  }
  return entries;
}
