// The native resizer, on sharp. Like the real one it turns the image upright, drops its metadata, and enlarges unless told not to.
const { randomUUID } = require('node:crypto');
const { fileURLToPath, pathToFileURL } = require('node:url');
const sharp = require('sharp');
const { writeTemporaryFile } = require('./disk');

const imageResizer = {
  async createResizedImage(uri, width, height, format, quality, _mode, onlyScaleDown) {
    const resizing = sharp(fileURLToPath(uri)).rotate().resize(width, height, { fit: 'inside', withoutEnlargement: onlyScaleDown });
    const { data, info } = await (format === 'PNG' ? resizing.png() : resizing.jpeg({ quality })).toBuffer({ resolveWithObject: true });
    const path = writeTemporaryFile(`${randomUUID()}.${format}`, data);
    return { path, uri: pathToFileURL(path).href, size: info.size, width: info.width, height: info.height };
  },
};

module.exports = { imageResizer };
