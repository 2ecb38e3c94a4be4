// Two EXIF tags are read here by hand, because on some damaged photos exifr blocks its thread for tens of seconds.
const BYTE_ORDERS = ['II*\0', 'MM\0*'];
// JPEG and HEIC put this before the block.
const MARKER = 'Exif\0\0';
const ENTRY_BYTES = 12;
const TAGS = { cameraData: 0x8769, takenAt: 0x9003, takenInZone: 0x9011 };

const textAt = (bytes, at, length) => String.fromCharCode(...bytes.subarray(at, at + length));

function findBlock(bytes) {
  const startsBlock = (at) => BYTE_ORDERS.includes(textAt(bytes, at, 4));
  if (startsBlock(0)) return bytes;
  const isMarker = (byte, at) => byte === MARKER.charCodeAt(0) && textAt(bytes, at, MARKER.length) === MARKER && startsBlock(at + MARKER.length);
  const marker = bytes.findIndex(isMarker);
  return marker < 0 ? null : bytes.subarray(marker + MARKER.length);
}

/** Throws a RangeError when the block points outside itself. */
function readTags(block) {
  const view = new DataView(block.buffer, block.byteOffset, block.length);
  const isLittleEndian = textAt(block, 0, 2) === 'II';
  const short = (at) => view.getUint16(at, isLittleEndian);
  const long = (at) => view.getUint32(at, isLittleEndian);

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
    return at ? textAt(block, at, 19) : '';
  };
  return { takenAt: textOf(TAGS.takenAt), zone: textOf(TAGS.takenInZone) };
}

/**
 * `{ time: '2026-07-20T09:30:00', offset: '+02:00' | undefined }` as the camera wrote it, or null. `bytes` is a Uint8Array: an EXIF
 * block, a TIFF file (which is such a block), or the start of a JPEG or HEIC file.
 */
export function readCameraClock(bytes) {
  const block = findBlock(bytes);
  if (!block) return null;
  try {
    const { takenAt, zone } = readTags(block);
    const [, year, month, day, time] = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(takenAt) ?? [];
    return time ? { time: `${year}-${month}-${day}T${time}`, offset: /^[+-]\d\d:\d\d/.exec(zone)?.[0] } : null;
  } catch {
    return null;
  }
}
