export default ({ caseRecord }) => ({
  'GET /sites/suggestions': { query: 'field=locationText&q=depot' },
  'GET /cases/:id/site-history': { params: { id: caseRecord.id } },
});
