import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { ignore } from '../utils/ignore';

// A "source" is whatever stands for a file's bytes: a path here, a Blob in the browser. Only platform modules look inside one.
const { fs } = BlobUtil;

// Worked out each time, because iOS moves the app's folders when it is updated.
const root = () => `${fs.dirs.DocumentDir}/files-v1`;
const pathOf = (folder, name) => `${root()}/${folder}/${name}`;

/** Where iOS's pickers write. react-native-blob-util has no name for it. */
const iosTemporaryFolder = () => fs.dirs.DocumentDir.replace(/Documents$/, 'tmp');
const temporaryFolders = () => (Platform.OS === 'ios' ? [fs.dirs.CacheDir, iosTemporaryFolder()] : [fs.dirs.CacheDir]);

const unlink = async (path) => (await fs.exists(path)) && fs.unlink(path);

async function makeFolder(folder) {
  const path = `${root()}/${folder}`;
  if (await fs.exists(path)) return;
  // Two files may arrive at once, and the second mkdir is refused.
  await fs.mkdir(path).catch(async (error) => (await fs.exists(path)) || Promise.reject(error));
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(root());
}

export const temporaryPath = () => `${fs.dirs.CacheDir}/${uuid()}`;

export const sourceOfUri = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const releaseUri = ignore;

/** Whether a source can still be shown after it has been discarded. */
export const sourcesAreInMemory = false;

export const sizeOf = async (path) => (await fs.stat(path)).size;

/** Frees a picker's or the resizer's copy. Anything outside the temporary folders may be the person's own file, and stays. */
export async function discard(path) {
  if (temporaryFolders().some((folder) => path?.startsWith(`${folder}/`))) await unlink(path).catch(ignore);
}

/** `{ source, name, size, savedAt, isFolder }` of each entry. The library's own `lstat` crashes on iOS if one vanishes meanwhile. */
async function listFolder(folder) {
  const describe = async (name) => {
    const { size, lastModified, type } = await fs.stat(`${folder}/${name}`);
    return { source: `${folder}/${name}`, name, size, savedAt: Number(lastModified), isFolder: type === 'directory' };
  };
  if (!(await fs.exists(folder))) return [];
  return (await Promise.all((await fs.ls(folder)).map((name) => describe(name).catch(() => [])))).flat();
}

export const listCache = () => listFolder(fs.dirs.CacheDir);
export const listIosTemporary = async () => (Platform.OS === 'ios' ? listFolder(iosTemporaryFolder()) : []);

export async function readStart(path, length) {
  const start = temporaryPath();
  try {
    await fs.slice(path, start, 0, Math.min(length, await sizeOf(path)));
    return Buffer.from(await fs.readFile(start, 'base64'), 'base64');
  } finally {
    await discard(start);
  }
}

/** The app's own storage, which the system never purges. */
export const fileStore = {
  async keep(folder, name, source) {
    await makeFolder(folder);
    // A copy that is cut short must never be found under the real name.
    const partial = pathOf(folder, `${uuid()}.part`);
    await fs.cp(source, partial);
    await unlink(pathOf(folder, name));
    await fs.mv(partial, pathOf(folder, name));
    return pathOf(folder, name);
  },
  find: async (folder, name) => ((await fs.exists(pathOf(folder, name))) ? pathOf(folder, name) : null),
  remove: (folder, name) => unlink(pathOf(folder, name)),
  list: (folder) => listFolder(`${root()}/${folder}`),
  clear: (folder) => unlink(`${root()}/${folder}`),
  askToPersist: ignore,
};
