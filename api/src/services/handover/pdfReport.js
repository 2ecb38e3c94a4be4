import { buffer } from 'node:stream/consumers';
import { reportErrors } from '@teamcase/domain/reports';
import pLimit from 'p-limit';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { describeReport, largePictures } from '../../views/reportModel.js';
import { nullIfDamaged, renderers } from '../media/files.js';

// The photos share this many pixels, which bounds the file's size and the renderer's memory. A finding's photo counts threefold.
const PIXELS = 60e6;
const SIZES = {
  large: { variant: 'preview', edge: 1600, share: 3 },
  medium: { variant: 'preview', edge: 1000, share: 1 },
  // At three or four to a row, a thumbnail prints at over 200 dots to the inch, and is ready as it is.
  small: { variant: 'thumbnail', edge: 900, share: 1 },
};
const photosPerRow = (count) => (count <= 50 ? 2 : count <= 200 ? 3 : 4);
// A batch is all that the server and the renderer hold of the full pictures, and uploads get their turn between two.
const BATCH = 10;

const reportsAtOnce = pLimit(2);

/** `{ perRow, plan }`, where the plan has `{ id, variant, edge }` for each photo. */
function planPictures({ contents, stored }) {
  const large = largePictures(contents);
  const photos = contents.files.filter(({ id, kind }) => kind === 'image' && stored.get(id).preview);
  const perRow = photosPerRow(photos.length);
  const sizeOf = ({ id, markup, checklistItemId }) => SIZES[large.has(id) ? 'large' : perRow === 2 || markup || checklistItemId ? 'medium' : 'small'];
  const pixelsOfShare = PIXELS / photos.reduce((sum, photo) => sum + sizeOf(photo).share, 0);
  const plan = photos.map((photo) => {
    const { variant, edge, share } = sizeOf(photo);
    // Most photos are 4:3.
    return { id: photo.id, variant, edge: Math.min(edge, Math.round(Math.sqrt(pixelsOfShare * share * (4 / 3)))) };
  });
  return { perRow, plan };
}

/** Each photo's `{ bytes, width, height }` by its id. One that the store has lost is left out, and the report lists it as a file. */
async function gatherPictures(stored, plan) {
  const read = async ({ id, variant, edge }) => ({ id, edge, bytes: await buffer(stored.get(id)[variant].read()).catch(nullIfDamaged) });
  async function shrink(batch) {
    const found = (await Promise.all(batch.map(read))).filter(({ bytes }) => bytes);
    const shrunk = await renderers.slow.run('reportPictures', found);
    return found.map(({ id }, index) => [id, shrunk[index]]);
  }
  const batches = Array.from({ length: Math.ceil(plan.length / BATCH) }, (_, index) => plan.slice(index * BATCH, (index + 1) * BATCH));
  // One batch is read while the other is shrunk.
  const twoAtOnce = pLimit(2);
  return new Map((await Promise.all(batches.map((batch) => twoAtOnce(shrink, batch)))).flat());
}

async function print(dossier) {
  const { contents, stored, logo } = dossier;
  const { perRow, plan } = planPictures(dossier);
  const pictures = await gatherPictures(stored, plan);
  const files = new Map();
  function place(path, picture) {
    if (!picture) return null;
    files.set(path, picture.bytes);
    return { path, width: picture.width, height: picture.height };
  }
  const report = describeReport(contents, {
    logo: place('/logo.png', logo && { ...logo, bytes: Buffer.from(logo.url.split(',')[1], 'base64') }),
    pictureOf: ({ id }) => place(`/${id}.jpg`, pictures.get(id)),
  });
  return renderers.slow.run('reportPdf', { report: { ...report, perRow }, files, madeAt: contents.madeAt });
}

/** The bytes of a dossier's PDF. Call it outside any scope. */
export const writePdf = (dossier) =>
  reportsAtOnce(print, dossier).catch((error) => Promise.reject(error instanceof OverLimit ? reportErrors.reportTooLarge() : error));
