// The renderer's process. It is sent bytes in pieces and then the work to do with them, and ends when the server does.
import { Worker } from 'node:worker_threads';
import { OverLimit } from './limits.js';

const memoryLimit = Number(process.argv[2]);
new Worker(new URL('./watchdog.js', import.meta.url), { workerData: { memoryLimit } }).unref();

const load = async (work) => (await import(`./work/${work}.js`)).default;
const pieces = [];

process.on('message', async ({ prepare, bytes, work, input }) => {
  if (prepare) return load(prepare);
  if (bytes) return pieces.push(bytes);
  const run = await load(work);
  const outcome = await run(input, Buffer.concat(pieces.splice(0)), { memoryLimit }).then(
    (result) => ({ result }),
    (error) => (error instanceof OverLimit ? { isOverLimit: true } : { error })
  );
  process.send({ ...outcome, memory: process.memoryUsage.rss() });
  // So little JavaScript runs here that the collector would let the pixels of several files pile up.
  setImmediate(globalThis.gc);
});
