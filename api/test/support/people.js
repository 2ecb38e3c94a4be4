// People who use a running server through its HTTP API. `server` is `{ url, waitForMail(to, subjectPattern) }`.
import { randomBytes, randomUUID } from 'node:crypto';

export const newEmail = (name = 'person') => `${name.toLowerCase().replace(/\W/g, '')}.${randomUUID().slice(0, 8)}@example.com`;

// Each person has an address of their own, as they would in the field, so that the sign-in limit for one address is not shared.
const newIpAddress = () => `127.${[...randomBytes(3)].join('.')}`;

/** Resolves to `{ status, headers, body }`, with JSON parsed and anything else as a Buffer. An object `body` is sent as JSON. */
export async function send(server, method, path, body, headers = {}) {
  const isJson = body !== undefined && typeof body !== 'string' && !ArrayBuffer.isView(body);
  const response = await fetch(path.startsWith('http') ? path : server.url + path, {
    method,
    headers: { 'X-Forwarded-For': newIpAddress(), ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
    redirect: 'manual',
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJsonReply = response.headers.get('Content-Type')?.startsWith('application/json') && bytes.length > 0;
  return { status: response.status, headers: response.headers, body: isJsonReply ? JSON.parse(bytes) : bytes };
}

function dataOf({ status, body }) {
  if (!body.ok) throw Object.assign(new Error(`${status} ${body.error?.code}: ${body.error?.message}`), { status, ...body.error });
  return body.data;
}

/** Asks for a sign-in mail and reads it: `{ code, token, link }`. */
export async function requestCode(server, email) {
  const earlier = new Set(server.mails);
  dataOf(await send(server, 'POST', '/auth/request-code', { email }));
  const { subject, text } = await server.waitForMail(email.trim().toLowerCase(), /sign-in code/, (mail) => !earlier.has(mail));
  const [link, token] = /http\S+#token=(\S+)/.exec(text);
  return { code: /\d{6}/.exec(subject)[0], token, link };
}

/**
 * A signed-in person. `request` resolves to the whole reply; `get`, `post`, `put`, `patch` and `delete` resolve to its `data`, and
 * reject on failure. An access token that has expired is refreshed, since tests move the clock.
 */
export async function signIn(server, email = newEmail()) {
  const { code } = await requestCode(server, email);
  const person = { email, ...dataOf(await send(server, 'POST', '/auth/verify', { email, code })) };
  person.headers = () => ({ Authorization: `Bearer ${person.accessToken}`, ...(person.member && { 'X-Member-Id': person.member.id }) });
  person.request = async (method, path, body, headers) => {
    const attempt = () => send(server, method, path, body, { ...person.headers(), ...headers });
    const reply = await attempt();
    if (reply.body.error?.code !== 'not_signed_in') return reply;
    Object.assign(person, (await send(server, 'POST', '/auth/refresh', { refreshToken: person.refreshToken })).body.data);
    return attempt();
  };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    person[method] = async (path, body, headers) => dataOf(await person.request(method.toUpperCase(), path, body, headers));
  }
  return person;
}

const becomeMember = (person, member) => Object.assign(person, { member, id: member.id, name: member.displayName });

export async function addMember(server, owner, displayName, role = 'user') {
  const person = await signIn(server, newEmail(displayName));
  const invite = await owner.post('/invites', { email: person.email, role });
  return becomeMember(person, await person.post(`/invites/${invite.id}/accept`, { displayName }));
}

/**
 * A new organisation: `createTeam(server, { ada: 'admin', ben: 'user' })` resolves to `{ owner, ada, ben }`. Each is a signed-in person
 * with their Member as `member`, its `id`, and a `name` that is their key with a capital (the owner is Olivia).
 */
export async function createTeam(server, roles = {}, { name = 'North Crew', timeZone = 'UTC' } = {}) {
  const owner = await signIn(server, newEmail('olivia'));
  const team = { owner: becomeMember(owner, await owner.post('/organisations', { name, displayName: 'Olivia', timeZone })) };
  for (const [key, role] of Object.entries(roles)) team[key] = await addMember(server, owner, key[0].toUpperCase() + key.slice(1), role);
  return team;
}

/** Every record of a paged list. */
export async function readAll(person, path) {
  const records = [];
  for (let cursor = ''; cursor !== null;) {
    const reply = await person.request('GET', `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    records.push(...dataOf(reply));
    cursor = reply.body.nextCursor;
  }
  return records;
}
