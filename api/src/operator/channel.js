// The way into a server that holds the embedded database: a Unix socket beside the database, which only its owner can open. On Windows
// it is a named pipe, to which only its owner and administrators can write. The request is one line of JSON, and so is each reply:
// any number of `{ said }`, then `{ done }` or `{ failure }`.
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { config, SetupError } from '../config.js';
import { embeddedFolder, isEmbedded } from '../db/connection.js';
import { explain } from '../support/explain.js';

const SOCKET = 'operator.sock';
const LONGEST_SOCKET_PATH = 100;
const isWindows = process.platform === 'win32';

const socketFile = () => path.join(embeddedFolder(), SOCKET);

/** A broken connection only ends the lines, since the other side may be killed at any moment. */
function linesOf(socket) {
  const lines = new PassThrough();
  socket.on('error', () => lines.end()).pipe(lines);
  return createInterface({ input: lines });
}

// The system cuts a long socket path short, so a deep folder is reached through a passing link.
async function atAddress(use) {
  if (isWindows) return use(path.join('\\\\?\\pipe', socketFile()));
  if (Buffer.byteLength(socketFile()) <= LONGEST_SOCKET_PATH) return use(socketFile());
  const shortcut = await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-'));
  try {
    await fs.symlink(embeddedFolder(), path.join(shortcut, 'to'));
    return await use(path.join(shortcut, 'to', SOCKET));
  } finally {
    await fs.rm(shortcut, { recursive: true });
  }
}

async function connect(address) {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (['ENOENT', 'ENOTDIR', 'ECONNREFUSED'].includes(error.code)) return null;
    throw new SetupError(`Cannot reach the data in ${config.dataDir} (${error.code}). Run this as the user that runs the server.`);
  }
}

/** Has the running server do the work. Resolves false if there is none to ask, and rejects if the work failed. */
export async function askServer(request, say) {
  const socket = isEmbedded() && (await atAddress(connect));
  if (!socket) return false;
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const line of linesOf(socket)) {
    const { said, done, failure } = JSON.parse(line);
    if (done) return true;
    if (failure) throw new SetupError(failure);
    say(said);
  }
  throw new SetupError('The server stopped before it had finished. Run this again.');
}

async function answer(socket, handle, signal) {
  const send = (reply) => socket.write(`${JSON.stringify(reply)}\n`);
  try {
    const [line] = await once(linesOf(socket), 'line', { signal });
    await handle(JSON.parse(line), (said) => send({ said }), signal);
    send({ done: true });
  } catch (error) {
    send({ failure: explain(error) });
  }
  socket.destroySoon();
}

/** Calls `handle(request, say, signal)` for each request. `signal` aborts when the operator gives up or the server stops. */
export async function listenForOperator(handle) {
  if (!isEmbedded() || config.inMemory) return () => {};
  const underWay = new Map();
  const server = net.createServer((socket) => {
    const work = new AbortController();
    socket.on('close', () => work.abort(new SetupError('The command was interrupted.')));
    const answered = answer(socket, handle, work.signal).finally(() => underWay.delete(work));
    underWay.set(work, answered);
  });
  // This process holds the database's lock, so a socket that is there was left by a crash.
  await fs.rm(socketFile(), { force: true });
  await fs.chmod(embeddedFolder(), 0o700);
  await atAddress((address) => once(server.listen(address), 'listening'));

  return async () => {
    server.close();
    for (const work of underWay.keys()) work.abort(new SetupError('The server is stopping. Run this again.'));
    await Promise.all(underWay.values());
    await fs.rm(socketFile(), { force: true });
  };
}
