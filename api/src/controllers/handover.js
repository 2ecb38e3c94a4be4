import { reportSchema } from '@teamcase/domain/reports';
import { audienceSchema } from '@teamcase/domain/sharing';
import { REPORT_HEADERS } from '../http/pages.js';
import { SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendChunks, sendDownload, signedFile } from '../http/streaming.js';
import { signReport, signZip } from '../services/handover/addresses.js';
import { openPdfReport, openReport } from '../services/handover/report.js';
import { openZip } from '../services/handover/zip.js';

export default [
  route(
    'GET /cases/:id/report-url',
    { summary: "Get a signed address for a case's report, as a page or a PDF", query: reportSchema, reply: SignedAddress },
    ({ params, query }) => signReport(params.id, query)
  ),
  route(
    'GET /cases/:id/report',
    signedFile("A case's print-ready report", audienceSchema, 'text/html'),
    async ({ asMember, params, query, req, res }) => sendChunks(req, res, REPORT_HEADERS, await openReport(asMember, params.id, query))
  ),
  route(
    'GET /cases/:id/pdf',
    signedFile("A case's report as a PDF", audienceSchema, 'application/pdf'),
    async ({ asMember, params, query, req, res }) => sendDownload(req, res, await openPdfReport(asMember, params.id, query))
  ),
  route(
    'GET /cases/:id/zip-url',
    { summary: "Get a signed address for a case's ZIP", query: audienceSchema, reply: SignedAddress },
    ({ params, query }) => signZip(params.id, query)
  ),
  route(
    'GET /cases/:id/zip',
    signedFile("A case's report, files and data", audienceSchema, 'application/zip'),
    async ({ asMember, params, query, req, res }) => sendDownload(req, res, await openZip(asMember, params.id, query))
  ),
];
