import { readCameraClock } from '@teamcase/domain/cameraClock';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import sharp from 'sharp';
import { OverLimit } from '../limits.js';

const THUMBNAIL = { shortEdge: 400, longEdge: 900 };
const DRAWING_EDGE = 1800;

sharp.cache(false);

// Some cameras write files that draw warnings and are fine, so only errors stop a decoder.
const open = (bytes, options) => sharp(bytes, { limitInputPixels: MEDIA_LIMITS.pixels, failOn: 'error', autoOrient: true, ...options });
const openPixels = ({ data, width, height }) => open(data, { raw: { width, height, channels: 4 } });

async function openHeic(bytes) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    if (images[0].width * images[0].height > MEDIA_LIMITS.pixels) throw new Error('Too many pixels.');
    return openPixels(await images[0].decode());
  } finally {
    images.dispose();
  }
}

async function openBmp(bytes) {
  const { decode } = await import('bmp-ts');
  const pixels = decode(bytes, { toRGBA: true, maxResolutionInMP: MEDIA_LIMITS.pixels / 1e6 });
  // The decoder reports most bitmaps as wholly transparent.
  for (let alpha = 3; alpha < pixels.data.length; alpha += 4) pixels.data[alpha] = 255;
  return openPixels(pixels);
}

async function openSvg(bytes) {
  const { data, info } = await open(bytes).resize(DRAWING_EDGE, DRAWING_EDGE, { fit: 'inside' }).raw().toBuffer({ resolveWithObject: true });
  return openPixels({ data, ...info });
}

const OPENERS = { 'image/heic': openHeic, 'image/heif': openHeic, 'image/bmp': openBmp, 'image/svg+xml': openSvg };

// Most images stream through the decoder, but a progressive JPEG or an interlaced PNG is held whole. Knowing that from its header
// saves the seconds that it would take to run out of memory. A JPEG holds two bytes a sample, and may have few colour samples.
const leastMemory = ({ isProgressive, format, width, height, channels }) => (isProgressive ? width * height * (format === 'jpeg' ? 2 : channels) : 0);

async function openFile(mimeType, bytes, page) {
  if (mimeType !== 'application/pdf') return { image: await (OPENERS[mimeType] ?? open)(bytes) };
  const { drawPdfPage } = await import('../pdfPages.js');
  const { pageCount, ...pixels } = await drawPdfPage(bytes, page, DRAWING_EDGE);
  return { image: openPixels(pixels), pageCount };
}

async function renderPreviews({ mimeType, page = 1 }, bytes, memoryLimit) {
  const { image, pageCount } = await openFile(mimeType, bytes, page);
  const metadata = await image.metadata();
  if (leastMemory(metadata) > memoryLimit) throw new OverLimit();
  const { width, height } = metadata.autoOrient;
  const { data, info } = await image
    .resize(MEDIA_LIMITS.longestEdge, MEDIA_LIMITS.longestEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });

  const pixels = () => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const longEdge = Math.min(THUMBNAIL.longEdge, Math.round((THUMBNAIL.shortEdge * Math.max(width, height)) / Math.min(width, height)));
  const [preview, thumbnail, taken] = await Promise.all([
    pixels().jpeg({ quality: 82 }).toBuffer(),
    pixels().resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 75 }).toBuffer(),
    whenTaken(bytes).catch(() => null),
  ]);
  return { preview, thumbnail, width, height, taken, pageCount };
}

// sharp finds the EXIF block in PNG and WebP too, and wherever in a file it lies.
async function whenTaken(bytes) {
  const { format, exif } = await open(bytes).metadata();
  const block = format === 'tiff' ? bytes : exif;
  return block ? readCameraClock(block) : null;
}

/**
 * `{ preview, thumbnail, width, height, taken, pageCount }`, or null for a file that is damaged, locked or has too many pixels. The
 * pictures are upright JPEGs, made from bare pixels so that no metadata can carry over.
 */
export default (input, bytes, { memoryLimit }) =>
  renderPreviews(input, bytes, memoryLimit).catch((error) => (error instanceof OverLimit ? Promise.reject(error) : null));
