import { buffer } from 'node:stream/consumers';
import { renderCasePage } from '../../views/casePage.js';
import { nullIfDamaged } from '../media/files.js';
import { fileNames } from './addresses.js';
import { readFinishedDossier } from './dossier.js';
import { writePdf } from './pdfReport.js';

// What people typed cannot pass for this, because the view escapes its quotes.
const PICTURE_SLOT = /(?<=src=")picture:([\w-]+:\w+)/;

async function embed(picture) {
  const bytes = await buffer(picture.read()).catch(nullIfDamaged);
  return `data:image/jpeg;base64,${bytes?.toString('base64') ?? ''}`;
}

/**
 * The report, piece by piece. Its pictures are part of the page, so that it still prints when its address has expired, and still shows
 * them when it is saved or taken out of a ZIP.
 */
export async function* writeReport({ contents, stored, logo }, { linkTo } = {}) {
  const pictureOf = ({ id }, variant) => stored.get(id)[variant] && `picture:${id}:${variant}`;
  for (const [index, piece] of renderCasePage(contents, { logo, linkTo, pictureOf }).split(PICTURE_SLOT).entries()) {
    const [id, variant] = index % 2 === 1 ? piece.split(':') : [];
    yield id ? await embed(stored.get(id)[variant]) : piece;
  }
}

export const openReport = async (asMember, caseId, { audience }) => writeReport(await readFinishedDossier(asMember, caseId, { audience }));

/** It is made before the reply begins, so that a failure can still be told. */
export async function openPdfReport(asMember, caseId, { audience }) {
  const dossier = await readFinishedDossier(asMember, caseId, { audience });
  const fileName = fileNames.pdf(dossier.contents.case.refCode, audience);
  return { fileName, mimeType: 'application/pdf', chunks: [await writePdf(dossier)] };
}
