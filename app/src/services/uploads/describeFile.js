import { Refusal } from '@teamcase/domain/errors';
import { checkFile } from '@teamcase/domain/media';
import dayjs from 'dayjs';
import { sizeOf } from '../../platform/files';
import { readCaptureTime } from './captureTime';

// Redrawing would stop an animation, and turn a drawing into pixels.
const SENT_AS_THEY_ARE = ['image/gif', 'image/svg+xml'];
const INVENTED_ENDINGS = { 'image/jpeg': 'jpg', 'video/quicktime': 'mov' };

const isBelievable = (time) => time > 0 && time < Date.now() + 24 * 3600_000;

function inventName({ mimeType, kind }, capturedAt) {
  const noun = { image: 'Photo', video: 'Video' }[kind] ?? 'File';
  return `${noun} ${dayjs(capturedAt).format('YYYY-MM-DD HH.mm.ss')}.${INVENTED_ENDINGS[mimeType] ?? mimeType.split('/')[1]}`;
}

async function captureTimeOf({ source, madeAt }, kind) {
  // A document's own date says when it was written, not when it joined the case.
  const times = kind === 'document' ? [] : [kind === 'image' && (await readCaptureTime(source)), madeAt];
  return new Date(times.find(isBelievable) ?? Date.now()).toISOString();
}

/** The details of what a picker gave, or throws the reason why it cannot be uploaded. It decodes nothing, and so is quick. */
export async function describeFile(picked) {
  const { mimeType, kind } = checkFile({ fileName: picked.fileName ?? '', mimeType: picked.mimeType, sizeBytes: 0 });
  const [capturedAt, sizeBytes] = await Promise.all([captureTimeOf(picked, kind), sizeOf(picked.source)]);
  const fileName = picked.fileName ?? inventName({ mimeType, kind }, capturedAt);
  const needsShrinking = kind === 'image' && !SENT_AS_THEY_ARE.includes(mimeType);
  if (sizeBytes === 0) throw new Refusal(400, 'file_empty', 'This file is empty.');
  // A photo is measured after compression.
  if (!needsShrinking) checkFile({ fileName, mimeType, sizeBytes });
  return { fileName, mimeType, kind, sizeBytes, capturedAt, needsShrinking };
}
