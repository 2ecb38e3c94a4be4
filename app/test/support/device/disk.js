// react-native-blob-util's native file functions, on a temporary folder.
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

let folders;

function getFolders() {
  if (folders) return folders;
  // The space catches paths that are not decoded from, or encoded into, a URI.
  const root = fs.mkdtempSync(path.join(tmpdir(), 'teamcase phone '));
  folders = { root, DocumentDir: path.join(root, 'Documents'), CacheDir: path.join(root, 'Caches'), tmp: path.join(root, 'tmp') };
  [folders.DocumentDir, folders.CacheDir, folders.tmp].forEach((folder) => fs.mkdirSync(folder));
  return folders;
}

globalThis.afterAll?.(() => folders && fs.rmSync(folders.root, { recursive: true, force: true }));

function withCallback(action) {
  return (...args) => {
    const callback = args.pop();
    Promise.resolve()
      .then(() => action(...args))
      .then(
        (result) => callback(null, result),
        (error) => callback(error.message)
      );
  };
}

function describeFile(file) {
  const stats = fs.statSync(file);
  const type = stats.isDirectory() ? 'directory' : 'file';
  return { filename: path.basename(file), type, size: String(stats.size), lastModified: String(Math.floor(stats.mtimeMs)) };
}

const disk = {
  getConstants: getFolders,
  exists: (file, callback) => callback(fs.existsSync(file)),
  stat: withCallback(describeFile),
  ls: async (folder) => fs.readdirSync(folder),
  cp: withCallback((from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL)),
  mv: withCallback((from, to) => fs.renameSync(from, to)),
  unlink: withCallback((file) => fs.rmSync(file, { recursive: true })),
  async mkdir(folder) {
    if (fs.existsSync(folder)) throw new Error(`Folder '${folder}' already exists`);
    fs.mkdirSync(folder, { recursive: true });
  },
  readFile: async (file, encoding) => fs.readFileSync(file, encoding),
  slice: async (from, to, start, end) => fs.writeFileSync(to, fs.readFileSync(from).subarray(start, end)),
  excludeFromBackupKey: jest.fn(async () => {}),
  actionViewIntent: jest.fn(async () => true),
  presentPreview: jest.fn(async () => {}),
};

/** Writes a file where the system puts what it may purge, `CacheDir` or iOS's `tmp`, and returns its path. */
function writeTemporaryFile(name, bytes, folder = 'CacheDir') {
  const file = path.join(getFolders()[folder], name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return file;
}

const temporaryFolders = () => [getFolders().CacheDir, getFolders().tmp];

const listTemporaryFiles = () =>
  temporaryFolders()
    .flatMap((folder) => fs.readdirSync(folder, { recursive: true, withFileTypes: true }))
    .flatMap((entry) => (entry.isFile() ? path.join(entry.parentPath, entry.name) : []));

function purgeTemporaryFiles() {
  for (const folder of temporaryFolders()) {
    fs.rmSync(folder, { recursive: true });
    fs.mkdirSync(folder);
  }
}

module.exports = { disk, listTemporaryFiles, purgeTemporaryFiles, writeTemporaryFile };
