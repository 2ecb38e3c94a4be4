export default async function ({ owner, colleague, caseRecord }) {
  const task = await owner.post(`/cases/${caseRecord.id}/tasks`, { title: 'Close the valve', assigneeMemberId: colleague.id });
  const ofCase = { params: { id: caseRecord.id } };
  const ofTask = { params: { id: task.id } };
  const taskFields = {
    title: 'Dry the floor',
    notes: 'Use fans',
    assigneeMemberId: colleague.id,
    dueDate: '2027-07-20',
    status: 'todo',
    urgent: true,
  };
  const caseFields = { title: 'Roof', description: 'Leaks', locationText: 'Depot', externalRef: 'A1', ownerMemberId: colleague.id, status: 'open' };
  return {
    'GET /cases': { query: 'q=pump&sort=due' },
    'GET /cases/counts': { query: 'mine=true' },
    'POST /cases/missing': { body: { ids: [caseRecord.id, task.id] } },
    'POST /cases': { body: caseFields },
    'GET /cases/:id': ofCase,
    'PATCH /cases/:id': { ...ofCase, body: { version: 1, ...caseFields } },
    'POST /cases/:id/restore': ofCase,
    'DELETE /cases/:id': ofCase,
    'GET /cases/:id/activity': ofCase,
    'GET /cases/:id/tasks': ofCase,
    'POST /cases/:id/tasks': { ...ofCase, body: taskFields },
    'GET /tasks': { query: 'assignee=any' },
    'GET /tasks/workload': { query: 'today=2027-01-06' },
    'POST /tasks/bulk': { body: { tasks: [{ id: task.id, version: 1 }], changes: { status: 'done' } } },
    'GET /tasks/:id': ofTask,
    'PATCH /tasks/:id': { ...ofTask, body: { version: 1, ...taskFields } },
    'POST /tasks/:id/move': { ...ofTask, body: { afterTaskId: null } },
    'DELETE /tasks/:id': ofTask,
  };
}
