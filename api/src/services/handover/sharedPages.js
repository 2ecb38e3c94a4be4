// What a share link opens. Each request checks the link anew, so Revoke, or a mark, also ends the addresses of files on a page that is still open.
import { seenByClient } from '@teamcase/domain/clientView';
import { errors } from '@teamcase/domain/errors';
import { MEDIA_VARIANTS } from '@teamcase/domain/media';
import { linkState, sharingErrors } from '@teamcase/domain/sharing';
import { hashToken } from '../../crypto/masterKey.js';
import { asSystem, inOrganisation, now } from '../../db/scope.js';
import { MediaItem } from '../../models/mediaItem.js';
import { countView, locateLink } from '../../models/shareLink.js';
import { renderCasePage } from '../../views/casePage.js';
import { openVariantForClients } from '../media/downloads.js';
import { placesOf } from './internalMarks.js';
import { announceLink } from './shareLinks.js';
import { readDossier } from './dossier.js';

const throughLink = (token, work) =>
  asSystem(async () => {
    const link = await locateLink(hashToken(token));
    if (!link || linkState(link, now()) !== 'active') throw sharingErrors.linkUnavailable();
    return inOrganisation(link.orgId, () => work(link));
  });

export async function renderSharedPage(token, { counts }) {
  const [{ contents, stored, logo }, { expiresAt }] = await throughLink(token, async (link) => {
    const dossier = await readDossier(link.caseId, { audience: 'client', includeMedia: link.includeMedia });
    if (counts) {
      countView(link.id);
      announceLink(link);
    }
    return [dossier, link];
  });
  const address = (file, variant) => `/shared/${token}/files/${file.id}/${variant}`;
  return renderCasePage(contents, {
    expiresAt,
    logo,
    pictureOf: (file, variant) => stored.get(file.id)[variant] && address(file, variant),
    linkTo: (file) => stored.get(file.id).download && address(file, file.kind === 'image' ? 'preview' : 'original'),
  });
}

export const openSharedFile = (token, mediaId, variant) =>
  throughLink(token, async (link) => {
    const item = link.includeMedia && (await MediaItem.find(mediaId));
    if (!item || item.caseId !== link.caseId || !MEDIA_VARIANTS.includes(variant)) throw errors.notFound();
    if (seenByClient({ ...(await placesOf(item)), media: [item] }).media.length === 0) throw errors.notFound();
    return openVariantForClients(item, variant);
  });
