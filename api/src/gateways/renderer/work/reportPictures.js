import sharp from 'sharp';

sharp.cache(false);

async function shrink({ bytes, edge }) {
  const image = sharp(bytes);
  const { width, height } = await image.metadata();
  if (Math.max(width, height) <= edge) return { bytes, width, height };
  const { data, info } = await image.resize(edge, edge, { fit: 'inside' }).jpeg({ quality: 72 }).toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** Each `{ bytes, edge }`, a JPEG that we made, as `{ bytes, width, height }` with no side longer than `edge`. */
export default (pictures) => Promise.all(pictures.map(shrink));
