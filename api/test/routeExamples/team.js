import { newEmail } from '../support/people.js';

export default async function ({ owner, colleague }) {
  const ofInvite = { params: { id: (await owner.post('/invites', { email: newEmail(), role: 'user' })).id } };
  const ofMember = { params: { id: colleague.id } };
  return {
    'PATCH /organisation': { body: { name: 'North Crew', timeZone: 'Europe/Paris' } },
    'POST /organisation/delete': { body: { name: 'Another Crew' } },
    'GET /time-zones': {},
    'GET /members': {},
    'PATCH /members/me': { body: { displayName: 'Olivia' } },
    'PATCH /members/:id': { ...ofMember, body: { role: 'user' } },
    'GET /members/:id/open-work': ofMember,
    'DELETE /members/:id': { ...ofMember, query: `reassignTo=${owner.id}` },
    'GET /invites': {},
    'POST /invites': { body: { email: newEmail(), role: 'user' } },
    'POST /invites/:id/resend': ofInvite,
    'DELETE /invites/:id': ofInvite,
    'POST /invites/:id/accept': { ...ofInvite, body: { displayName: 'Sam' } },
    'POST /invites/:id/decline': ofInvite,
  };
}
