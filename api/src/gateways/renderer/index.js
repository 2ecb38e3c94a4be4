import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { MEGABYTE, OverLimit } from './limits.js';

const IDLE_MS = 20_000;
// Decoders keep the memory that they have used. Past this much, the next file gets a new process, and with it the whole allowance.
const REUSE_BELOW = 240 * MEGABYTE;

/** With the server's own share, the two stay within the memory that docs/operations.md promises. */
export const LANES = {
  quick: { memoryLimit: 300 * MEGABYTE, timeLimitMs: 10_000 },
  slow: { memoryLimit: 750 * MEGABYTE, timeLimitMs: 45_000 },
};

const SLOW_TYPES = ['image/heic', 'image/heif', 'image/bmp', 'image/svg+xml', 'image/tiff', 'application/pdf'];

/** Which renderer a type goes to, or null for one that is kept as it is. Slow types have their own, so that no photo waits behind them. */
export function laneFor(mimeType) {
  if (SLOW_TYPES.includes(mimeType) || mimeType.startsWith('video/')) return 'slow';
  return mimeType.startsWith('image/') ? 'quick' : null;
}

// Windows has no signals, and reports a killed process as status 1.
const wasKilled = (status, signal) => signal === 'SIGKILL' || (process.platform === 'win32' && status === 1);

/**
 * Does heavy work, one piece at a time, in a process of its own. A file that crashes a decoder cannot take the server along, and the
 * process is ended when it passes a limit.
 */
export function createRenderer({ memoryLimit, timeLimitMs }) {
  const oneAtATime = pLimit(1);
  let child;
  let timer;
  let failWork;

  function stop(reason = new Error('The renderer was stopped.')) {
    clearTimeout(timer);
    failWork?.(reason);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function stopAfter(milliseconds, reason) {
    clearTimeout(timer);
    timer = setTimeout(stop, milliseconds, reason).unref();
  }

  function start() {
    const started = fork(fileURLToPath(new URL('./process.js', import.meta.url)), [String(memoryLimit)], {
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      execArgv: ['--expose-gc'],
      // It reads untrusted files, so it gets none of the server's secrets. Above the threshold libvips would write pixels to a temporary file.
      env: { VIPS_DISC_THRESHOLD: '1000g', MALLOC_ARENA_MAX: '2', SystemRoot: process.env.SystemRoot },
    });
    const lost = (reason) => started === child && stop(reason);
    return started
      .on('exit', (...how) => lost(wasKilled(...how) ? new OverLimit('Out of memory.') : new Error('The renderer crashed.')))
      .on('error', lost);
  }

  async function handOver(running, message, content) {
    const send = promisify(running.send.bind(running));
    // A slow file store is not the file's fault, so the work's own time starts afterwards.
    stopAfter(LANES.slow.timeLimitMs);
    for await (const bytes of content) await send({ bytes });
    if (running !== child) return;
    stopAfter(timeLimitMs, new OverLimit('Out of time.'));
    await send(message);
  }

  async function run(work, input, content = []) {
    const running = (child ??= start());
    const { result, error, isOverLimit, memory } = await new Promise((resolve, reject) => {
      failWork = reject;
      running.once('message', resolve);
      handOver(running, { work, input }, content).catch((reason) => running === child && stop(reason));
    });
    if (memory < REUSE_BELOW) stopAfter(IDLE_MS);
    else stop();
    if (isOverLimit) throw new OverLimit('Too large to try.');
    if (error) throw error;
    return result;
  }

  return {
    /**
     * Resolves what the default export of work/WORK.js makes of `(input, bytes, { memoryLimit })`. `content` yields those bytes. Input
     * and result cross by structured clone. Rejects with `OverLimit` when memory or time runs out.
     */
    run: (work, input, content) => oneAtATime(run, work, input, content),
    /** Starts the process and loads `work` while a file is still on its way. */
    warmUp(work) {
      if (child) return;
      child = start();
      child.send({ prepare: work });
      stopAfter(IDLE_MS);
    },
    stop: () => stop(),
  };
}
