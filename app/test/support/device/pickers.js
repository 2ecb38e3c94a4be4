// The native pickers and the camera permission, answering as the system in `Platform.OS` does.
const { randomUUID } = require('node:crypto');
const { pathToFileURL } = require('node:url');
const { Platform } = require('react-native');
const { writeTemporaryFile } = require('./disk');

/**
 * What the person does next. `files` are `{ name, type, bytes, timestamp }`; none means cancel, and one without bytes is stored online
 * and cannot be fetched. With `staysInCamera` the camera never answers, as when Android closes the app behind it.
 */
const person = { files: [], allowsCamera: true, staysInCamera: false };

const temporaryUri = (...file) => pathToFileURL(writeTemporaryFile(...file)).href;
const androidUri = (bytes, type = 'image/jpeg') =>
  temporaryUri(`rn_image_picker_lib_temp_${randomUUID()}.${type === 'image/jpeg' ? 'jpg' : 'mp4'}`, bytes);

function iosAsset({ bytes, type = 'image/jpg' }) {
  const fileName = `${randomUUID().toUpperCase()}.${type.split('/')[1]}`;
  // An asset without an address comes from the library's patch. Unpatched, it crashes.
  return bytes ? { uri: temporaryUri(fileName, bytes, 'tmp'), fileName, type } : { type };
}

function androidAsset({ name, bytes, type = 'image/jpeg', timestamp }, { includeExtra, fromLibrary }) {
  // The library copies each choice a second time, and never tells where.
  if (fromLibrary) androidUri(bytes, type);
  return { uri: androidUri(bytes, type), fileName: name, type, ...(includeExtra && { timestamp }) };
}

function answerWithAssets(options, callback) {
  // On iOS this option asks for access to the whole library, which this person refuses.
  if (options.includeExtra && Platform.OS === 'ios') return callback({ errorCode: 'permission' });
  if (!person.files.length) return callback({ didCancel: true });
  const toAsset = Platform.OS === 'ios' ? iosAsset : androidAsset;
  return callback({ assets: person.files.slice(0, options.selectionLimit || undefined).map((file) => toAsset(file, options)) });
}

const imagePicker = {
  // Android's picker makes an empty file first, and the camera fills it.
  launchCamera: (options, callback) => (person.staysInCamera ? androidUri(person.files[0]?.bytes ?? '') : answerWithAssets(options, callback)),
  launchImageLibrary: (options, callback) => answerWithAssets({ ...options, fromLibrary: true }, callback),
};

const documentPicker = {
  async pick({ allowMultiSelection }) {
    if (!person.files.length) throw Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' });
    return person.files
      .slice(0, allowMultiSelection ? undefined : 1)
      .map(({ name, type = null }, index) => ({ uri: `content://${index}`, name, type }));
  },
  keepLocalCopy: async ({ files }) =>
    files.map(({ uri, fileName }) => {
      const { bytes } = person.files[uri.replace('content://', '')];
      return bytes
        ? { status: 'success', sourceUri: uri, localUri: temporaryUri(`${randomUUID()}/${fileName}`, bytes) }
        : { status: 'error', sourceUri: uri, copyError: 'No data' };
    }),
};

const permissions = { request: async () => (person.allowsCamera ? 'granted' : 'blocked') };

module.exports = { documentPicker, imagePicker, permissions, person };
