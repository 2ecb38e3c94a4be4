export default async function ({ owner, colleague }) {
  const { id: caseId } = await owner.post('/cases', { title: 'Monthly pump check' });
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Read the gauges', assigneeMemberId: colleague.id, dueDate: '2090-01-30' });
  const rhythm = { every: 1, unit: 'month', firstDate: '2090-01-31', untilDate: '2091-01-31', leadDays: 7 };
  const ofSchedule = { params: { id: (await owner.post('/schedules', { caseId, ...rhythm })).id } };
  return {
    'GET /planner/tasks': { query: 'from=2090-01-30' },
    'GET /planner/coming': { query: 'from=2090-01-30' },
    'POST /cases/:id/duplicate': { params: { id: caseId } },
    'GET /schedules': {},
    'POST /schedules': { body: { caseId, ...rhythm } },
    'GET /schedules/:id': ofSchedule,
    'PATCH /schedules/:id': { ...ofSchedule, body: { version: 1, title: 'Pump check', ownerMemberId: colleague.id, ...rhythm, state: 'paused' } },
    'GET /schedules/:id/cases': ofSchedule,
  };
}
