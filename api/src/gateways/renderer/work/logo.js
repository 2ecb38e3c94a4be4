import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { LOGO_LIMITS } from '@teamcase/domain/reports';
import sharp from 'sharp';

sharp.cache(false);

async function fit(bytes) {
  const image = sharp(bytes, { limitInputPixels: MEDIA_LIMITS.pixels, failOn: 'error', autoOrient: true });
  const { format } = await image.metadata();
  const { data, info } = await image
    .resize(LOGO_LIMITS.width, LOGO_LIMITS.height, { fit: 'inside', withoutEnlargement: format !== 'svg' })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: data.toString('base64'), width: info.width, height: info.height };
}

/** `{ png, width, height }`, without metadata, or null for what is no picture. */
export default (_, bytes) => fit(bytes).catch(() => null);
