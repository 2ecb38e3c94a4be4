import { addressesSchema, copyCasesSchema, heldCasesQuerySchema, LINES_TYPE, syncSchema } from '@teamcase/domain/sync';
import * as z from 'zod';
import { Case } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendLines } from '../http/streaming.js';
import { signDownloads } from '../services/media/downloads.js';
import { answerReads } from '../services/sync/answerReads.js';
import { copyCases } from '../services/sync/copyCases.js';
import { listHeldCases } from '../services/sync/heldCases.js';

export default [
  route(
    'POST /sync',
    { summary: 'Make several reads, and get only what differs', body: syncSchema, bodyLimit: 512 * 1024, streams: true, onlyReads: true },
    ({ req, asMember, body }) => answerReads(req.app.locals.routes, asMember, body.reads)
  ),
  route(
    'POST /sync/cases',
    { summary: 'Make the same reads of many cases, as a stream', body: copyCasesSchema, produces: LINES_TYPE, streams: true, onlyReads: true },
    ({ req, res, asMember, body }) => sendLines(req, res, copyCases(req.app.locals.routes, asMember, body))
  ),
  route(
    'GET /cases/for-offline',
    {
      summary: 'My open cases and some others, with their revisions',
      query: heldCasesQuerySchema,
      reply: Case.extend({ revision: z.string() }).array(),
    },
    ({ member, query }) => listHeldCases(member, query)
  ),
  route('POST /media/download-urls', { summary: 'Get the addresses of several items', body: addressesSchema }, ({ body }) => signDownloads(body)),
];
