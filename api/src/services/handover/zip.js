import { describeActivity } from '@teamcase/domain/activity';
import { logFault } from '../../support/log.js';
import { packZip } from '../../support/packZip.js';
import { listActivity } from '../cases/activity.js';
import { nullIfDamaged } from '../media/files.js';
import { readFinishedDossier, readTeam } from './dossier.js';
import { fileNames } from './addresses.js';
import { pagesOf } from './pagesOf.js';
import { writePdf } from './pdfReport.js';
import { writeReport } from './report.js';
import { createNamer } from './zipNames.js';

// A file up to this size is kept in memory between its check and its entry. A larger one is read twice.
const HELD_BYTES = 8 * 2 ** 20;
const MISSING_NOTICE = 'These files belong to the case, but are missing or damaged on the server. Whoever runs it may have them in a backup.';
const NO_COPY_NOTICE = 'These files belong to the case, but no copy of them could be made for this ZIP. Ask its sender for them.';

const listed = (notice, names) => (names.length > 0 ? [notice, '', ...names, ''] : []);

/** Where each file that can be downloaded goes in the ZIP, by its id. */
function placeFiles({ contents, stored }) {
  const top = { path: 'files', name: createNamer() };
  const folders = new Map(contents.folders.map(({ id, name }) => [id, { path: `files/${top.name(name)}`, name: createNamer() }]));
  const paths = new Map();
  for (const { id, folderId } of contents.files) {
    const folder = folders.get(folderId) ?? top;
    const { download } = stored.get(id);
    if (download) paths.set(id, `${folder.path}/${folder.name(download.fileName)}`);
  }
  return paths;
}

/** A case can be deleted while a ZIP is on its way. */
export function nullIfDeleted(error) {
  if (error.code === 'not_found') return null;
  throw error;
}

async function* writeActivity(asMember, caseId) {
  const { nameOf } = await asMember(readTeam);
  const readPage = async (page) => (await asMember(() => listActivity(caseId, page)).catch(nullIfDeleted)) ?? { data: [] };
  let separator = '';
  yield '[';
  for await (const entries of pagesOf(readPage)) {
    for (const entry of entries) {
      const { actor, phrase, changes } = describeActivity(entry, nameOf);
      yield `${separator}\n${JSON.stringify({ at: entry.at, actor, type: entry.type, text: `${actor} ${phrase}`, changes, payload: entry.payload })}`;
      separator = ',';
    }
  }
  yield '\n]\n';
}

/** A file's `read`, or null if it is missing or damaged. That must be known beforehand, since an entry that has begun cannot be taken back. */
async function checked({ read, size }) {
  const chunks = [];
  try {
    for await (const chunk of read()) if (size <= HELD_BYTES) chunks.push(chunk);
  } catch (error) {
    return nullIfDamaged(error);
  }
  return size <= HELD_BYTES ? () => chunks : read;
}

/** The files matter most, so they are delivered even if the PDF cannot be made. */
async function pdfEntry(dossier) {
  try {
    const pdf = await writePdf(dossier);
    return { path: 'report.pdf', read: () => [pdf], compress: false };
  } catch (error) {
    const isTooLarge = error.code === 'report_too_large';
    if (!isTooLarge) logFault("a ZIP's PDF", error);
    return { path: 'NO PDF.txt', read: () => (isTooLarge ? error.message : 'The server could not make the PDF. report.html holds the same.') };
  }
}

/** A case's files and data, for `packZip`. */
export async function* caseEntries(asMember, caseId, dossier, { withReports } = {}) {
  const { contents, stored } = dossier;
  const paths = placeFiles(dossier);
  const missing = [];
  for (const { id, capturedAt } of contents.files.filter((file) => paths.has(file.id))) {
    const { download } = stored.get(id);
    const read = await checked(download);
    if (!read) {
      missing.push(paths.get(id));
      paths.delete(id);
      continue;
    }
    // A camera whose clock was reset can give a time before 1970, on which yazl throws where nothing can catch it.
    const mtime = new Date(Math.max(capturedAt, 0));
    // Photos, videos and office documents are compressed already.
    yield { path: paths.get(id), read, size: download.size, mtime, compress: false };
  }

  // These come last, so that they point only to files that are there.
  const files = contents.files.map((file) => ({ ...file, path: paths.get(file.id) ?? null }));
  const linkTo = ({ id }) => paths.get(id)?.split('/').map(encodeURIComponent).join('/');
  if (withReports) yield* [await pdfEntry(dossier), { path: 'report.html', read: () => writeReport(dossier, { linkTo }) }];
  yield { path: 'case.json', read: () => JSON.stringify({ ...contents, files }, null, 2) };
  if (contents.audience === 'team') yield { path: 'activity.json', read: () => writeActivity(asMember, caseId) };
  const withoutCopy = contents.files.filter(({ id }) => !stored.get(id).download).map(({ fileName }) => fileName);
  const absent = [...listed(MISSING_NOTICE, missing), ...listed(NO_COPY_NOTICE, withoutCopy)];
  if (absent.length > 0) yield { path: 'MISSING FILES.txt', read: () => absent.join('\r\n') };
}

export async function openZip(asMember, caseId, { audience }) {
  const dossier = await readFinishedDossier(asMember, caseId, { audience });
  const fileName = fileNames.zip(dossier.contents.case.refCode, audience);
  return { fileName, mimeType: 'application/zip', chunks: packZip(caseEntries(asMember, caseId, dossier, { withReports: true })) };
}
