// exifr's ready-made bundles read navigator.userAgent as they load, which a phone does not have.
import { parse } from 'exifr/src/core.mjs';
import 'exifr/src/file-parsers/tiff.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';
import { readStart } from '../../platform/files';

const SEARCHED_BYTES = 256 * 1024;
const MARKER = [...'Exif\0\0'].map((letter) => letter.charCodeAt(0));
const BYTE_ORDERS = [0x49, 0x4d];
const TAKEN_AT = 0x9003;
const TAKEN_IN_ZONE = 0x9011;

// JPEG and HEIC wrap the same block. Finding it by its marker avoids exifr's HEIC reader, which misses recent iPhone files and can
// loop for ever on a damaged one.
function findExif(bytes) {
  for (let at = bytes.indexOf(MARKER[0]); at >= 0; at = bytes.indexOf(MARKER[0], at + 1)) {
    const start = at + MARKER.length;
    if (MARKER.every((byte, index) => bytes[at + index] === byte) && BYTE_ORDERS.includes(bytes[start])) return new Uint8Array(bytes.subarray(start));
  }
  return null;
}

/** When a photo was taken, in milliseconds, or null. A camera that names no zone is taken to be in the device's. */
export async function readCaptureTime(source) {
  const exif = findExif(await readStart(source, SEARCHED_BYTES));
  const tags =
    exif && (await parse(exif, { exif: [TAKEN_AT, TAKEN_IN_ZONE], gps: false, translateKeys: false, reviveValues: false }).catch(() => null));
  const taken = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(tags?.[TAKEN_AT]);
  if (!taken) return null;
  const [, year, month, day, time] = taken;
  const zone = /^[+-]\d\d:\d\d/.exec(tags[TAKEN_IN_ZONE])?.[0] ?? '';
  return Date.parse(`${year}-${month}-${day}T${time}${zone}`) || null;
}
