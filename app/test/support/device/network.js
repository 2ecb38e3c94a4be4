// react-native-blob-util's native transfers, as real HTTP requests.
const { EventEmitter } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const { buffer } = require('node:stream/consumers');

const PIECE_BYTES = 32 * 1024;
const emitter = new EventEmitter().setMaxListeners(0);
const requests = new Map();

const events = {
  addListener(name, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },
};

/**
 * The quality of the link. A test may set `beforePiece({ sent, total })`, which runs before each piece of an upload leaves, and
 * `onReply({ method, status })`. Either may wait, or throw to break the connection. `requests` lists what was asked.
 * `cutTextAfter` breaks the next XMLHttpRequest after so many characters of its reply.
 */
const link = { beforePiece: null, onReply: null, cutTextAfter: Infinity, requests: [] };

async function exchange({ path }, taskId, method, url, headers, body) {
  const bytes = body ? fs.readFileSync(body.replace('ReactNativeBlobUtil-file://', '')) : Buffer.alloc(0);
  const request = http.request(url, { method, headers: { ...headers, 'Content-Length': bytes.length }, agent: false });
  const answered = new Promise((resolve, reject) => request.on('response', resolve).on('error', reject));
  requests.set(taskId, request);
  link.requests.push({ method, url, headers });

  async function write() {
    for (let sent = 0; sent < bytes.length && !request.destroyed; sent += PIECE_BYTES) {
      await link.beforePiece?.({ sent, total: bytes.length });
      await new Promise((resolve) => request.write(bytes.subarray(sent, sent + PIECE_BYTES), resolve));
      emitter.emit('ReactNativeBlobUtilProgress-upload', { taskId, written: Math.min(sent + PIECE_BYTES, bytes.length), total: bytes.length });
    }
    request.end();
  }

  write().catch((error) => request.destroy(error));
  const response = await answered;
  const reply = await buffer(response);
  await link.onReply?.({ method, status: response.statusCode });
  if (path) fs.writeFileSync(path, reply);
  return [path ? 'path' : 'utf8', path ?? reply.toString(), { status: response.statusCode }];
}

const network = {
  fetchBlob(options, taskId, method, url, headers, body, callback) {
    exchange(options, taskId, method, url, headers, body)
      .then(
        (result) => callback(null, ...result),
        (error) => callback(error.message)
      )
      .finally(() => requests.delete(taskId));
  },
  fetchBlobForm() {},
  enableProgressReport() {},
  enableUploadProgressReport() {},
  cancelRequest: (taskId) => requests.get(taskId)?.destroy(),
};

module.exports = { events, link, network };
