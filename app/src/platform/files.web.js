import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import { ignore } from '../utils/ignore';

const store = createStore('teamcase-files-v1', 'files');
const keyOf = (folder, name) => `${folder}/${name}`;
// Each file has a second, small row, so that listing a folder does not load its bytes.
const indexOf = (folder) => `index/${folder}`;
const rangeOf = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const uriOf = (blob) => URL.createObjectURL(blob);

export const releaseUri = (uri) => URL.revokeObjectURL(uri);

export const sourcesAreInMemory = true;

export const sizeOf = async (blob) => blob.size;

export const discard = async () => {};

export const readStart = async (blob, length) => new Uint8Array(await blob.slice(0, length).arrayBuffer());

let persisting;

export const fileStore = {
  // Bytes are stored, not the File: that only points at the disk, and Safari's private windows refuse to store Blobs.
  async keep(folder, name, blob) {
    const file = [keyOf(folder, name), await blob.arrayBuffer()];
    await setMany([file, [keyOf(indexOf(folder), name), { name, savedAt: Date.now() }]], store);
    return blob;
  },
  async find(folder, name) {
    const bytes = await get(keyOf(folder, name), store);
    return bytes ? new Blob([bytes]) : null;
  },
  remove: (folder, name) => delMany([keyOf(folder, name), keyOf(indexOf(folder), name)], store),
  list: (folder) => store('readonly', (files) => promisifyRequest(files.getAll(rangeOf(indexOf(folder))))),
  clear: (folder) => delMany([rangeOf(folder), rangeOf(indexOf(folder))], store),
  /** Without this a browser that is short of space may empty the storage. Asked once a visit, since Firefox puts it to the person. */
  askToPersist: () => void (persisting ??= navigator.storage?.persist?.().catch(ignore)),
};
