import { MEDIA_LIMITS, mediaErrors } from '@teamcase/domain/media';
import { discard, sizeOf } from '../../platform/files';
import { shrinkImage } from '../../platform/resizer';
import { thumbnailsOf } from '../media/thumbnails';

const PHOTO = { edge: MEDIA_LIMITS.longestEdge, quality: 0.85 };
const THUMBNAIL = { edge: 480, quality: 0.75 };
// Decoding a huge image can end the app, which must not happen again at every start.
const MOST_TRIES = 3;

async function smallerCopy(queue, upload) {
  const source = await queue.sourceOf(upload);
  const format = upload.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  // What this device cannot decode is sent as it is: the server reads more formats.
  const shrink = (image, size) => shrinkImage(image, { ...size, mimeType: format }).catch(() => null);

  const photo = await shrink(source, PHOTO);
  try {
    const thumbnail = await shrink(photo?.source ?? source, THUMBNAIL);
    if (thumbnail) await thumbnailsOf(queue.memberId).keep(upload.mediaId, thumbnail.source);
    if (!photo) return {};
    const copyName = `${upload.id}.small.jpg`;
    await queue.copies.keep(copyName, photo.source);
    const fileName = format === upload.mimeType ? upload.fileName : `${upload.fileName.replace(/\.[^.]*$/, '')}.jpg`;
    return { copyName, fileName, mimeType: format, sizeBytes: await sizeOf(photo.source) };
  } finally {
    if (photo) await discard(photo.source);
  }
}

/** Compresses a queued photo and makes its thumbnail. The original stays until its row names the smaller copy. */
export async function shrinkPhoto(queue, upload) {
  const { id, shrinkTries = 0 } = upload;
  await queue.amend(id, { shrinkTries: shrinkTries + 1 });
  const changes = shrinkTries < MOST_TRIES ? await smallerCopy(queue, upload) : {};
  const tooLarge = (changes.sizeBytes ?? upload.sizeBytes) > MEDIA_LIMITS.fileBytes;
  const failure = tooLarge ? { cause: 'refused', message: mediaErrors.fileTooLarge().message } : null;
  const row = await queue.amend(id, { ...changes, needsShrinking: false, failure });
  if (changes.copyName) await queue.copies.remove(row ? upload.copyName : changes.copyName);
}
