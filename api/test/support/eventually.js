import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `check`, which is asked again and again. */
export async function eventually(check, what = String(check), timeout = 30_000) {
  const deadline = performance.now() + timeout;
  for (let pause = 2; performance.now() < deadline; pause = Math.min(pause * 2, 100)) {
    const result = await check();
    if (result) return result;
    await sleep(pause);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
