// react-native-blob-util's native file functions, on a temporary folder.
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

let folders;

function getFolders() {
  if (folders) return folders;
  // The space catches paths that are not decoded from, or encoded into, a URI.
  const root = fs.mkdtempSync(path.join(tmpdir(), 'teamcase phone '));
  folders = { root, DocumentDir: path.join(root, 'documents'), CacheDir: path.join(root, 'cache') };
  [folders.DocumentDir, folders.CacheDir].forEach((folder) => fs.mkdirSync(folder));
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
  const { size, mtimeMs } = fs.statSync(file);
  return { filename: path.basename(file), size: String(size), lastModified: String(Math.floor(mtimeMs)) };
}

const disk = {
  getConstants: getFolders,
  exists: (file, callback) => callback(fs.existsSync(file)),
  stat: withCallback(describeFile),
  lstat: withCallback((folder) => fs.readdirSync(folder).map((name) => describeFile(path.join(folder, name)))),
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
  presentPreview: jest.fn(async () => {}),
};

/** Writes a file where the system puts what it may purge, and returns its path. */
function writeTemporaryFile(name, bytes) {
  const file = path.join(fs.mkdtempSync(path.join(getFolders().CacheDir, 'temporary-')), name);
  fs.writeFileSync(file, bytes);
  return file;
}

function purgeTemporaryFiles() {
  fs.rmSync(getFolders().CacheDir, { recursive: true });
  fs.mkdirSync(getFolders().CacheDir);
}

module.exports = { disk, purgeTemporaryFiles, writeTemporaryFile };
