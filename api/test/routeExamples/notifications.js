export default async function ({ owner }) {
  const device = { pushToken: 'a token', platform: 'android' };
  await owner.put('/device-token', device);
  return {
    'GET /inbox': {},
    'GET /inbox/unread': {},
    'POST /inbox/read': { body: { ids: [], until: '2027-01-06T12:00:00Z' } },
    'GET /activity': {},
    'GET /notifications': {},
    'GET /notifications/upcoming': {},
    'GET /notifications/prefs': {},
    'PATCH /notifications/prefs': { body: { assignedToMe: true, dueTomorrow: false, caseStatusChange: true } },
    'PUT /device-token': { body: device },
    'DELETE /device-token': {},
  };
}
