import { seal, unseal } from '../platform/sealing';
import { storage } from '../platform/storage';

const FORMAT = 1;

// Sealing takes time, so without a queue an earlier write could land after a later one, or after a wipe.
let lastStep = Promise.resolve();
function inTurn(step) {
  const result = lastStep.then(step);
  lastStep = result.catch(() => {});
  return result;
}

async function decode(row, stored) {
  const text = stored && (await unseal(row, stored));
  const envelope = text ? JSON.parse(text) : null;
  return envelope?.format === FORMAT ? envelope.value : null;
}

function openShelf(prefix) {
  const listRows = async () => (await storage.getAllKeys()).filter((row) => row.startsWith(prefix));
  const keyOf = (row) => row.slice(prefix.length);

  async function readRows(rows) {
    const stored = rows.length ? await storage.getMany(rows) : {};
    const entries = await Promise.all(rows.map(async (row) => [keyOf(row), await decode(row, stored[row])]));
    return entries.filter(([, value]) => value !== null);
  }

  return {
    get: (key) => inTurn(async () => decode(prefix + key, await storage.getItem(prefix + key))),
    set: (key, value) => inTurn(async () => storage.setItem(prefix + key, await seal(prefix + key, JSON.stringify({ format: FORMAT, value })))),
    remove: (key) => inTurn(() => storage.removeItem(prefix + key)),
    keys: () => inTurn(async () => (await listRows()).map(keyOf)),
    entries: (keys) => inTurn(async () => readRows(keys ? keys.map((key) => prefix + key) : await listRows())),
    clear: () => inTurn(async () => storage.removeMany(await listRows())),
  };
}

/** JSON values of one membership, under a name such as 'drafts'. On phones values are sealed; keys are not, so they hold ids only. */
export const deviceStore = (memberId, name) => openShelf(`member/${memberId}/${name}/`);

/** Values that belong to the device and to no membership. */
export const deviceSettings = openShelf('device/');
