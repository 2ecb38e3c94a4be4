import { buffer } from 'node:stream/consumers';
import { renderCasePage } from '../../views/casePage.js';
import { nullIfDamaged } from '../media/files.js';
import { readDossier } from './dossier.js';

// What people typed cannot pass for this, because the view escapes its quotes.
const PICTURE_SLOT = /(?<=src=")picture:([\w-]+)/;

async function embed(thumbnail) {
  const bytes = await buffer(thumbnail.read()).catch(nullIfDamaged);
  return `data:image/jpeg;base64,${bytes?.toString('base64') ?? ''}`;
}

/**
 * The report, piece by piece. Its pictures are part of the page, so that it still prints when its address has expired, and still shows
 * them when it is saved or taken out of a ZIP.
 */
export async function* writeReport({ contents, stored }, { linkTo = () => null } = {}) {
  const page = renderCasePage(contents, { linkTo, pictureOf: ({ id }) => stored.get(id).thumbnail && `picture:${id}` });
  for (const [index, piece] of page.split(PICTURE_SLOT).entries()) {
    const isSlot = index % 2 === 1;
    yield isSlot ? await embed(stored.get(piece).thumbnail) : piece;
  }
}

export const openReport = async (asMember, caseId, { audience }) => writeReport(await asMember(() => readDossier(caseId, { audience })));
