import { importChoicesSchema, newImportSchema } from '@teamcase/domain/imports';
import { SHEET_TYPES } from '@teamcase/domain/sharing';
import { readUpload } from '../http/fileTransfer.js';
import { Import, ImportPreview } from '../http/importSchemas.js';
import { SignedAddress } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { sendDownload } from '../http/streaming.js';
import * as imports from '../services/imports/imports.js';

const withChoices = (summary, reply) => ({ summary, body: importChoicesSchema, streams: true, reply });

export default [
  route(
    'POST /imports',
    { summary: "Send a spreadsheet's bytes, to import them as cases", query: newImportSchema, streams: true, status: 201, reply: Import },
    ({ asMember, query, req }) => imports.createImport(asMember, query, readUpload(req))
  ),
  route('GET /imports', { summary: 'List the last 50 imports that were run', reply: Import.array() }, ({ member }) => imports.listImports(member)),
  route('GET /imports/:id', { summary: 'Read an import and its progress', reply: Import }, ({ member, params }) =>
    imports.getImport(member, params.id)
  ),
  route('POST /imports/:id/preview', withChoices('See what an import would do', ImportPreview), ({ asMember, params, body }) =>
    imports.previewImport(asMember, params.id, body)
  ),
  route('POST /imports/:id/run', withChoices('Start an import', Import), ({ asMember, params, body }) =>
    imports.runImport(asMember, params.id, body)
  ),
  route('POST /imports/:id/undo', { summary: "Move an import's cases to the trash", reply: Import }, ({ member, params }) =>
    imports.undoImport(member, params.id)
  ),
  route('DELETE /imports/:id', { summary: 'Discard an import that was not run', reply: Import }, ({ member, params }) =>
    imports.discardImport(member, params.id)
  ),
  route('GET /imports/:id/left-out-url', { summary: 'Get a signed address for the rows left out', reply: SignedAddress }, ({ member, params }) =>
    imports.signLeftOut(member, params.id)
  ),
  route(
    'GET /imports/:id/left-out',
    { summary: 'The rows that were left out, with the reasons', access: 'signed', streams: true, produces: SHEET_TYPES.xlsx },
    async ({ asMember, params, req, res }) =>
      sendDownload(req, res, { ...(await imports.openLeftOut(asMember, params.id)), mimeType: SHEET_TYPES.xlsx })
  ),
];
