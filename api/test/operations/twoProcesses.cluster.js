// Two servers on one PostgreSQL database and one S3 bucket. `npm run test:cluster` runs this.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { datesOf, shiftDate } from '@teamcase/domain/recurrence';
import pg from 'pg';
import { migrationNames } from '../../src/db/migrate.js';
import { photo } from '../media/samples.js';
import { startSeaweed } from '../s3/seaweed.js';
import { eventually } from '../support/eventually.js';
import { watch } from '../support/liveSocket.js';
import { createTeam, newEmail, requestCode, send } from '../support/people.js';
import { runSql, startPostgres } from '../support/postgresServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { download, upload, withThumbnail } from '../support/uploads.js';
import { newKey, newPath, s3Settings } from './support.js';

const HOUR = 3600_000;

const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
after(() => Promise.all([postgres.stop(), seaweed.stop()]));
const settings = { MASTER_KEY: newKey(), DATABASE_URL: postgres.url, ...s3Settings(seaweed.s3) };
const starts = await Promise.allSettled([1, 2].map(() => startServerProcess({ ...settings, DATA_DIR: newPath() })));
const servers = starts.map(({ value }) => value);
const [first, second] = servers;
after(() => Promise.all(servers.map((server) => server?.stop('SIGKILL'))));

const through = (server, person, method, path, body) => send(server, method, path, body, person.headers());

test('servers that start together on an empty database both come up, and each migration runs once', async () => {
  for (const { reason } of starts) assert.ifError(reason);
  const rows = await runSql(postgres.url, 'SELECT name FROM migrations ORDER BY name');
  assert.deepEqual(
    rows.map(({ name }) => name),
    migrationNames()
  );
});

test('each occurrence of a schedule is made once', async () => {
  const { owner } = await createTeam(first);
  const { id: caseId, createdAt } = await owner.post('/cases', { title: 'Daily round' });
  const firstDate = shiftDate(createdAt.slice(0, 10), 1);
  const rhythm = { every: 1, unit: 'day', firstDate, untilDate: shiftDate(firstDate, 39), leadDays: 90 };
  const { id } = await owner.post('/schedules', { caseId, ...rhythm });
  await eventually(async () => (await owner.get(`/schedules/${id}`)).state === 'ended');
  const made = (await owner.get(`/schedules/${id}/cases`)).flatMap(({ occurrenceDate }) => occurrenceDate ?? []);
  assert.deepEqual(made.reverse(), datesOf(rhythm, { from: firstDate }));
  for (const server of servers) assert.doesNotMatch(server.output(), /schedule/);
});

