import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import * as z from 'zod';
import { enqueueInTurn } from '../../db/jobQueue.js';
import { currentScope, inOrganisation, now } from '../../db/scope.js';
import { laneFor } from '../../gateways/renderer/index.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { chooseCover, MediaItem } from '../../models/mediaItem.js';
import { Organisation } from '../../models/organisation.js';
import { lockCaseOf } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';
import { readVariant, recordParts, renderers, storePart } from './files.js';
import { announceMedia, unlessDeleted } from './items.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const previewJob = (lane) => `make-${lane}-previews`;

export const expectPreviews = (item) => renderers[laneFor(item.mimeType)]?.warmUp('previews');

export async function requestPreviews(item, lane = laneFor(item.mimeType)) {
  if (lane && !item.parts.thumbnail) await enqueueInTurn(previewJob(lane), { orgId: item.orgId, mediaId: item.id });
}

async function render(lane, keyring, item) {
  try {
    return await renderers[lane].run('previews', { mimeType: item.mimeType }, readVariant(keyring, item, 'original'));
  } catch (error) {
    if (!(error instanceof OverLimit)) throw error;
    // The slow lane has more room. A file that outgrows that too is kept without a picture.
    if (lane === 'quick') await inOrganisation(item.orgId, () => requestPreviews(item, 'slow'));
    return null;
  }
}

/** Safe to run twice, and for an item that has been deleted. */
export async function makePreviews(lane, { orgId, mediaId }) {
  const [item, keyring] = await inOrganisation(orgId, async () => [await MediaItem.find(mediaId), currentScope().keyring]);
  if (item?.state !== 'ready' || item.parts.thumbnail) return;

  const pictures = await render(lane, keyring, item);
  if (!pictures) return;
  // One after the other: if deleting the item makes one of them fail, the other must not arrive afterwards and stay behind.
  const preview = await storePart(keyring, item, 'preview', pictures.preview);
  const thumbnail = await storePart(keyring, item, 'thumbnail', pictures.thumbnail);

  const record = async () => {
    const [caseRecord, stored] = await lockCaseOf(MediaItem, mediaId);
    if (stored.storageKey !== item.storageKey || stored.parts.thumbnail) return stored;
    const capturedAt = !stored.captureTimeKnown && (await momentOf(pictures.taken));
    const saved = MediaItem.update(stored, {
      ...(capturedAt && { capturedAt, captureTimeKnown: true }),
      width: pictures.width,
      height: pictures.height,
      parts: { ...stored.parts, preview: [preview], thumbnail: [thumbnail] },
    });
    chooseCover(caseRecord.id);
    announceMedia(saved);
    announce({ type: 'case', id: caseRecord.id, caseId: caseRecord.id });
    return saved;
  };
  await recordParts(item, [preview, thumbnail], () => inOrganisation(orgId, record)).catch(unlessDeleted);
}

const cameraTime = z.iso.datetime({ local: true }).refine((time) => time >= '1900');

// Many cameras note no time zone, and the organisation's is then the best guess. A clock that was never set, or is far ahead, is ignored.
async function momentOf(taken) {
  if (!cameraTime.safeParse(taken?.time).success) return null;
  const moment = taken.offset ? dayjs(taken.time + taken.offset) : dayjs.tz(taken.time, (await Organisation.get(currentScope().orgId)).timeZone);
  return moment.isBefore(dayjs(now()).add(1, 'day')) ? moment.toDate() : null;
}
