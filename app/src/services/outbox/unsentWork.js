import { deviceStore } from '../device/deviceStore';
import { session } from '../session/session';
import { shelfOf } from './entries';
import { isWork } from './kinds';
import { oldShelfOf } from './oldDrafts';

/** What this person has on the device and the server has not: for one membership, or else for all of theirs. */
export async function countUnsentWork(memberId) {
  const memberIds = memberId ? [memberId] : session.get().memberships.map(({ id }) => id);
  const count = async (listOf) => (await Promise.all(memberIds.map(listOf))).flat().length;
  const changes = await count(async (id) => [
    ...(await shelfOf(id).entries()).filter(([, entry]) => isWork(entry)),
    ...(await oldShelfOf(id).keys()),
  ]);
  return { changes, uploads: await count(async (id) => (await deviceStore(id, 'uploads').entries()).filter(([, row]) => !row.cancelled)) };
}
