import ImageResizer from '@bam.tech/react-native-image-resizer';
import { discard, uriOf } from './files';

/**
 * An upright copy of an image whose longest edge is `edge`, as `{ source, mimeType }`. Null when the image is smaller than that.
 * Rejects when the device cannot decode it.
 */
export async function shrinkImage(source, { edge, mimeType, quality }) {
  const format = mimeType === 'image/png' ? 'PNG' : 'JPEG';
  const copy = await ImageResizer.createResizedImage(uriOf(source), edge, edge, format, quality * 100, 0, null, false, { onlyScaleDown: true });
  // The library tells only the size of its result, which Android rounds down.
  if (Math.max(copy.width, copy.height) >= edge - 1) return { source: copy.path, mimeType };
  await discard(copy.path);
  return null;
}
