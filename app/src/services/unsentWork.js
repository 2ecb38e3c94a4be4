import { deviceStore } from './deviceStore';
import { session } from './session';

async function countRows(name) {
  const shelves = await Promise.all(session.get().memberships.map(({ id }) => deviceStore(id, name).keys()));
  return shelves.flat().length;
}

/** What this person has on the device and the server has not, in all their organisations. */
export const countUnsentWork = async () => ({ drafts: await countRows('drafts'), uploads: await countRows('uploads') });
