export async function shrinkImage(blob, { edge, mimeType, quality }) {
  // The bitmap comes upright, whatever the file's orientation tag says.
  const bitmap = await createImageBitmap(blob);
  try {
    const scale = edge / Math.max(bitmap.width, bitmap.height);
    if (scale >= 1) return null;
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (mimeType === 'image/jpeg') {
      // JPEG has no transparency, and would turn it black.
      // eslint-disable-next-line no-restricted-syntax
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return { source: await canvas.convertToBlob({ type: mimeType, quality }), mimeType };
  } finally {
    bitmap.close();
  }
}
