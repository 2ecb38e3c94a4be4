// The server decodes no video, so a video's thumbnail is made from a frame that the first device to play it sends.
import { errors, invalidField } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { currentScope } from '../../db/scope.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { Case } from '../../models/case.js';
import { MediaItem } from '../../models/mediaItem.js';
import { renderers } from './files.js';
import { isReady, presentMedia } from './items.js';
import { keepMade } from './previews.js';

const lacksFrame = (item) => !item.parts.thumbnail;

async function findVideo(member, mediaId) {
  const item = await MediaItem.get(mediaId);
  if (!isReady(item)) throw errors.notFound();
  authorise(member, 'addToCase', await Case.get(item.caseId));
  if (item.kind !== 'video') throw invalidField('jpeg', 'Only a video takes a frame.');
  return item;
}

async function keepFrame(keyring, item, jpeg) {
  const made = await renderers.quick
    .run('previews', { mimeType: 'image/jpeg' }, [jpeg])
    .catch((error) => (error instanceof OverLimit ? null : Promise.reject(error)));
  if (!made) throw invalidField('jpeg', 'The frame is not a picture that can be read.');
  return keepMade(keyring, item, { ...made, taken: null }, lacksFrame);
}

export async function receiveFrame(asMember, mediaId, jpeg) {
  const [item, keyring] = await asMember(async (member) => [await findVideo(member, mediaId), currentScope().keyring]);
  const current = lacksFrame(item) ? await keepFrame(keyring, item, jpeg) : item;
  return asMember(() => presentMedia(current));
}
