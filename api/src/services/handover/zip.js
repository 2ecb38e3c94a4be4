import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { listActivity } from '../cases/activity.js';
import { readDossier, readTeam } from './dossier.js';
import { fileNames } from './addresses.js';
import { pagesOf } from './pagesOf.js';
import { writeReport } from './report.js';
import { createNamer } from './zipNames.js';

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

async function* writeActivity(asMember, caseId) {
  const { nameOf } = await asMember(readTeam);
  let separator = '[';
  for await (const entries of pagesOf((page) => asMember(() => listActivity(caseId, page)))) {
    for (const { at, actorMemberId, type, payload } of entries) {
      yield `${separator}\n${JSON.stringify({ at, actor: nameOf(actorMemberId), type, payload })}`;
      separator = ',';
    }
  }
  // Never empty: the log starts with the case's creation.
  yield '\n]\n';
}

/** The bytes of a ZIP of `{ path, read, …yazl's options }`. Each entry is read when its turn comes, as fast as the bytes are taken. */
async function* pack(entries) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  let reading;
  zip.on('error', fail);
  for (const { path, read, ...options } of entries) {
    zip.addReadStreamLazy(path, options, (provide) => {
      if (zip.outputStream.destroyed) return;
      // yazl does not listen for its sources' errors.
      reading = Readable.from(read(), { objectMode: false }).on('error', fail);
      provide(null, reading);
    });
  }
  zip.end();
  try {
    yield* zip.outputStream;
  } finally {
    reading?.destroy();
  }
}

export async function openZip(asMember, caseId, { audience }) {
  const dossier = await asMember(() => readDossier(caseId, { audience }));
  const { contents, stored } = dossier;
  const paths = placeFiles(dossier);
  const files = contents.files.map((file) => ({ ...file, path: paths.get(file.id) ?? null }));
  const linkTo = ({ id }) => paths.get(id)?.split('/').map(encodeURIComponent).join('/');

  const entries = [
    { path: 'report.html', read: () => writeReport(dossier, { linkTo }) },
    { path: 'case.json', read: () => JSON.stringify({ ...contents, files }, null, 2) },
  ];
  if (audience === 'team') entries.push({ path: 'activity.json', read: () => writeActivity(asMember, caseId) });
  for (const { id, path, capturedAt } of files.filter((file) => file.path)) {
    const { read, size } = stored.get(id).download;
    // A camera whose clock was reset can give a time before 1970, on which yazl throws where nothing can catch it.
    const mtime = new Date(Math.max(capturedAt, 0));
    // Photos, videos and office documents are compressed already.
    entries.push({ path, read, size, mtime, compress: false });
  }
  return { fileName: fileNames.zip(contents.case.refCode, audience), mimeType: 'application/zip', chunks: pack(entries) };
}
