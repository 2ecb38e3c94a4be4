// Loaded with `node --import` into a server under test, so that no route of the product has to move the clock.
import { isMainThread } from 'node:worker_threads';

if (isMainThread && process.channel) {
  const RealDate = Date;
  let offset = 0;
  const now = () => RealDate.now() + offset;

  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [now()], newTarget),
    get: (target, key) => (key === 'now' ? now : target[key]),
  });

  process.on('message', (message) => {
    offset = message.clockOffset;
    process.send(message);
  });
  // A test run that was interrupted leaves no server behind.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.channel.unref();
}
