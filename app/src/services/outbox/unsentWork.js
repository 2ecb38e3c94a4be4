import { deviceStore } from '../device/deviceStore';
import { session } from '../session/session';

/** What this person has on the device and the server has not: for one membership, or else for all of theirs. */
export async function countUnsentWork(memberId) {
  const memberIds = memberId ? [memberId] : session.get().memberships.map(({ id }) => id);
  const count = async (name) => (await Promise.all(memberIds.map((id) => deviceStore(id, name).keys()))).flat().length;
  return { drafts: await count('drafts'), uploads: await count('uploads') };
}
