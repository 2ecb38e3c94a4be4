import { caseExportSchema, taskExportSchema } from '@teamcase/domain/overview';
import { SHEET_TYPES } from '@teamcase/domain/sharing';
import { SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendDownload, signedFile } from '../http/streaming.js';
import { openList, signList } from '../services/exports/lists.js';
import { openOrganisationZip, signOrganisationZip } from '../services/exports/organisation.js';

const LISTS = {
  cases: { filter: caseExportSchema, order: 'newest first' },
  tasks: { filter: taskExportSchema, order: 'soonest first' },
};

function listRoutes(list, format) {
  const { filter, order } = LISTS[list];
  const subject = `${list} as ${format.toUpperCase()}`;
  return [
    route(`GET /${list}/${format}-url`, { summary: `Get a signed address for ${subject}`, query: filter, reply: SignedAddress }, ({ query }) =>
      signList(list, format, query)
    ),
    route(`GET /${list}/${format}`, signedFile(`The ${subject}, ${order}`, filter, SHEET_TYPES[format]), async ({ asMember, query, req, res }) =>
      sendDownload(req, res, await openList(asMember, list, format, query))
    ),
  ];
}

export default [
  ...Object.keys(LISTS).flatMap((list) => Object.keys(SHEET_TYPES).flatMap((format) => listRoutes(list, format))),
  route('GET /organisation/zip-url', { summary: 'Get a signed address for the whole organisation', reply: SignedAddress }, ({ member }) =>
    signOrganisationZip(member)
  ),
  route('GET /organisation/zip', signedFile('The whole organisation, with its files', undefined, 'application/zip'), async ({ asMember, req, res }) =>
    sendDownload(req, res, await openOrganisationZip(asMember))
  ),
];
