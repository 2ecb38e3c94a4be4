// Phones note where a video was filmed. An MP4, MOV or 3GP file is a tree of boxes, each starting with its size and type, and such
// tags sit in boxes that no player needs. Turning those into empty `free` boxes moves no byte, so the video plays and seeks as before.
import { buffer } from 'node:stream/consumers';
import { CHUNK_BYTES } from '../../crypto/sealedFile.js';

const BOXED_TYPES = ['video/mp4', 'video/quicktime', 'video/3gpp'];
const TAG_BOXES = ['udta', 'meta', 'uuid'];
const PARENT_BOXES = ['moov', 'trak', 'mdia', 'minf'];
const LONGEST_HEADER = 16;
// Far more than any recording has. What follows them is blanked unread.
const MOST_BOXES = 50_000;

/** Most boxes are small and close together, so one read serves many headers. */
function headerReader({ size, read }) {
  let start = 0;
  let block = Buffer.alloc(0);
  return async (at) => {
    if (at + LONGEST_HEADER > start + block.length) {
      start = at;
      block = await buffer(read({ start, end: Math.min(start + CHUNK_BYTES, size) - 1 }));
    }
    return block.subarray(at - start);
  };
}

/** What to write over the file, as `{ start, end, fill }` with an exclusive end. */
async function findBlanks(file) {
  const headerAt = headerReader(file);
  const blanks = [];
  let at = 0;
  for (let count = 0; at + LONGEST_HEADER <= file.size; count += 1) {
    if (count === MOST_BOXES) return [...blanks, { start: at, end: file.size, fill: 0 }];
    const header = await headerAt(at);
    const [stated, type] = [header.readUInt32BE(0), header.toString('latin1', 4, 8)];
    // A size of 1 says that a longer one follows, and 0 that the box runs to the end of the file.
    const [headerBytes, length] = stated === 1 ? [LONGEST_HEADER, Number(header.readBigUInt64BE(8))] : [8, stated || file.size - at];
    const end = at + Math.max(length, headerBytes);
    if (TAG_BOXES.includes(type)) blanks.push({ start: at + 4, end: at + 8, fill: 'free' }, { start: at + headerBytes, end, fill: 0 });
    // A parent's children follow its header, so stepping over that alone walks the whole tree.
    at = PARENT_BOXES.includes(type) ? at + headerBytes : end;
  }
  return blanks;
}

/** A file from `openVariant`, without its tags if it is such a video. */
export function withoutVideoTags(file) {
  if (!BOXED_TYPES.includes(file.mimeType)) return file;

  async function* read(range) {
    const blanks = await findBlanks(file);
    let position = range?.start ?? 0;
    for await (const chunk of file.read(range)) {
      for (const { start, end, fill } of blanks) {
        const [from, to] = [Math.max(start, position), Math.min(end, position + chunk.length)];
        if (from < to) chunk.fill(fill && fill.slice(from - start), from - position, to - position);
      }
      position += chunk.length;
      yield chunk;
    }
  }
  return { ...file, read };
}
