import { randomBytes } from 'node:crypto';
import { link } from './device/network';
import { person } from './device/pickers';

afterEach(() => {
  Object.assign(link, { beforePiece: null, onReply: null, requests: [] });
  Object.assign(person, { files: [], allowsCamera: true, staysInCamera: false });
});

export const textFile = (name, size = 100) => ({ name, type: 'text/plain', bytes: Buffer.from(randomBytes(size).toString('hex').slice(0, size)) });

/** A case as the server holds it: its `items`, each with its `bytes`, and the count of its `mediaAdded` activity entries. */
export async function storedIn(caseRecord, reader) {
  const items = await reader.get(`/cases/${caseRecord.id}/media?limit=200`);
  const activity = await reader.get(`/cases/${caseRecord.id}/activity?limit=200`);
  const withBytes = async (item) => {
    const { url } = await reader.get(`/media/${item.id}/download-url`);
    return { ...item, bytes: Buffer.from((await reader.request('GET', url.replace(backend.appUrl, ''))).body) };
  };
  return { items: await Promise.all(items.map(withBytes)), mediaAdded: activity.filter(({ type }) => type === 'media_added').length };
}

/** Names and contents, in an order that can be compared. */
export const contentsOf = (files) => files.map(({ name, fileName = name, bytes }) => `${fileName}: ${bytes.toString('base64')}`).sort();
