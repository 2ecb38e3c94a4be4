import { newEmail } from '../support/people.js';

export default async function ({ owner }) {
  const { id } = await owner.post('/invites', { email: newEmail(), role: 'user' });
  return {
    'GET /members': {},
    'POST /invites': { body: { email: newEmail(), role: 'user' } },
    'POST /invites/:id/accept': { params: { id }, body: { displayName: 'Sam' } },
    'POST /invites/:id/decline': { params: { id } },
  };
}
