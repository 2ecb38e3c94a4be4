import {
  markMediaSchema,
  MEDIA_LIMITS,
  mediaQuerySchema,
  mediaVariantSchema,
  moveMediaSchema,
  newMediaSchema,
  pageSchema,
  updateMediaSchema,
  videoFrameSchema,
} from '@teamcase/domain/media';
import { readUpload, sendFile } from '../http/fileTransfer.js';
import { MediaItem, SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { openMedia, signDownload } from '../services/media/downloads.js';
import { getMedia, listMedia, markMedia, moveMedia, updateMedia } from '../services/media/items.js';
import { openPage, signPage } from '../services/media/pages.js';
import { deleteMedia } from '../services/media/removal.js';
import { receiveContent, startUpload } from '../services/media/uploads.js';
import { receiveFrame } from '../services/media/videoFrames.js';

// Holds the largest markup twice, as an edit with `previous` does.
const bodyLimit = 256 * 1024;

export default [
  route(
    'GET /cases/:id/media',
    { summary: "A case's photos and files, newest first", query: mediaQuerySchema, paged: true, reply: MediaItem },
    ({ params, query }) => listMedia(params.id, query)
  ),
  route(
    'POST /cases/:id/media',
    { summary: 'Start an upload, or learn how far it got', body: newMediaSchema, bodyLimit, status: 201, reply: MediaItem },
    ({ member, params, body }) => startUpload(member, params.id, body)
  ),
  route(
    'PUT /media/:id/content',
    { summary: "Send a file's bytes: all, or a part with Content-Range", streams: true, reply: MediaItem },
    ({ asMember, params, req }) => receiveContent(asMember, params.id, readUpload(req))
  ),
  route('POST /cases/:id/media/move', { summary: 'Move items into a folder, or out of theirs', body: moveMediaSchema }, ({ member, params, body }) =>
    moveMedia(member, params.id, body)
  ),
  route('POST /cases/:id/media/mark', { summary: 'Mark items internal, or take the mark off', body: markMediaSchema }, ({ member, params, body }) =>
    markMedia(member, params.id, body)
  ),
  route('GET /media/:id', { summary: 'Read a media item', reply: MediaItem }, ({ member, params }) => getMedia(member, params.id)),
  route(
    'PATCH /media/:id',
    { summary: "Change an item's caption, markup, folder or task", body: updateMediaSchema, bodyLimit, reply: MediaItem },
    ({ member, params, body }) => updateMedia(member, params.id, body)
  ),
  route('DELETE /media/:id', { summary: 'Move an item to the trash, or cancel an upload', reply: MediaItem }, ({ member, params }) =>
    deleteMedia(member, params.id)
  ),
  route(
    'GET /media/:id/download-url',
    { summary: 'Get an address that lasts five minutes', query: mediaVariantSchema, reply: SignedAddress },
    ({ params, query }) => signDownload(params.id, query.variant)
  ),
  route(
    'PUT /media/:id/frame',
    {
      summary: 'Give a video that has no thumbnail one of its frames',
      body: videoFrameSchema,
      bodyLimit: MEDIA_LIMITS.frameBytes,
      streams: true,
      reply: MediaItem,
    },
    ({ asMember, params, body }) => receiveFrame(asMember, params.id, Buffer.from(body.jpeg, 'base64'))
  ),
  route(
    'GET /media/:id/page-url',
    { summary: "Get a signed address for a PDF's page", query: pageSchema, reply: SignedAddress },
    ({ params, query }) => signPage(params.id, query.page)
  ),
  route(
    'GET /media/:id/page',
    { summary: "A PDF's page as a picture", query: pageSchema, access: 'signed', streams: true, produces: 'image/jpeg' },
    async ({ asMember, params, query, res }) => void res.type('image/jpeg').send(await openPage(asMember, params.id, query.page))
  ),
  route(
    'GET /files/:id/:variant',
    { summary: 'Download a file through its signed address', access: 'signed', streams: true },
    async ({ asMember, params, req, res }) => sendFile(req, res, await asMember(() => openMedia(params.id, params.variant)))
  ),
];
