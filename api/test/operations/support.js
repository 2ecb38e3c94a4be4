import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { photo } from '../media/samples.js';
import { createTeam, readAll } from '../support/people.js';
import { examplesIn } from '../support/routeExamples.js';
import { spawnTeamcase } from '../support/serverProcess.js';
import { download, upload, withThumbnail } from '../support/uploads.js';

export const newKey = () => randomBytes(32).toString('base64');
export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Runs the command to its end, and resolves `{ status, output }`. */
export const teamcase = (args, settings) => spawnTeamcase(args, settings).finished;

const root = mkdtempSync(path.join(tmpdir(), 'teamcase-operations-'));
process.on('exit', () => rmSync(root, { recursive: true, force: true }));

/** A path that does not exist yet, in a folder that is removed when the process ends. */
export const newPath = () => path.join(root, randomBytes(6).toString('hex'));

export const s3Settings = ({ bucket, endpoint, accessKeyId, secretAccessKey }) => ({
  S3_BUCKET: bucket,
  S3_ENDPOINT: endpoint,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
});

/** An organisation with one of everything: the route examples make a record for every route, so a new kind of record joins by itself. */
export async function fillOrganisation(server) {
  const team = await createTeam(server, { colleague: 'user' });
  await examplesIn(server, team);
  const { id } = await team.owner.post('/cases', { title: 'Válvula 漏水', description: 'Line one\nLine "two" \\ 😀', urgent: true });
  await withThumbnail(team.owner, await upload(team.owner, id, 'Протокол "B2".jpg', await photo()));
  return team;
}

async function readFiles(person, item) {
  const hashOf = async (variant) => sha256((await download(person, item, variant)).body);
  return { ...item, original: await hashOf('original'), thumbnail: item.thumbnailUrl && (await hashOf('thumbnail')) };
}

/** All that a member can read, files included, without the signed addresses, which differ each time. */
export async function readEverything(person) {
  const cases = await readAll(person, '/cases');
  for (const record of cases) {
    for (const part of ['activity', 'notes', 'media']) record[part] = await readAll(person, `/cases/${record.id}/${part}`);
    for (const part of ['tasks', 'folders', 'checklist', 'share-links']) record[part] = await person.get(`/cases/${record.id}/${part}`);
    record.media = await Promise.all(record.media.map((item) => readFiles(person, item)));
  }
  const everything = { cases, found: (await person.get('/cases?q=valv')).map(({ refCode }) => refCode) };
  for (const part of ['members', 'invites', 'templates', 'tasks?assignee=any']) everything[part] = await person.get(`/${part}`);
  return JSON.parse(JSON.stringify(everything, (key, value) => (/Url$|^urlsExpireAt$/.test(key) ? undefined : value)));
}
