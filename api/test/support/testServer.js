import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, mock } from 'node:test';
import { loadConfig } from '../../src/config.js';
import { startServer } from '../../src/startup/server.js';
import { createMailbox } from './mailbox.js';
import { runSql } from './postgresServer.js';
import { shiftClock } from '../../src/demo/shiftClock.js';

/** The settings of an empty installation: in memory, or on the PostgreSQL server that TEST_DATABASE_URL names. */
async function emptyInstallation() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { variables: { IN_MEMORY: 'true' }, discard() {} };
  const name = `test_${randomBytes(6).toString('hex')}`;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'teamcase-'));
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  return {
    variables: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href, DATA_DIR: dataDir },
    async discard() {
      rmSync(dataDir, { recursive: true });
      await runSql(serverUrl, `DROP DATABASE ${name}`);
    },
  };
}

/**
 * The real server, in this process, until the test file ends: `const server = await startTestServer()`. Tests can also open scopes and
 * read tables directly. `server.moveClock(ms)` moves JavaScript's clock, which keeps running, and makes periodic jobs come due.
 */
export async function startTestServer(variables = {}) {
  const mailbox = createMailbox();
  mock.method(console, 'log', (line) => mailbox.read(`${line}\n`));

  let offset = 0;
  shiftClock(() => offset);

  const installation = await emptyInstallation();
  const defaults = { PORT: '0', TRUST_PROXY: '1', RATE_LIMIT_PER_MINUTE: '100000', MASTER_KEY: randomBytes(32).toString('base64') };
  const { url, stop } = await startServer(loadConfig({ ...defaults, ...installation.variables, ...variables }));
  after(async () => {
    await stop();
    await installation.discard();
  });
  return { url, ...mailbox, moveClock: (milliseconds) => (offset += milliseconds) };
}
