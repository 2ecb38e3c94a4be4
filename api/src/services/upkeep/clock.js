import { INVITE_LIFETIME_DAYS } from '@teamcase/domain/members';
import { Op } from 'sequelize';
import { inOrganisation } from '../../db/scope.js';
import { Invite } from '../../models/invite.js';
import { hadAccountsBy, organisationsWithPostdated, redateCases, redateShareLinks } from '../../models/postdated.js';
import { announce } from '../common/changes.js';

/** How far the clocks of two server processes may differ. A time further ahead than this was written by a clock that ran fast. */
export const CLOCK_SKEW_MS = 60_000;
export const MEND_EVERY_SECONDS = 60;

/** Brings back what a fast clock dated ahead: a case would stay on top of the list, and a link or invite would outlast its time. */
export async function mendPostdatedRecords() {
  const time = Date.now();
  const ahead = new Date(time + CLOCK_SKEW_MS);
  const latestExpiry = new Date(ahead.getTime() + INVITE_LIFETIME_DAYS * 24 * 3600_000);
  // The clock was corrected since the last run, so this is before all that was done after the correction.
  const to = new Date(time - 2 * MEND_EVERY_SECONDS * 1000);
  if (!(await hadAccountsBy(ahead))) return;

  for (const { id: orgId } of await organisationsWithPostdated(ahead, latestExpiry)) {
    await inOrganisation(orgId, async () => {
      for (const { id } of await redateCases(ahead, to)) announce({ type: 'case', id, caseId: id });
      redateShareLinks(ahead, to);
      const expiresAt = new Date(latestExpiry - CLOCK_SKEW_MS);
      await Invite.updateWhere({ expiresAt }, { where: { status: 'pending', expiresAt: { [Op.gt]: latestExpiry } } });
    });
  }
}
