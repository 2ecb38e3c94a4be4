// A server process on disk, with a real mail server on loopback.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { addDays, wallClock } from '@teamcase/domain/dates';
import { reminderMoment } from '@teamcase/domain/notifications';
import { SMTPServer } from 'smtp-server';
import { config, loadConfig } from '../../src/config.js';
import { sendMail } from '../../src/gateways/mail.js';
import { eventually } from '../support/eventually.js';
import { freePort } from '../support/freePort.js';
import { createMailbox } from '../support/mailbox.js';
import { addMember, createTeam, newEmail, send } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';

const smtpPort = await freePort();
const { mails, waitForMail } = createMailbox();
const refusals = new Map([
  ['unknown@example.com', '5.1.1 No such user'],
  ['blocked@example.com', 'Mailbox unavailable'],
]);

async function startMailServer() {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, session, done) => done(password === 'p@ss word' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo({ address }, session, done) {
      const refusal = refusals.get(address);
      done(refusal && Object.assign(new Error(refusal), { responseCode: 550 }));
    },
    async onData(stream, { envelope }, done) {
      const raw = await readText(stream);
      // Undoes as much of quoted-printable as these mails need.
      const text = raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject: /^Subject: (.*)/m.exec(raw)[1],
        text,
      });
      done();
    },
  });
  await once(smtp.listen(smtpPort, '127.0.0.1'), 'listening');
  return () => new Promise((resolve) => smtp.close(resolve));
}

const settings = {
  DATA_DIR: mkdtempSync(path.join(tmpdir(), 'teamcase-')),
  MASTER_KEY: randomBytes(32).toString('base64'),
  PORT: await freePort(),
  SMTP_URL: `smtp://teamcase:${encodeURIComponent('p@ss word')}@127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'Team Case <cases@example.com>',
};
let stopMailServer = await startMailServer();
let running = await startServerProcess(settings);
const server = { url: running.url, mails, waitForMail };
after(async () => {
  await Promise.all([running.stop('SIGKILL'), stopMailServer()]);
  rmSync(settings.DATA_DIR, { recursive: true });
});

const { owner } = await createTeam(server);
const requestCode = (email) => send(server, 'POST', '/auth/request-code', { email });

test('mail goes through SMTP, and not to the log', async () => {
  assert.equal((await waitForMail(owner.email, /sign-in code/)).from, 'cases@example.com');
  assert.doesNotMatch(running.output(), /Mail to|example\.com/);
});

test('a name cannot add a header or a recipient', async () => {
  await owner.patch('/organisation', { name: 'Crew\r\nBcc: other@example.com' });
  const { email } = await owner.post('/invites', { email: newEmail(), role: 'user' });
  assert.doesNotMatch((await waitForMail(email, /invited/)).text, /^Bcc/m);
});

test('an address that the mail server does not know is pointed out at sign-in', async () => {
  const { status, body } = await requestCode('unknown@example.com');
  assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['email']]);
});

const mailProblemOf = async ({ id }) => (await owner.get('/invites')).find((invite) => invite.id === id).mailProblem;

test('an invite shows that its mail was refused, until it is sent again', async () => {
  const invites = await Promise.all([...refusals.keys()].map((email) => owner.post('/invites', { email, role: 'user' })));
  for (const invite of invites) await eventually(async () => (await mailProblemOf(invite)) === 'refused');
  refusals.clear();
  await owner.post(`/invites/${invites[1].id}/resend`);
  await waitForMail(invites[1].email, /invited/);
  assert.deepEqual(await Promise.all(invites.map(mailProblemOf)), ['refused', null]);
});

test('where TLS is required, a mail server without it gets neither the password nor the mail', async (t) => {
  const { SMTP_URL, MAIL_FROM } = settings;
  Object.assign(config, loadConfig({ SMTP_URL, MAIL_FROM, SMTP_REQUIRE_TLS: 'true' }));
  const logged = t.mock.method(console, 'error', () => {});
  await assert.rejects(sendMail({ to: newEmail(), subject: 'Secret', text: 'Secret' }), ({ cause }) => cause.command === 'STARTTLS');
  assert.match(logged.mock.calls[0].arguments[0], /SMTP_REQUIRE_TLS/);
});

test('with the mail server down, sign-in says so and costs no attempt, and invites follow later, even after a restart', async () => {
  await stopMailServer();
  const email = newEmail();
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const { status, body } = await requestCode(email);
    assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
  }
  const [cancelled, kept] = await Promise.all([1, 2].map(() => owner.post('/invites', { email: newEmail(), role: 'user' })));
  await eventually(() => running.output().match(/Fault during job send-invite-mail/g)?.length >= 2);
  assert.equal(await mailProblemOf(kept), 'delayed');
  await owner.delete(`/invites/${cancelled.id}`);
  assert.doesNotMatch(running.output(), /example\.com|p@ss/);

  await running.stop('SIGKILL');
  stopMailServer = await startMailServer();
  running = await startServerProcess(settings);
  await waitForMail(kept.email, /invited/);
  await eventually(async () => (await mailProblemOf(kept)) === null);
  assert.equal((await requestCode(email)).status, 200);
  assert.equal(mails.filter(({ to }) => [kept.email, cancelled.email].includes(to)).length, 1);
});

test('unread work is mailed once and without its text, across a restart and while the mail server is down', async () => {
  const ben = await addMember(server, owner, 'Ben');
  const { id, refCode } = await owner.post('/cases', { title: 'Secret leak', ownerMemberId: ben.id });
  await owner.post(`/cases/${id}/notes`, { body: '@Ben secret code', mentionedMemberIds: [ben.id] });
  await Promise.all([running.stop('SIGKILL'), stopMailServer()]);
  running = await startServerProcess(settings);
  await running.moveClock(11 * 60_000);
  await eventually(() => running.output().includes('job send-inbox-mail'));
  stopMailServer = await startMailServer();

  const { text } = await waitForMail(ben.email, /waiting/);
  assert.match(text, new RegExp(`${refCode}: Olivia gave you a case\\s+\\S+/app/cases/${id}\\s+${refCode}: Olivia mentioned you`));
  assert.doesNotMatch(text, /secret/i);
  assert.equal(mails.filter(({ subject }) => /waiting/.test(subject)).length, 1);
  await running.resetClock();
});

test('a reminder that fell due while the server was down is sent, and one that was sent is not sent again', async () => {
  const dueDate = addDays(wallClock('UTC').date, 2);
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const add = (title) => owner.post(`/cases/${id}/tasks`, { title, dueDate, assigneeMemberId: owner.id });
  const setClock = (hoursAfterNine) => running.moveClock(reminderMoment(dueDate, 'UTC') - running.now() + hoursAfterNine * 3600_000);
  const reminders = (count) => eventually(() => owner.get('/notifications').then((list) => list.length >= count && list));

  await add('First');
  await setClock(0);
  const [first] = await reminders(1);
  await running.resetClock();
  await add('Second');
  await running.stop('SIGKILL');
  running = await startServerProcess(settings);
  await setClock(6);
  const [second, ...earlier] = await reminders(2);
  assert.deepEqual([second.title, earlier], ['Due tomorrow: Second', [first]]);
});
