import { caseFilterSchema } from '@teamcase/domain/cases';
import { reportSchema } from '@teamcase/domain/reports';
import { audienceSchema } from '@teamcase/domain/sharing';
import { taskFilterSchema } from '@teamcase/domain/tasks';
import { REPORT_HEADERS } from '../http/pages.js';
import { SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendChunks, sendDownload } from '../http/streaming.js';
import { signCsv, signReport, signZip } from '../services/handover/addresses.js';
import { openCasesCsv, openTasksCsv } from '../services/handover/csv.js';
import { openPdfReport, openReport } from '../services/handover/report.js';
import { openZip } from '../services/handover/zip.js';

const caseFilter = caseFilterSchema.omit({ sort: true });
const signed = (summary, query, produces) => ({ summary, query, produces, access: 'signed', streams: true });

export default [
  route(
    'GET /cases/:id/report-url',
    { summary: "Get a signed address for a case's report, as a page or a PDF", query: reportSchema, reply: SignedAddress },
    ({ params, query }) => signReport(params.id, query)
  ),
  route('GET /cases/:id/report', signed("A case's print-ready report", audienceSchema, 'text/html'), async ({ asMember, params, query, req, res }) =>
    sendChunks(req, res, REPORT_HEADERS, await openReport(asMember, params.id, query))
  ),
  route('GET /cases/:id/pdf', signed("A case's report as a PDF", audienceSchema, 'application/pdf'), async ({ asMember, params, query, req, res }) =>
    sendDownload(req, res, await openPdfReport(asMember, params.id, query))
  ),
  route(
    'GET /cases/:id/zip-url',
    { summary: "Get a signed address for a case's ZIP", query: audienceSchema, reply: SignedAddress },
    ({ params, query }) => signZip(params.id, query)
  ),
  route(
    'GET /cases/:id/zip',
    signed("A case's report, files and data", audienceSchema, 'application/zip'),
    async ({ asMember, params, query, req, res }) => sendDownload(req, res, await openZip(asMember, params.id, query))
  ),
  route('GET /cases/csv-url', { summary: 'Get a signed address for cases as CSV', query: caseFilter, reply: SignedAddress }, ({ query }) =>
    signCsv('cases', query)
  ),
  route('GET /cases/csv', signed('Cases as CSV, newest first', caseFilter, 'text/csv'), async ({ asMember, query, req, res }) =>
    sendDownload(req, res, await openCasesCsv(asMember, query))
  ),
  route('GET /tasks/csv-url', { summary: 'Get a signed address for open tasks as CSV', query: taskFilterSchema, reply: SignedAddress }, ({ query }) =>
    signCsv('tasks', query)
  ),
  route('GET /tasks/csv', signed('Open tasks as CSV, soonest first', taskFilterSchema, 'text/csv'), async ({ asMember, query, req, res }) =>
    sendDownload(req, res, await openTasksCsv(asMember, query))
  ),
];
