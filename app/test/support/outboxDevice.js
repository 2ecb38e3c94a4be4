import { connection } from '../../src/services/network/connection';
import { openOutbox } from '../../src/services/outbox/outbox';
import { signIn, signOut } from '../../src/services/session/session';
import { removeStoredRows } from './storedRows';

const realFetch = global.fetch;
const PATIENCE_MS = 30_000;

/** Each write takes the next of `faults`: 'loseRequest', 'loseReply', 'serverFault' (after storing it), or null to get through. */
export const link = { online: true, faults: [] };
const underWay = new Set();

async function faultyFetch(url, options) {
  const fault = options.method && options.method !== 'GET' && !url.includes('/auth/') && link.faults.shift();
  if (!link.online || fault === 'loseRequest') throw new TypeError('Network request failed');
  const response = await realFetch(url, options);
  if (fault === 'serverFault') return Response.json({ ok: false, error: { code: 'database_unavailable', message: 'Try again.' } }, { status: 503 });
  if (!link.online || fault === 'loseReply') throw new TypeError('Network request failed');
  return response;
}

global.fetch = (...request) => {
  const exchange = faultyFetch(...request).finally(() => underWay.delete(exchange));
  underWay.add(exchange);
  return exchange;
};

export async function until(isSo) {
  for (const start = performance.now(); !isSo(); await new Promise((resolve) => setTimeout(resolve, 2))) {
    if (performance.now() - start > PATIENCE_MS) throw new Error(`Still not so: ${isSo}`);
  }
}

let device;

/** An outbox without screens, for a person who has signed in. `seen(id)` is the newest copy of a record that the device knows. */
export async function startDevice({ id: memberId, email }) {
  await signIn({ email, code: (await backend.requestCode(email)).code });
  const records = new Map();
  const see = (record) => records.get(record.id)?.version > record.version || records.set(record.id, record);
  const put = { task: see, case: see, note: see, media: see, signature: see, answers: ({ items }) => items.forEach(see) };
  const open = () => openOutbox(memberId, { put, remove: { case() {} }, refresh: { cases() {}, team() {} } });
  device = {
    memberId,
    outbox: await open(),
    see,
    seen: (id) => records.get(id),
    idle: () => until(() => underWay.size === 0 && device.outbox.list().every(({ state }) => state === 'draft' || state === 'refused')),
    async setOnline(online) {
      link.online = online;
      while ((await connection.check()) !== online);
    },
    /** Requests that are under way may still arrive, but nobody hears their replies. */
    async restart() {
      device.outbox.close();
      device.outbox = await open();
    },
  };
  return device;
}

afterEach(async () => {
  device.outbox.close();
  link.faults = [];
  await device.setOnline(true);
  await backend.reset();
  await signOut();
  await removeStoredRows();
});
