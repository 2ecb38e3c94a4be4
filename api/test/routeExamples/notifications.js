export default async function ({ owner }) {
  const device = { pushToken: 'a token', platform: 'android' };
  await owner.put('/device-token', device);
  return {
    'GET /notifications': {},
    'GET /notifications/upcoming': {},
    'GET /notifications/prefs': {},
    'PATCH /notifications/prefs': { body: { assignedToMe: true, dueTomorrow: false, caseStatusChange: true } },
    'PUT /device-token': { body: device },
    'DELETE /device-token': {},
  };
}
