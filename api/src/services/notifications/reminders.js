import { dueDateToRemind } from '@teamcase/domain/notifications';
import { inOrganisation } from '../../db/scope.js';
import { insertReminders, locateOwedReminders, timeZonesInUse } from '../../models/notification.js';
import { announceNotifications } from './occasions.js';

/**
 * Records every reminder that is owed and not yet sent. It remembers nothing between runs, so it catches up after a restart, and
 * also reminds of a task that became due tomorrow only after 09:00.
 */
export async function sendDueReminders() {
  const moment = new Date();
  const zones = (await timeZonesInUse()).map(({ timeZone }) => ({ timeZone, dueDate: dueDateToRemind(timeZone, moment) }));
  for (const { orgId, dueDate } of await locateOwedReminders(zones.filter((zone) => zone.dueDate))) {
    await inOrganisation(orgId, async () => {
      for (const memberId of new Set((await insertReminders(dueDate)).map((row) => row.memberId))) announceNotifications(memberId);
    });
  }
}
