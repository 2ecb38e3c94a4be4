// The renderer's process. It is sent a file in pieces and then its type, and ends when the server does.
import { renderPreviews } from './previews.js';

const pieces = [];

process.on('message', async ({ bytes, mimeType }) => {
  if (bytes) return pieces.push(bytes);
  // A file that is damaged, locked or too large is kept without a picture.
  const result = await renderPreviews(mimeType, Buffer.concat(pieces.splice(0))).catch(() => null);
  process.send({ result });
});
