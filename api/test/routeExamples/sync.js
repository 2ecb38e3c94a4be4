export default async function ({ caseRecord }) {
  return {
    'POST /sync': { body: { reads: [{ route: '/cases/:id/notes', id: caseRecord.id, query: {}, rows: 10, held: 'AAAAAAAA' }] } },
    'POST /sync/cases': { body: { ids: [caseRecord.id], reads: [{ route: '/cases/:id/notes', rows: 10 }], characters: 1000 } },
    'POST /media/download-urls': { body: { ids: [caseRecord.id], variant: 'thumbnail' } },
    'GET /cases/for-offline': { query: `also=${caseRecord.id}` },
  };
}
