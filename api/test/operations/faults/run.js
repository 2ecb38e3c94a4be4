// `npm run faults`. It needs Linux and root (to mount a small disk), PostgreSQL and SeaweedFS. ROUNDS sets the number of kills.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startSeaweed } from '../../s3/seaweed.js';
import { eventually } from '../../support/eventually.js';
import { watch } from '../../support/liveSocket.js';
import { createTeam, send } from '../../support/people.js';
import { startPostgres } from '../../support/postgresServer.js';
import { startRelay } from '../../support/relay.js';
import { spawnTeamcase, startServerProcess } from '../../support/serverProcess.js';
import { newKey, newPath, s3Settings, teamcase } from '../support.js';
import { createLedger } from './ledger.js';

const ROUNDS = Number(process.env.ROUNDS ?? 100);
const DISK_BYTES = 256 * 2 ** 20;

/** A server with an organisation that has done some work. `start` starts it again on the same data and port. */
async function install(t, extra) {
  const settings = { MASTER_KEY: newKey(), DATA_DIR: newPath(), RATE_LIMIT_PER_MINUTE: 1e8, ...extra };
  const site = { settings, start: async () => (site.server = await startServerProcess(settings)) };
  settings.PORT = (await site.start()).port;
  t.after(() => site.server.stop('SIGKILL'));
  site.owner = (await createTeam(site.server)).owner;
  site.ledger = createLedger(site.owner);
  assert.deepEqual(await site.ledger.work(1), []);
  return site;
}

async function assertRecovered(t, { ledger }) {
  await ledger.checkAll();
  assert.deepEqual(await ledger.work(1), []);
  const { writes, files, resumed } = ledger.totals;
  t.diagnostic(`${writes} acknowledged writes and ${files} files, none lost; ${resumed} cut-off uploads finished afterwards`);
}

/** Sets off `fault` in the thick of the work, and resolves the requests that failed. */
async function workThrough({ ledger }, fault) {
  const target = ledger.totals.writes + randomInt(1, 120);
  const striking = eventually(() => ledger.totals.writes >= target, 'work to get going', 120_000).then(fault);
  return (await Promise.all([ledger.work(), striking]))[0];
}

// A request that got no reply at all has no status.
const hadReply = ({ status }) => status !== undefined;

function assertAllSay(t, failures, code) {
  assert.deepEqual([...new Set(failures.map((failure) => failure.code ?? failure.message))], [code]);
  t.diagnostic(`Clients were told: ${failures[0].message}`);
}

/** Takes a backup in the thick of the work, restores it elsewhere, and checks it against what was acknowledged. */
async function backUpUnderLoad(site) {
  const [folder, machine] = [newPath(), { MASTER_KEY: site.settings.MASTER_KEY, DATA_DIR: newPath(), RATE_LIMIT_PER_MINUTE: 1e8 }];
  const { status, output, check } = await site.ledger.workDuring(() => teamcase(['backup', folder], site.settings));
  assert.equal(status, 0, output);
  const restore = await teamcase(['restore', folder], machine);
  assert.equal(restore.status, 0, restore.output);
  const restored = await startServerProcess(machine);
  await check(restored).finally(() => restored.stop('SIGKILL'));
  for (const made of [folder, machine.DATA_DIR]) rmSync(made, { recursive: true });
}

test(`${ROUNDS} rounds of kill -9 under mixed writes and uploads`, async (t) => {
  const site = await install(t);
  for (let round = 1; round <= ROUNDS; round += 1) {
    const failures = await workThrough(site, () => site.server.stop('SIGKILL'));
    assert.deepEqual(failures.filter(hadReply), []);
    if (round % 10 === 0) {
      // Once more, while it recovers.
      const { child, finished } = spawnTeamcase(['serve'], site.settings);
      await sleep(randomInt(500, 2500));
      child.kill('SIGKILL');
      await finished;
    }
    await site.start();
    await site.ledger.checkRecent();
    if (round % 25 === 0 || round === ROUNDS) await backUpUnderLoad(site);
  }
  await assertRecovered(t, site);
});

