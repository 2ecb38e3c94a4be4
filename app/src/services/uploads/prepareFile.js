import { Refusal } from '@teamcase/domain/errors';
import { checkFile, MEDIA_LIMITS } from '@teamcase/domain/media';
import dayjs from 'dayjs';
import { discard, sizeOf } from '../../platform/files';
import { shrinkImage } from '../../platform/resizer';
import { readCaptureTime } from './captureTime';

const PHOTO_QUALITY = 0.85;
const THUMBNAIL = { edge: 480, quality: 0.75 };
// Redrawing would stop an animation, and turn a drawing into pixels.
const SENT_AS_THEY_ARE = ['image/gif', 'image/svg+xml'];
const INVENTED_ENDINGS = { 'image/jpeg': 'jpg', 'video/quicktime': 'mov' };

const isBelievable = (time) => time > 0 && time < Date.now() + 24 * 3600_000;

// What this device cannot decode is sent as it is: the server reads more formats.
const tryToShrink = (source, options) => shrinkImage(source, options).catch(() => null);

function inventName({ mimeType, kind }, capturedAt) {
  const noun = { image: 'Photo', video: 'Video' }[kind] ?? 'File';
  return `${noun} ${dayjs(capturedAt).format('YYYY-MM-DD HH.mm.ss')}.${INVENTED_ENDINGS[mimeType] ?? mimeType.split('/')[1]}`;
}

async function captureTimeOf({ source, madeAt }, kind) {
  // A document's own date says when it was written, not when it joined the case.
  const times = kind === 'document' ? [] : [kind === 'image' && (await readCaptureTime(source)), madeAt];
  return new Date(times.find(isBelievable) ?? Date.now()).toISOString();
}

/**
 * Turns what a picker gave into `{ source, thumbnail, details }`, or throws the reason why it cannot be uploaded.
 * The caller discards both sources.
 */
export async function prepareFile(picked) {
  const type = checkFile({ fileName: picked.fileName ?? '', mimeType: picked.mimeType, sizeBytes: 0 });
  // Read first, because compression drops it.
  const capturedAt = await captureTimeOf(picked, type.kind);

  const isPhoto = type.kind === 'image' && !SENT_AS_THEY_ARE.includes(type.mimeType);
  const format = type.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  const compressed = isPhoto ? await tryToShrink(picked.source, { edge: MEDIA_LIMITS.longestEdge, mimeType: format, quality: PHOTO_QUALITY }) : null;
  const { source, mimeType } = compressed ?? { source: picked.source, mimeType: type.mimeType };

  let fileName = picked.fileName ?? inventName(type, capturedAt);
  if (mimeType !== type.mimeType) fileName = `${fileName.replace(/\.[^.]*$/, '')}.jpg`;
  const details = { fileName, mimeType, kind: type.kind, sizeBytes: await sizeOf(source), capturedAt };
  try {
    checkFile(details);
    if (details.sizeBytes === 0) throw new Refusal(400, 'file_empty', 'This file is empty.');
  } catch (error) {
    await discard(source);
    throw error;
  }

  const thumbnail = isPhoto ? await tryToShrink(source, { ...THUMBNAIL, mimeType: format }) : null;
  return { source, thumbnail: thumbnail?.source, details };
}
