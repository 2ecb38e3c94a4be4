import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import { createTeam, newEmail, requestCode, send, signIn } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '50' });
const MINUTE = 60_000;

const post = (path, body, headers) => send(server, 'POST', path, body, headers);
const verify = (body) => post('/auth/verify', body);
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const refreshed = async (tokens) => (await refresh(tokens)).body.data;
const statusWith = async ({ accessToken }) => (await send(server, 'GET', '/me', undefined, { Authorization: `Bearer ${accessToken}` })).status;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('a code works once, for one account however the address and code are typed', async () => {
  const email = newEmail();
  const { code } = await requestCode(server, ` ${email.toUpperCase()} `);
  const replies = await Promise.all([verify({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` }), verify({ email, code })]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);

  const [first, second] = [await signIn(server, email), await signIn(server, email.toUpperCase())];
  assert.deepEqual(await second.get('/me'), { user: { id: (await first.get('/me')).user.id, email }, memberships: [], invites: [] });
});

test('Arabic and Persian digits, an encoded domain and a curly apostrophe make no difference', async () => {
  const email = "o'hara@müller.example";
  const userIds = new Set();
  for (const [typed, digits] of [
    ['o’hara@xn--mller-kva.example', '٠١٢٣٤٥٦٧٨٩'],
    ["O'Hara@MÜLLER.example", '۰۱۲۳۴۵۶۷۸۹'],
  ]) {
    await post('/auth/request-code', { email: typed });
    const code = (await server.waitForMail(email)).subject.slice(0, 6).replace(/\d/g, (digit) => digits[digit]);
    const { accessToken } = (await verify({ email: typed, code })).body.data;
    userIds.add((await send(server, 'GET', '/me', undefined, { Authorization: `Bearer ${accessToken}` })).body.data.user.id);
  }
  assert.equal(userIds.size, 1);
});

test('the reply to a code request is the same with and without an account', async () => {
  const { email } = await signIn(server);
  const [known, unknown] = [await post('/auth/request-code', { email }), await post('/auth/request-code', { email: newEmail() })];
  assert.deepEqual([known.status, known.body], [200, { ok: true, data: null }]);
  assert.deepEqual(unknown.body, known.body);
});

test('a code and its link last ten minutes', async () => {
  const email = newEmail();
  const { code, token } = await requestCode(server, email);
  server.moveClock(10 * MINUTE);
  assert.equal((await verify({ email, code })).body.error.code, 'wrong_code');
  assert.equal((await verify({ token })).body.error.code, 'link_expired');
});

test('a code allows five attempts, and after twenty wrong ones in a day only the link works', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round += 1) {
    const { code } = await requestCode(server, email);
    await Promise.all(Array.from({ length: 8 }, () => verify({ email, code: otherThan(code) })));
    assert.equal((await verify({ email, code })).status, 401);
  }
  const { code, token } = await requestCode(server, email);
  assert.equal((await verify({ email, code })).body.error.code, 'codes_locked');
  assert.equal((await verify({ token })).status, 200);
  server.moveClock(24 * 60 * MINUTE);
  assert.equal((await verify({ email, code: (await requestCode(server, email)).code })).status, 200);
});

test('an address gets five codes in fifteen minutes, and a network two hundred', async () => {
  const { owner } = await createTeam(server);
  const email = newEmail();
  const replies = await Promise.all(Array.from({ length: 8 }, () => post('/auth/request-code', { email })));
  assert.equal(replies.filter(({ status }) => status === 200).length, 5);
  assert.ok(Number(replies.find(({ status }) => status === 429).headers.get('Retry-After')) > 400);

  const fromOneNetwork = (address = newEmail()) => post('/auth/request-code', { email: address }, { 'X-Forwarded-For': '127.0.0.9' });
  for (let count = 0; count < 200; count += 1) assert.equal((await fromOneNetwork()).status, 200);
  const [stranger, earlier] = [newEmail(), new Set(server.mails)];
  const [refused, ofMember] = [await fromOneNetwork(stranger), await fromOneNetwork(owner.email)];
  assert.deepEqual([refused.status, ofMember.status, ofMember.body], [429, 429, refused.body]);
  // A member who shares that network still gets in, and the reply does not give them away.
  const { subject } = await server.waitForMail(owner.email, /code/, (mail) => !earlier.has(mail));
  assert.equal((await verify({ email: owner.email, code: subject.slice(0, 6) })).status, 200);
  assert.ok(!server.mails.some(({ to }) => to === stranger));
  server.moveClock(15 * MINUTE);
  assert.equal((await fromOneNetwork()).status, 200);
});

test("someone else's requests never leave a person without a way in", async () => {
  for (const minutes of [0, 7, 9, 11, 14]) {
    const email = newEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(server, email);
    server.moveClock(minutes * MINUTE);
    const { status } = await post('/auth/request-code', { email });
    assert.equal(status, minutes < 8 ? 429 : 200);
    // Whichever the answer was, the newest mail leaves time to open it.
    const [, token] = /#token=(\S+)/.exec((await server.waitForMail(email)).text);
    server.moveClock(2 * MINUTE);
    assert.equal((await verify({ token })).status, 200, `after ${minutes} minutes`);
  }
});

test('after a clock that ran ahead is corrected, fresh codes work, and nothing from then stays on top or outlasts its time', async () => {
  const YEAR = 365 * 24 * 60 * MINUTE;
  const { owner } = await createTeam(server);
  const [first, second, third] = await Promise.all(['First', 'Second', 'Third'].map((title) => owner.post('/cases', { title })));
  const titles = async () => (await owner.get('/cases')).map(({ title }) => title).join();
  const touch = (person, { id }) => person.post(`/cases/${id}/notes`, { body: 'Seen' });

  server.moveClock(YEAR);
  const ahead = await signIn(server, owner.email);
  for (const edited of [second, first]) await touch(ahead, edited);
  const link = await ahead.post(`/cases/${first.id}/share-links`, { lifetime: '1h', includeMedia: false });
  await ahead.post('/invites', { email: newEmail(), role: 'user' });
  const unused = await requestCode(server, owner.email);
  server.moveClock(-YEAR);

  assert.equal((await verify({ token: unused.token })).status, 401);
  assert.equal(await statusWith(ahead), 401);
  Object.assign(owner, await signIn(server, owner.email));
  await touch(owner, third);
  await eventually(async () => {
    server.moveClock(1000);
    return (await titles()) === 'Third,First,Second';
  }, 'the list to recover');
  server.moveClock(8 * 24 * 60 * MINUTE);
  assert.equal((await send(server, 'GET', link.url)).status, 404);
  assert.equal((await owner.get('/invites'))[0].status, 'expired');
});

test('a mail scanner that opens the link twice does not use it up', async () => {
  const { link, token } = await requestCode(server, newEmail());
  await send(server, 'GET', link);
  await send(server, 'GET', link);
  assert.equal((await verify({ token })).status, 200);
  assert.equal((await verify({ token })).status, 401);
});

test('parallel refreshes and a lost reply keep the session', async () => {
  const person = await signIn(server);
  server.moveClock(15 * MINUTE);
  assert.equal(await statusWith(person), 401);

  const parallel = await Promise.all(Array.from({ length: 5 }, () => refreshed(person)));
  for (const tokens of parallel) assert.equal(await statusWith(tokens), 200);
  server.moveClock(60 * MINUTE);
  await refreshed(parallel[2]);
  server.moveClock(60 * MINUTE);
  assert.equal(await statusWith(await refreshed(parallel[2])), 200);
});

test('reusing a refresh token whose successor was used ends the session', async () => {
  const first = await signIn(server);
  const third = await refreshed(await refreshed(first));
  server.moveClock(2 * MINUTE);
  assert.equal((await refresh(first)).status, 401);
  assert.equal(await statusWith(third), 401);
  assert.equal((await refresh(third)).status, 401);
});

test('a session lasts sixty days from its last use', async () => {
  let tokens = await signIn(server);
  for (const days of [59, 59]) {
    server.moveClock(days * 24 * 60 * MINUTE);
    tokens = await refreshed(tokens);
  }
  assert.equal(await statusWith(tokens), 200);
  server.moveClock(60 * 24 * 60 * MINUTE);
  assert.equal((await refresh(tokens)).status, 401);
});

test('signing out, here or elsewhere, applies at once', async () => {
  const { owner } = await createTeam(server);
  const lostPhone = await signIn(server, owner.email);
  await owner.post('/auth/sign-out-elsewhere');
  await assert.rejects(lostPhone.get('/cases'), { status: 401 });
  assert.deepEqual(await owner.get('/cases'), []);
  await owner.post('/auth/sign-out');
  await assert.rejects(owner.get('/cases'), { status: 401 });
  assert.equal((await refresh(owner)).status, 401);
});

test("a browser's refresh token is only ever in an HttpOnly, SameSite=Strict cookie", async () => {
  const asBrowser = { 'X-Token-Storage': 'cookie' };
  const signedIn = await post('/auth/verify', { token: (await requestCode(server, newEmail())).token }, asBrowser);
  const [cookie] = signedIn.headers.getSetCookie();
  assert.match(cookie, /HttpOnly; SameSite=Strict/);
  const Cookie = cookie.split(';')[0];

  const again = await post('/auth/refresh', {}, { ...asBrowser, Cookie });
  for (const { body } of [signedIn, again]) assert.deepEqual(Object.keys(body.data), ['accessToken']);
  assert.equal((await post('/auth/refresh', {}, { Cookie })).status, 401);
  assert.equal((await post('/auth/refresh', {}, asBrowser)).status, 401);
});

test('someone in two organisations must name a membership', async () => {
  const { owner } = await createTeam(server);
  const second = await owner.post('/organisations', { name: 'South Crew', displayName: 'Liv', timeZone: 'Europe/Paris' });
  await owner.post('/cases', { title: 'In the north' });
  await assert.rejects(owner.get('/cases', undefined, { 'X-Member-Id': '' }), { status: 400, code: 'membership_ambiguous' });
  assert.deepEqual(await owner.get('/cases', undefined, { 'X-Member-Id': second.id }), []);
});

test('the rate limit is per person, and says when to come back', async () => {
  const [eager, calm] = [await signIn(server), await signIn(server)];
  const replies = await Promise.all(Array.from({ length: 51 }, () => eager.request('GET', '/me')));
  const refused = replies.filter(({ status }) => status === 429);
  assert.equal(refused.length, 1);
  assert.ok(Number(refused[0].headers.get('Retry-After')) > 0);
  assert.equal(await statusWith(calm), 200);
});
