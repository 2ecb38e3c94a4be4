// Loaded with `node --import` into a server under test, so that no route of the product has to move the clock.
import { isMainThread } from 'node:worker_threads';
import { shiftClock } from '../../src/demo/shiftClock.js';

// The server's own threads and child processes may inherit the flag, and their channels are not ours.
if (isMainThread && process.env.MOVABLE_CLOCK) {
  delete process.env.MOVABLE_CLOCK;
  let offset = 0;
  shiftClock(() => offset);

  process.on('message', async (message) => {
    offset = message.clockOffset ?? offset;
    if (message.cases) await (await import('./rewindCases.js'))[message.cases]();
    process.send(message);
  });
  // A test run that was interrupted leaves no server behind.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.channel.unref();
}
