// The way to a PostgreSQL server: its TLS, and a network that drops connections in silence. `npm run test:cluster` runs this.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { config, loadConfig } from '../../src/config.js';
import { broadcasts, listenForBroadcasts } from '../../src/db/broadcast.js';
import { runSql, startPostgres } from '../support/postgresServer.js';
import { startRelay } from '../support/relay.js';
import { startServerProcess } from '../support/serverProcess.js';
import { newKey, newPath, teamcase } from './support.js';

const postgres = await startPostgres();
after(postgres.stop);

test('listening for changes notices a connection that went silent, and starts again', { timeout: 60_000 }, async (t) => {
  t.mock.method(console, 'error', () => {});
  const network = await startRelay(new URL(postgres.url).port);
  Object.assign(config, loadConfig({ DATABASE_URL: Object.assign(new URL(postgres.url), { port: network.port }).href }));
  const stop = await listenForBroadcasts({ heartbeatMs: 2000 });
  t.after(() => stop().finally(network.close));

  network.forget();
  await once(broadcasts, 'gap');
  const [[message]] = await Promise.all([once(broadcasts, 'message'), runSql(postgres.url, `NOTIFY teamcase, '{"heard": true}'`)]);
  assert.deepEqual(message, { heard: true });
});

test('a private authority is refused with the remedy, and trusted once it is named', async () => {
  const certificate = '-x509 -newkey rsa:2048 -nodes -keyout server.key -out server.crt -subj /CN=localhost -addext subjectAltName=DNS:localhost';
  execFileSync('openssl', ['req', ...certificate.split(' ')], { cwd: postgres.folder, stdio: 'ignore', ...postgres.account });
  appendFileSync(path.join(postgres.folder, 'postgresql.conf'), 'ssl = on\n');
  await postgres.crash();
  await postgres.start();

  const address = `${postgres.url.replace('@127.0.0.1', ':secret@localhost')}?sslmode=require`;
  const settings = { MASTER_KEY: newKey(), DATA_DIR: newPath(), PORT: 0 };
  const { status, output } = await teamcase(['serve'], { ...settings, DATABASE_URL: address });
  assert.match(output, /^The database at DATABASE_URL cannot be used: .*certificate.* Add sslrootcert=.*\n$/);
  assert.equal(status, 1);

  const server = await startServerProcess({ ...settings, DATABASE_URL: `${address}&sslrootcert=${path.join(postgres.folder, 'server.crt')}` });
  const encrypted = await runSql(postgres.url, 'SELECT DISTINCT ssl FROM pg_stat_ssl WHERE pid <> pg_backend_pid() AND ssl IS NOT NULL');
  const { output: log } = await server.stop();
  assert.deepEqual(encrypted, [{ ssl: true }]);
  assert.match(log, /Made a new, empty database at DATABASE_URL \(localhost:\d+\/teamcase\)/);
  assert.doesNotMatch(log, /secret|WARNING/);
});
