import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const TIME_LIMIT_MS = 45_000;
const IDLE_MS = 20_000;

const SLOW_TYPES = ['image/heic', 'image/heif', 'image/bmp', 'image/svg+xml', 'image/tiff', 'application/pdf'];

/** Which renderer a type goes to, or null for one without a picture. Slow types have their own, so that no photo waits behind them. */
export const laneFor = (mimeType) => (SLOW_TYPES.includes(mimeType) ? 'slow' : mimeType.startsWith('image/') ? 'quick' : null);

/**
 * Makes previews one at a time in a process of its own. A file that crashes a decoder cannot take the server along, and the
 * memory that decoding takes goes back to the system when the process ends.
 */
export function createRenderer() {
  const oneAtATime = pLimit(1);
  let child;
  let timer;

  function stop() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function stopAfter(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(stop, milliseconds).unref();
  }

  function start() {
    const started = fork(fileURLToPath(new URL('./process.js', import.meta.url)), {
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      execArgv: [],
      // It reads untrusted files, so it gets none of the server's secrets. Above the threshold libvips would write pixels to a temporary file.
      env: { VIPS_DISC_THRESHOLD: '1000g', MALLOC_ARENA_MAX: '2', SystemRoot: process.env.SystemRoot },
    });
    const forget = () => started === child && stop();
    return started.on('exit', forget).on('error', forget);
  }

  async function render(mimeType, content) {
    child ??= start();
    stopAfter(TIME_LIMIT_MS);
    const running = child;
    const ended = new AbortController();
    const abort = () => ended.abort('The renderer crashed or ran out of time.');
    running.once('exit', abort);
    try {
      const send = promisify(running.send.bind(running));
      for await (const bytes of content) await send({ bytes });
      const [[{ result }]] = await Promise.all([once(running, 'message', { signal: ended.signal }), send({ mimeType })]);
      stopAfter(IDLE_MS);
      return result;
    } catch (error) {
      stop();
      throw error;
    } finally {
      running.off('exit', abort);
    }
  }

  return {
    /** `{ preview, thumbnail, width, height, taken }` from the file's bytes, or null when it cannot be read. */
    render: (mimeType, content) => oneAtATime(render, mimeType, content),
    /** Starts the process while a file is still on its way. */
    warmUp() {
      if (child) return;
      child = start();
      stopAfter(IDLE_MS);
    },
    stop,
  };
}