test('kill -9 during a backup', async (t) => {
  const site = await install(t);
  const folder = newPath();
  assert.deepEqual(await site.ledger.work(3), []);
  const backup = spawnTeamcase(['backup', folder], site.settings);
  const striking = eventually(() => backup.output().includes('Reading rows'), 'the backup to begin').then(() => site.server.stop('SIGKILL'));
  await Promise.all([site.ledger.work(), striking]);
  const { status, output } = await backup.finished;
  assert.match(output, /The server stopped before it had finished/);
  assert.equal(status, 1);
  assert.match((await teamcase(['restore', folder], { ...site.settings, DATA_DIR: newPath() })).output, /not a finished backup/);

  await site.start();
  await site.ledger.checkRecent();
  await backUpUnderLoad(site);
  await assertRecovered(t, site);
});

test('a full disk', async (t) => {
  const disk = newPath();
  mkdirSync(disk);
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk]);
  t.after(() => execFileSync('umount', ['--lazy', disk]));
  const site = await install(t, { DATA_DIR: path.join(disk, 'data') });
  const ballast = path.join(disk, 'ballast');
  assert.throws(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' });

  // The server goes on answering until the database cannot write its log, and then stops.
  const failures = [];
  let stopped;
  site.server.finished.then((result) => (stopped = result));
  for (let tries = 0; tries < 100 && !stopped; tries += 1) failures.push(...(await site.ledger.work()));
  if (failures.some(hadReply)) assertAllSay(t, failures.filter(hadReply), 'disk_full');
  if (!failures.every(hadReply)) {
    const [message] = /The embedded database stopped: .*No space left on device.*/.exec((await site.server.finished).output) ?? [];
    assert(message, stopped.output);
    t.diagnostic(`The server said: ${message}`);
  }

  rmSync(ballast);
  if (stopped) await site.start();
  await assertRecovered(t, site);
});

test('a database crash and restart', async (t) => {
  const postgres = await startPostgres();
  t.after(postgres.stop);
  const site = await install(t, { DATABASE_URL: postgres.url });
  const device = await watch(site.server, site.owner);
  const health = async () => (await send(site.server, 'GET', '/healthz')).status;

  const failures = [];
  for (let round = 0; round < 5; round += 1) {
    failures.push(...(await workThrough(site, postgres.crash)));
    assert.equal(await health(), 503);
    await postgres.start();
    await eventually(async () => (await health()) === 200, 'the server to reconnect');
    await site.ledger.checkRecent();
  }
  assertAllSay(t, failures, 'database_unavailable');
  await eventually(() => device.messages.some(({ type }) => type === 'resync'), 'devices to be told to catch up');
  await backUpUnderLoad(site);
  await assertRecovered(t, site);
});

test('a file store that refuses connections, and one that never answers', async (t) => {
  const seaweed = await startSeaweed();
  const store = await startRelay(new URL(seaweed.s3.endpoint).port);
  t.after(() => Promise.all([store.close(), seaweed.stop()]));
  const site = await install(t, s3Settings({ ...seaweed.s3, endpoint: store.url }));

  const failures = [];
  for (const breakStore of [store.cut, store.stall]) {
    failures.push(...(await workThrough(site, breakStore)));
    assert.equal((await site.owner.request('POST', '/cases', { title: 'Work without files goes on' })).body.ok, true);
    store.restore();
    await site.ledger.checkRecent();
  }
  assertAllSay(t, failures, 'storage_unavailable');
  await backUpUnderLoad(site);
  await assertRecovered(t, site);
});

test('a second server on the same folder, a wrong key and a missing key', async (t) => {
  const site = await install(t);
  async function assertRefused(settings, message) {
    const { status, output } = await teamcase(['serve'], { ...site.settings, PORT: 0, ...settings });
    assert.match(output, message);
    assert.equal(status, 1);
    t.diagnostic(`The server said: ${output.trim()}`);
  }

  const [failures] = await Promise.all([site.ledger.work(3), assertRefused({}, /in use by another Team Case process/)]);
  assert.deepEqual(failures, []);
  await site.server.stop();
  await assertRefused({ MASTER_KEY: newKey() }, /not the one that this data was sealed with/);
  await assertRefused({ MASTER_KEY: '', MASTER_KEY_FILE: newPath() }, /master key is missing/);
  await site.start();
  await assertRecovered(t, site);
});
