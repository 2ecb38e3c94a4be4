import { randomUUID } from 'node:crypto';
import { inOrganisation, takeTurn } from '../../db/scope.js';
import { pushGateway } from '../../gateways/push.js';
import { logFault } from '../../support/log.js';
import { DeviceToken } from '../../models/deviceToken.js';
import { claimUnpushed, locateUnpushed } from '../../models/notification.js';
import { readPrefs } from '../../models/notificationPrefs.js';

/** A session has one token for each membership. The toggles belong to the member, so that all their devices agree. */
export async function registerDevice(member, sessionId, { pushToken, platform }) {
  takeTurn(`device ${sessionId}`);
  const earlier = await DeviceToken.findOne({ where: { sessionId, memberId: member.id } });
  const device = { id: earlier?.id ?? randomUUID(), memberId: member.id, pushToken, platform };
  if (earlier) DeviceToken.update(earlier, device);
  else DeviceToken.insert({ ...device, sessionId });
  return { ...device, prefs: await readPrefs(member.id) };
}

export async function unregisterDevice(member, sessionId) {
  await DeviceToken.destroy({ where: { memberId: member.id, sessionId } });
}

/** Wakes each device at most once for all that is new. One that cannot be reached still collects it when its app opens. */
export async function wakeDevices() {
  for (const { orgId } of await locateUnpushed()) {
    const devices = await inOrganisation(orgId, async () => {
      const memberIds = new Set((await claimUnpushed()).map(({ memberId }) => memberId));
      return DeviceToken.findAll({ where: { memberId: [...memberIds] } });
    });
    for (const { pushToken, platform, memberId } of devices) {
      await pushGateway.wake({ pushToken, platform, memberId }).catch((error) => logFault('a push', error));
    }
  }
}
