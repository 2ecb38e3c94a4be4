import { Buffer } from 'buffer';
import { readStart } from '../../platform/files';

// Two tags are read here by hand, because on some damaged photos exifr blocks its thread for tens of seconds.
const SEARCHED_BYTES = 256 * 1024;
// JPEG and HEIC wrap the same EXIF block, which starts with its byte order.
const MARKER = 'Exif\0\0';
const BYTE_ORDERS = ['II', 'MM'];
const ENTRY_BYTES = 12;
const TAGS = { cameraData: 0x8769, takenAt: 0x9003, takenInZone: 0x9011 };

/** Throws a RangeError when the block points outside itself. */
function readTimeTags(block) {
  const isLittleEndian = block.toString('latin1', 0, 2) === 'II';
  const short = (at) => (isLittleEndian ? block.readUInt16LE(at) : block.readUInt16BE(at));
  const long = (at) => (isLittleEndian ? block.readUInt32LE(at) : block.readUInt32BE(at));

  function pointerOf(tag, directory) {
    for (let index = 0; index < short(directory); index += 1) {
      const entry = directory + 2 + index * ENTRY_BYTES;
      if (short(entry) === tag) return long(entry + 8);
    }
    return null;
  }

  const cameraData = pointerOf(TAGS.cameraData, long(4));
  const textOf = (tag) => {
    const at = cameraData && pointerOf(tag, cameraData);
    return at ? block.toString('latin1', at, at + 19) : '';
  };
  return { takenAt: textOf(TAGS.takenAt), zone: textOf(TAGS.takenInZone) };
}

/** When a photo was taken, in milliseconds, or null. A camera that names no zone is taken to be in the device's. */
export async function readCaptureTime(source) {
  const bytes = Buffer.from(await readStart(source, SEARCHED_BYTES));
  const start = Math.min(...BYTE_ORDERS.map((order) => bytes.indexOf(MARKER + order)).filter((at) => at >= 0));
  if (start === Infinity) return null;
  try {
    const { takenAt, zone } = readTimeTags(Buffer.from(bytes.subarray(start + MARKER.length)));
    const [, year, month, day, time] = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(takenAt) ?? [];
    return (time && Date.parse(`${year}-${month}-${day}T${time}${/^[+-]\d\d:\d\d/.exec(zone)?.[0] ?? ''}`)) || null;
  } catch {
    return null;
  }
}
