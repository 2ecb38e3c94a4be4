// What one organisation may take of the operator's mail server and disk.
import { randomUUID } from 'node:crypto';
import { memberErrors } from '@teamcase/domain/members';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { config } from '../../config.js';
import { masterKeyring } from '../../crypto/masterKey.js';
import { currentScope, inAccounts, now, takeTurn } from '../../db/scope.js';
import { CountedMail } from '../../models/accounts.js';
import { rowBytes, storedBytes } from '../../models/acrossOrganisations.js';

const DAY_MS = 24 * 3600_000;
const MB = 1024 * 1024;
// A tiny file still takes a folder, a row and previews.
const LEAST_FILE_BYTES = 64 * 1024;

const daysFromNow = (days) => new Date(now().getTime() + days * DAY_MS);

async function refuseBeyond({ allowanceHash, limit, refusal }) {
  takeTurn(allowanceHash);
  const where = { allowanceHash, createdAt: { [Op.gt]: daysFromNow(-1) } };
  const oldest = await CountedMail.findOne({ where, order: [['createdAt', 'DESC']], offset: limit - 1 });
  if (oldest) throw refusal({ limit, retryAfterSeconds: Math.ceil((oldest.createdAt - daysFromNow(-1)) / 1000) });
}

/**
 * Counts one mail against the day's allowance of the scope's organisation, and against any `others`, each `{ name, limit, refusal }`.
 * If one is used up it counts nothing, and throws a 429. Call it for every mail that an organisation causes, before sending or queueing.
 */
export async function allowMail(...others) {
  const own = { name: `organisation ${currentScope().orgId}`, limit: config.organisationMailsPerDay, refusal: memberErrors.tooManyMails };
  const allowances = [own, ...others]
    .filter(({ limit }) => limit < Infinity)
    .map(({ name, ...allowance }) => ({ ...allowance, allowanceHash: masterKeyring.hash('mail allowance', name) }));
  await inAccounts(async () => {
    for (const allowance of allowances) await refuseBeyond(allowance);
    for (const { allowanceHash } of allowances) CountedMail.insert({ id: randomUUID(), allowanceHash, createdAt: now() });
  });
}

/** Also those that a fast clock dated far ahead. */
export const forgetCountedMails = () =>
  inAccounts(() => CountedMail.destroy({ where: { createdAt: { [Op.notBetween]: [daysFromNow(-1), daysFromNow(1 / 24)] } } }));

/** Refuses a new file that the scope's organisation has no room for. Other uploaders wait from here until the commit. */
export async function allowFile(sizeBytes) {
  const { orgId } = currentScope();
  const megabytes = config.organisationStorageMb;
  if (megabytes === Infinity) return;
  takeTurn(`storage ${orgId}`);
  const total = (await storedBytes(orgId, LEAST_FILE_BYTES)) + Math.max(sizeBytes, LEAST_FILE_BYTES);
  if (total > megabytes * MB) throw memberErrors.storageFull({ megabytes });
}

// Measuring reads all of an organisation's rows, so it is repeated only when what was sent since could have used up the room.
const roomForRows = new LRUCache({ max: 10_000 });
const MOST_STORED_PER_BYTE_SENT = 8;
const ROW_OVERHEAD_BYTES = 512;
const MEASURE_FULL_EVERY_MS = 60_000;

/**
 * Refuses to add what was `sent` to an organisation whose rows take as much as its files may. A route's body is counted by itself, but
 * whatever stores more than its request holds, such as a copy of a template, must call this too.
 */
export async function allowRows(sent = {}) {
  const { orgId } = currentScope();
  const megabytes = config.organisationStorageMb;
  if (megabytes === Infinity) return;
  let room = roomForRows.get(orgId);
  if (!room || (room.isFull ? Math.abs(now() - room.measuredAt) > MEASURE_FULL_EVERY_MS : room.bytes < 0)) {
    const bytes = megabytes * MB - (await rowBytes(orgId));
    room = { bytes: Math.max(bytes, (megabytes * MB) / 20), isFull: bytes <= 0, measuredAt: now() };
    roomForRows.set(orgId, room);
  }
  if (room.isFull) throw memberErrors.storageFull({ megabytes });
  room.bytes -= (Buffer.byteLength(JSON.stringify(sent)) + ROW_OVERHEAD_BYTES) * MOST_STORED_PER_BYTE_SENT;
}
