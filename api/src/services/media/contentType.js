import { allowedMimeType, hasKnownEnding } from '@teamcase/domain/fileTypes';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';

export const HEAD_BYTES = 64 * 1024;

const isTextType = (mimeType) => /^text\/|^application\/json$/.test(mimeType);
const isOfficeType = (mimeType) => /^application\/(vnd\.|msword)/.test(mimeType);

const hasUtf16Mark = (head) => ['fffe', 'feff'].includes(head.toString('hex', 0, 2));
// Text in any other encoding is free of the control codes below tab, which every binary format uses.
const isText = (head) => hasUtf16Mark(head) || !head.some((byte) => byte < 8);

const oneAtATime = pLimit(1);
const detect = async (bytes) => (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;

/**
 * The allowed type that a file really has, or null. The type that it announced decides only where the content cannot.
 * `read(length)` resolves to the first bytes of the file.
 */
export async function typeOfContent({ mimeType: announced, fileName }, read) {
  const head = await read(HEAD_BYTES);
  // Before detection, which takes a note that begins with "BM" for a bitmap, and UTF-16 for MP3.
  if (isText(head) && isTextType(announced)) return announced;
  if (isText(head) && announced === 'image/svg+xml' && head.includes('<svg')) return announced;
  // Scanners and mail programs put a few lines before a PDF's signature, and readers accept that.
  const detected = (await detect(head)) ?? (head.subarray(0, 1024).includes('%PDF-') ? 'application/pdf' : undefined);
  // Fixed-width exports pad their text with NULs.
  if (!detected && isTextType(announced) && isText(head.filter(Boolean))) return announced;

  if (isOfficeType(announced)) {
    // One container serves the older Office formats, and the newer ones once they have a password.
    if (detected === 'application/x-cfb') return announced;
    // The newer formats are ZIP archives, and the entry that says which may come last.
    if (detected === 'application/zip') return oneAtATime(async () => allowedMimeType(await detect(await read(Infinity))));
    // Many programs export a table of text or HTML under the name of an Office file.
    if (isText(head)) return allowedMimeType(detected) ?? 'text/plain';
  }
  return allowedMimeType(detected) ?? (isText(head) && !hasKnownEnding(fileName) ? 'text/plain' : null);
}