test('references stay consecutive, and one edit of a version wins', async () => {
  const { owner } = await createTeam(first);
  const onBoth = (count, ...request) => Promise.all(Array.from({ length: count }, (_, index) => through(servers[index % 2], owner, ...request)));

  const cases = (await onBoth(50, 'POST', '/cases', { title: 'Rush' })).map(({ body }) => body.data);
  assert.deepEqual(
    cases.map(({ refNumber }) => refNumber).sort((a, b) => a - b),
    Array.from({ length: 50 }, (_, index) => index + 1)
  );
  const edits = await onBoth(20, 'PATCH', `/cases/${cases[0].id}`, { version: 1, title: 'Mine' });
  assert.deepEqual(edits.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
});

test('a device learns of a write that began before its last read and committed after it', async () => {
  const { owner } = await createTeam(first);
  const [slow, quick] = [await owner.post('/cases', { title: 'Slow' }), await owner.post('/cases', { title: 'Quick' })];
  const blocker = new pg.Client(postgres.url);
  await blocker.connect();
  await blocker.query(`BEGIN; SELECT FROM cases WHERE id = '${slow.id}' FOR UPDATE`);
  const writing = through(second, owner, 'POST', `/cases/${slow.id}/notes`, { body: 'Late' });
  await eventually(async () => (await runSql(postgres.url, 'SELECT FROM pg_locks WHERE NOT granted')).length > 0);
  await owner.post(`/cases/${quick.id}/notes`, { body: 'Early' });
  const readHeld = async (held) => (await owner.post('/sync', { reads: [{ route: '/cases/for-offline', held }] }))[0].value.pieces;
  const before = await readHeld();

  await blocker.end();
  await writing;
  const [[, [changed]], unchanged] = await readHeld(before.map(([tag]) => tag).join(''));
  assert.deepEqual([changed.id, unchanged], [slow.id, 1]);
  assert.notEqual(changed.revision, before[0][1][0].revision);
});

test('a change and a removal made on one server reach a device on the other', async () => {
  const { owner, ben } = await createTeam(first, { ben: 'user' });
  const device = await watch(second, ben);
  const { id } = await owner.post('/cases', { title: 'Seen from afar' });
  await eventually(() => device.changes().some((change) => change.id === id), 'the change');
  await owner.delete(`/members/${ben.id}`);
  assert.equal(await device.closed, 4403);
});

test('the last change made on a server that stops reaches a device on another', async () => {
  const { owner } = await createTeam(first);
  const device = await watch(first, owner);
  const leaving = await startServerProcess({ ...settings, DATA_DIR: newPath() });
  const { id } = (await through(leaving, owner, 'POST', '/cases', { title: 'Last one' })).body.data;
  const { output } = await leaving.stop();
  assert.doesNotMatch(output, /Fault/);
  await eventually(() => device.changes().some((change) => change.id === id), 'the change');
});

test('a file uploaded to one server is served by the other', async () => {
  const { owner } = await createTeam(first);
  const bytes = await photo();
  const item = await withThumbnail(owner, await upload(owner, (await owner.post('/cases', { title: 'Photos' })).id, 'valve.jpg', bytes));
  const onSecond = { get: async (path) => (await through(second, owner, 'GET', path)).body.data };
  assert.deepEqual((await download(onSecond, item)).body, bytes);
  assert.equal((await download(onSecond, item, 'thumbnail')).status, 200);
});

test('the sign-in limits count across both servers', async () => {
  const onBoth = (count, path, body) => Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % 2], 'POST', path, body)));
  const requests = await onBoth(12, '/auth/request-code', { email: newEmail() });
  assert.deepEqual(requests.map(({ status }) => status).sort(), [...Array(5).fill(200), ...Array(7).fill(429)]);

  const email = newEmail();
  const { code } = await requestCode(first, email);
  await onBoth(5, '/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
  assert.equal((await send(second, 'POST', '/auth/verify', { email, code })).body.error.code, 'wrong_code');
});

test('a reminder goes out once', async () => {
  const moveClocks = (milliseconds) => Promise.all(servers.map((server) => server.moveClock(milliseconds)));
  const nextMorningAtEight = new Date(first.now() + 24 * HOUR).setUTCHours(8, 0, 0, 0);
  await moveClocks(nextMorningAtEight - first.now());
  const { owner, ben } = await createTeam(first, { ben: 'user' });
  const { id: caseId } = await owner.post('/cases', { title: 'Due soon' });
  const dueDate = new Date(first.now() + 24 * HOUR).toISOString().slice(0, 10);
  const addTask = async () => (await owner.post(`/cases/${caseId}/tasks`, { title: 'Visit', assigneeMemberId: ben.id, dueDate })).id;
  const reminded = async () => (await ben.get('/notifications')).filter(({ type }) => type === 'task_due').map(({ taskId }) => taskId);

  const taskIds = await Promise.all(Array.from({ length: 20 }, addTask));
  await moveClocks(1.5 * HOUR);
  await eventually(async () => (await reminded()).length >= taskIds.length, 'the reminders');
  // A task that only a later round can find shows that the job has run again.
  taskIds.push(await addTask());
  await moveClocks(HOUR);
  await eventually(async () => (await reminded()).includes(taskIds.at(-1)), 'the next round');
  assert.deepEqual((await reminded()).sort(), taskIds.sort());
});
