import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import * as z from 'zod';
import { enqueueInTurn } from '../../db/jobQueue.js';
import { asSystem, currentScope, inOrganisation, now } from '../../db/scope.js';
import { laneFor } from '../../gateways/renderer/index.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { chooseCover, filesLeftUnprepared, MediaItem } from '../../models/mediaItem.js';
import { Organisation } from '../../models/organisation.js';
import { lockCaseOf } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';
import { keyOfPart, readVariant, recordParts, renderers, storeVariant } from './files.js';
import { announceMedia, unlessDeleted } from './items.js';
import { discardFiles } from './removal.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const previewJob = (lane) => `make-${lane}-previews`;

const RESUMED_AT_ONCE = 100;

const workFor = ({ kind }) => (kind === 'video' ? 'video' : 'previews');

export const needsPreparing = (mimeType) => laneFor(mimeType) !== null;

export const expectPreviews = (item) => renderers[laneFor(item.mimeType)]?.warmUp(workFor(item));

export async function requestPreviews(item, lane = laneFor(item.mimeType)) {
  if (item.preparing) await enqueueInTurn(previewJob(lane), { orgId: item.orgId, mediaId: item.id });
}

/** For files whose job has given up, and those that an upgrade has left to prepare. A few at a time, so that new uploads get their turn. */
export async function resumePreparing() {
  for (const { id, orgId } of await asSystem(() => filesLeftUnprepared(RESUMED_AT_ONCE))) {
    await inOrganisation(orgId, async () => requestPreviews(await MediaItem.get(id))).catch(unlessDeleted);
  }
}

/** Safe to run twice, and for an item that has been deleted. */
export async function makePreviews(lane, { orgId, mediaId }) {
  const [item, keyring] = await inOrganisation(orgId, async () => [await MediaItem.find(mediaId), currentScope().keyring]);
  if (!item?.preparing) return;
  let made;
  try {
    made = await renderers[lane].run(workFor(item), { mimeType: item.mimeType }, readVariant(keyring, item, 'original'));
  } catch (error) {
    if (!(error instanceof OverLimit)) throw error;
    // The slow lane has more room. A file that outgrows that too is kept as it is.
    if (lane === 'quick') return inOrganisation(orgId, () => requestPreviews(item, 'slow'));
  }
  await keepMade(keyring, item, { ...made, preparing: false }, (stored) => stored.preparing).catch(unlessDeleted);
}

/** Stores what a renderer made of an item, if that `stillWants` it by then, and resolves to the item. Call it outside any scope. */
export async function keepMade(keyring, item, { preview, thumbnail, clientCopy, taken, ...facts }, stillWants) {
  const parts = {};
  // One after the other: if deleting the item makes one of them fail, the other must not arrive afterwards and stay behind.
  for (const [variant, bytes] of Object.entries({ preview, thumbnail, clientCopy })) {
    if (bytes) parts[variant] = await storeVariant(keyring, item, variant, bytes);
  }

  async function record() {
    const [caseRecord, stored] = await lockCaseOf(MediaItem, item.id);
    if (stored.storageKey !== item.storageKey || !stillWants(stored)) return stored;
    await discardFiles(Object.keys(parts).flatMap((variant) => stored.parts[variant]?.map((part) => keyOfPart(stored, part)) ?? []));
    // Devices date a video by its file, which is often the day that it was copied.
    const capturedAt = (!stored.captureTimeKnown || stored.kind === 'video') && (await momentOf(taken));
    const saved = MediaItem.update(stored, {
      ...facts,
      ...(capturedAt && { capturedAt, captureTimeKnown: true }),
      parts: { ...stored.parts, ...parts },
    });
    chooseCover(caseRecord.id);
    announceMedia(saved);
    announce({ type: 'case', id: caseRecord.id, caseId: caseRecord.id });
    return saved;
  }
  return recordParts(item, Object.values(parts).flat(), () => inOrganisation(item.orgId, record));
}

const cameraTime = z.iso.datetime({ local: true }).refine((time) => time >= '1900');

// Many cameras note no time zone, and the organisation's is then the best guess. A clock that was never set, or is far ahead, is ignored.
async function momentOf(taken) {
  if (!cameraTime.safeParse(taken?.time).success) return null;
  const moment = taken.offset ? dayjs(taken.time + taken.offset) : dayjs.tz(taken.time, (await Organisation.get(currentScope().orgId)).timeZone);
  return moment.isBefore(dayjs(now()).add(1, 'day')) ? moment.toDate() : null;
}
