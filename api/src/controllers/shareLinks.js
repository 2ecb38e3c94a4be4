import { pageQuerySchema } from '@teamcase/domain/fields';
import { linkPreviewSchema, newShareLinkSchema } from '@teamcase/domain/sharing';
import { sendFile } from '../http/fileTransfer.js';
import { PAGE_HEADERS, REPORT_HEADERS, sendNotice, UNLISTED } from '../http/pages.js';
import { ShareLink, SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendChunks } from '../http/streaming.js';
import { openLinkPreview, signLinkPreview } from '../services/handover/linkPreview.js';
import { openSharedFile, renderSharedPage } from '../services/handover/sharedPages.js';
import { createShareLink, listShareLinks, revokeShareLink } from '../services/handover/shareLinks.js';

/** Expired, revoked and unknown links all get the same page. */
const forVisitors = (handle) => (request) =>
  handle(request).catch((error) => {
    if (error.code !== 'link_unavailable') throw error;
    sendNotice(request.res, error.status, error.message, 'Ask the person who sent it for a new one.');
  });

export default [
  route(
    'GET /cases/:id/share-links',
    { summary: "A case's share links, newest first", query: pageQuerySchema, paged: true, reply: ShareLink },
    ({ params, query }) => listShareLinks(params.id, query)
  ),
  route(
    'POST /cases/:id/share-links',
    { summary: 'Create a share link. Only this reply holds its url', body: newShareLinkSchema, status: 201, reply: ShareLink },
    ({ member, params, body }) => createShareLink(member, params.id, body)
  ),
  route('DELETE /share-links/:id', { summary: 'Revoke a share link', reply: ShareLink }, ({ member, params }) => revokeShareLink(member, params.id)),
  route(
    'GET /cases/:id/link-preview-url',
    { summary: 'Get a signed address for what a share link would show', query: linkPreviewSchema, reply: SignedAddress },
    ({ params, query }) => signLinkPreview(params.id, query)
  ),
  route(
    'GET /cases/:id/link-preview',
    { summary: 'What a share link would show', query: linkPreviewSchema, access: 'signed', streams: true, produces: 'text/html' },
    async ({ asMember, params, query, req, res }) => sendChunks(req, res, REPORT_HEADERS, await openLinkPreview(asMember, params.id, query))
  ),
  route(
    'GET /shared/:token',
    { summary: 'The page that a share link opens', access: 'public', produces: 'text/html' },
    forVisitors(async ({ params, req, res }) => {
      const page = await renderSharedPage(params.token, { counts: req.method === 'GET' });
      res.set(PAGE_HEADERS).send(page);
    })
  ),
  route(
    'GET /shared/:token/files/:id/:variant',
    { summary: 'A file on a shared page', access: 'public', produces: '*/*' },
    forVisitors(async ({ params, req, res }) => sendFile(req, res.set(UNLISTED), await openSharedFile(params.token, params.id, params.variant)))
  ),
];
