export default async function ({ owner }) {
  async function deleted(title) {
    const { id } = await owner.delete(`/cases/${(await owner.post('/cases', { title })).id}`);
    return { params: { id: (await owner.get(`/trash?recordId=${id}`))[0].id } };
  }
  return {
    'GET /trash': {},
    'POST /trash/:id/restore': await deleted('Deleted by mistake'),
    'DELETE /trash/:id': await deleted('Entered twice'),
    'DELETE /trash': { query: 'until=2020-01-01T00:00:00Z' },
  };
}
