import { eventually } from './eventually.js';
import { send } from './people.js';

export const startUpload = (person, caseId, fileName, bytes, fields) =>
  person.post(`/cases/${caseId}/media`, { fileName, mimeType: 'application/octet-stream', sizeBytes: bytes.length, ...fields });

/** Uploads a whole file, and resolves to its media item. api/test/media/samples.js makes files. */
export async function upload(person, caseId, fileName, bytes, fields) {
  const { id } = await startUpload(person, caseId, fileName, bytes, fields);
  return person.put(`/media/${id}/content`, bytes);
}

/** Resolves to the item once it has its thumbnail. */
export const withThumbnail = (person, { id }) =>
  eventually(async () => {
    const item = await person.get(`/media/${id}`);
    return item.thumbnailUrl && item;
  }, 'a thumbnail');

/** The reply to opening a fresh signed address, without a token. */
export async function download(person, { id }, variant = 'original', headers) {
  const { url } = await person.get(`/media/${id}/download-url?variant=${variant}`);
  return send(null, 'GET', url, undefined, headers);
}

/** Resolves to the item once the renderer has had its turn with it. */
export const prepared = (person, { id }) =>
  eventually(async () => {
    const item = await person.get(`/media/${id}`);
    return !item.preparing && item;
  }, 'a prepared file');
