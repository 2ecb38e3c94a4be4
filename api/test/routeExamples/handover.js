import { randomUUID } from 'node:crypto';

export default async function ({ owner, caseRecord }) {
  const ofCase = { params: { id: caseRecord.id } };
  const newLink = { lifetime: '24h', includeMedia: true };
  const link = await owner.post(`/cases/${caseRecord.id}/share-links`, newLink);
  const token = link.url.split('/').at(-1);
  const forClient = { ...ofCase, query: 'audience=client' };
  return {
    'GET /cases/:id/share-links': ofCase,
    'POST /cases/:id/share-links': { ...ofCase, body: newLink },
    'DELETE /share-links/:id': { params: { id: link.id } },
    'GET /cases/:id/link-preview-url': { ...ofCase, query: 'includeMedia=true' },
    'GET /cases/:id/link-preview': { ...ofCase, query: 'includeMedia=true' },
    'GET /shared/:token': { params: { token } },
    'GET /shared/:token/files/:id/:variant': { params: { token, id: randomUUID(), variant: 'thumbnail' } },
    'GET /cases/:id/report-url': forClient,
    'GET /cases/:id/report': forClient,
    'GET /cases/:id/pdf': forClient,
    'GET /cases/:id/zip-url': forClient,
    'GET /cases/:id/zip': forClient,
  };
}
