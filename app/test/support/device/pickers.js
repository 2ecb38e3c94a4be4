// The native pickers and the camera permission, answering as iOS does.
const { randomUUID } = require('node:crypto');
const { pathToFileURL } = require('node:url');
const { writeTemporaryFile } = require('./disk');

/** What the person does next. `files` are `{ name, type, bytes, timestamp }`; none means cancel, and one without bytes cannot be copied. */
const person = { files: [], allowsCamera: true, allowsPhotos: true };

const temporaryUri = (name, bytes) => pathToFileURL(writeTemporaryFile(name, bytes)).href;

function answerWithAssets(options, callback) {
  if (options.includeExtra && !person.allowsPhotos) return callback({ errorCode: 'permission' });
  if (!person.files.length) return callback({ didCancel: true });
  const assets = person.files.slice(0, options.selectionLimit || undefined).map(({ bytes, type = 'image/jpg', timestamp }) => {
    const fileName = `${randomUUID()}.${type.split('/')[1]}`;
    return { uri: temporaryUri(fileName, bytes), fileName, type, ...(options.includeExtra && { timestamp }) };
  });
  return callback({ assets });
}

const imagePicker = { launchCamera: answerWithAssets, launchImageLibrary: answerWithAssets };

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
        ? { status: 'success', sourceUri: uri, localUri: temporaryUri(fileName, bytes) }
        : { status: 'error', sourceUri: uri, copyError: 'No data' };
    }),
};

const permissions = { request: async () => (person.allowsCamera ? 'granted' : 'blocked') };

module.exports = { documentPicker, imagePicker, permissions, person };
