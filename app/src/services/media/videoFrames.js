// The server decodes no video, so the first device that can play one sends a frame for its thumbnail.
import pLimit from 'p-limit';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { frameOf } from '../../platform/videoFrame';
import { connection } from '../network/connection';
import { http } from '../network/http';
import { newAddress, withoutAddresses } from './signedAddresses';

// The very first frame is often black.
const FRAME = { seconds: 1, edge: MEDIA_LIMITS.frameEdge };

const oneAtATime = pLimit(1);
const tried = new Set();

export const lacksFrame = ({ kind, state, hasThumbnail }) => kind === 'video' && state === 'ready' && !hasThumbnail;

/** Tries once for each video, or again after a lost connection. `onFramed` hears the item. A failure leaves the video its icon. */
export async function supplyFrame(id, onFramed) {
  if (!frameOf || tried.has(id)) return;
  tried.add(id);
  const send = async () => http.put(`/media/${id}/frame`, { jpeg: await frameOf(await newAddress(id, 'original'), FRAME) });
  try {
    onFramed(withoutAddresses(await oneAtATime(send)));
  } catch {
    if (!connection.isOnline()) tried.delete(id);
  }
}
