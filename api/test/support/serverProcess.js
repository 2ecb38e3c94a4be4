import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from './freePort.js';
import { createMailbox } from './mailbox.js';
import { QUICK_START } from './quickStart.js';
import { startRelay } from './relay.js';

const CLOCK = new URL('./movableClock.js', import.meta.url).href;
const TEAMCASE = fileURLToPath(new URL('../../../bin/teamcase.js', import.meta.url));

/** Runs the `teamcase` command with only the given settings, so that a developer's own never reach a test. */
export function spawnTeamcase(args, settings, { program = TEAMCASE, nodeFlags = process.execArgv } = {}) {
  const { PATH, SystemRoot, TMPDIR } = process.env;
  const child = spawn(process.execPath, [...nodeFlags, '--import', CLOCK, program, ...args], {
    env: { PATH, SystemRoot, TMPDIR, MOVABLE_CLOCK: true, ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  return { child, output: () => output, finished: once(child, 'close').then(([status]) => ({ status, output })) };
}

/** Starts `teamcase serve` on a free port. If it ends instead, this rejects with what it printed. */
export async function startServerProcess(settings, options) {
  const port = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const { child, output, finished } = spawnTeamcase(['serve'], { PORT: port, PUBLIC_URL: url, TRUST_PROXY: 1, ...settings }, options);
  const { read, ...mailbox } = createMailbox();
  child.stdout.on('data', read);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => text.includes('Team Case is running') && resolve());
    finished.then((result) => reject(Object.assign(new Error(`The server did not start:\n${result.output}`), result)));
  });

  let clockOffset = 0;
  async function setClockOffset(offset) {
    clockOffset = offset;
    child.send({ clockOffset });
    await once(child, 'message');
  }

  return {
    url,
    port,
    pid: child.pid,
    ...mailbox,
    output,
    finished,
    now: () => Date.now() + clockOffset,
    moveClock: (milliseconds) => setClockOffset(clockOffset + milliseconds),
    resetClock: () => setClockOffset(0),
    /** Copies all cases, and resolves a function that puts the copy back, as restoring a backup would. */
    async rememberCases() {
      const ask = (cases) => child.send({ cases }) && once(child, 'message');
      await ask('remember');
      return () => ask('rewind');
    },
    /** Resolves `{ status, output }`. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}

/** An in-memory server for the app's tests. The app reaches it at `appUrl`, through a relay that can be cut; API clients use `url`. */
export async function startServerForApp(settings) {
  const port = await freePort();
  const { url: appUrl, cut, stall, restore, close } = await startRelay(port);
  const defaults = { IN_MEMORY: true, PORT: port, PUBLIC_URL: appUrl, LOG_FAULT_MESSAGES: true, RATE_LIMIT_PER_MINUTE: 1e6 };
  const server = await startServerProcess({ ...defaults, ...settings }, { nodeFlags: QUICK_START }).catch(async (error) => {
    await close();
    throw error;
  });
  return {
    ...server,
    appUrl,
    cut,
    stall,
    restore,
    async reset() {
      restore();
      await server.resetClock();
    },
    stop: () => Promise.all([close(), server.stop('SIGKILL')]),
  };
}
