import { randomUUID } from 'node:crypto';
import { memberErrors } from '@teamcase/domain/members';
import { authorise } from '@teamcase/domain/permissions';
import { LINK_LIFETIMES, linkState } from '@teamcase/domain/sharing';
import { config } from '../../config.js';
import { newToken } from '../../crypto/keyring.js';
import { hashToken, masterKeyring } from '../../crypto/masterKey.js';
import { now } from '../../db/scope.js';
import { Case, lockParentCases } from '../../models/case.js';
import { activeLinksBy, linksOfCase, ShareLink } from '../../models/shareLink.js';
import { recordActivity } from '../cases/activity.js';
import { lockCase, lockCaseOf } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';
import { isActiveMember } from '../team/members.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id);
const HOUR_MS = 3600_000;

const presentLink = ({ tokenHash, ...link }) => link;

export const announceLink = ({ id, caseId }) => announce({ type: 'shareLink', id, caseId });

export async function listShareLinks(caseId, { cursor, limit }) {
  const after = readCursor(cursor, CURSOR);
  const [, links] = await Promise.all([Case.get(caseId), linksOfCase(caseId, { after, limit: limit + 1 })]);
  return toPage(links.map(presentLink), limit, (link) => [link.createdAt, link.id]);
}

/**
 * The only time that the link's `url` is known: the token itself is not kept. With a `retryKey`, which is not kept either, the token
 * is a keyed hash of it, so a repeated request finds the same link and can give its `url` again.
 */
export async function createShareLink(member, caseId, { lifetime, includeMedia, retryKey }) {
  // Waits for a removal that is under way, which would not see this link and so leave it working.
  if (!(await isActiveMember(member.id))) throw memberErrors.membershipEnded();
  authorise(member, 'shareCase', await lockCase(caseId));
  const token = retryKey ? masterKeyring.hash('share link', `${member.id} ${caseId} ${retryKey}`) : newToken();
  const withUrl = (link) => ({ ...presentLink(link), url: `${config.publicUrl}/shared/${token}` });
  const earlier = retryKey && (await ShareLink.findOne({ where: { tokenHash: hashToken(token) } }));
  if (earlier) return withUrl(earlier);

  const link = ShareLink.insert({
    id: randomUUID(),
    caseId,
    tokenHash: hashToken(token),
    includeMedia,
    createdBy: member.id,
    createdAt: now(),
    expiresAt: new Date(now().getTime() + LINK_LIFETIMES[lifetime].hours * HOUR_MS),
  });
  recordActivity(member, caseId, 'link_created', { linkId: link.id, lifetime, includeMedia });
  announceLink(link);
  return withUrl(link);
}

function revoke(member, link) {
  if (linkState(link, now()) !== 'active') return link;
  recordActivity(member, link.caseId, 'link_revoked', { linkId: link.id });
  announceLink(link);
  return ShareLink.update(link, { revokedAt: now() });
}

export async function revokeShareLink(member, linkId) {
  const [caseRecord, link] = await lockCaseOf(ShareLink, linkId);
  authorise(member, 'manageShareLinks', caseRecord);
  return presentLink(revoke(member, link));
}

/** Ends the links of someone who is leaving, in the name of the `member` who removes them. */
export async function revokeLinksOf(member, leaverId) {
  const ids = (await activeLinksBy(leaverId)).map(({ id }) => id);
  // Read again once the cases are locked, since one may have been deleted, or a link revoked, meanwhile.
  await lockParentCases(ShareLink, ids);
  for (const link of await activeLinksBy(leaverId)) revoke(member, link);
}
