import { acceptInviteSchema, createInviteSchema } from '@teamcase/domain/members';
import { route } from '../http/route.js';
import { acceptInvite, createInvite, declineInvite } from '../services/invites.js';

export default [
  route('POST /invites', { summary: 'Invite someone', body: createInviteSchema, status: 201 }, ({ member, body }) => createInvite(member, body)),
  route('POST /invites/:id/accept', { summary: 'Accept an invite', access: 'user', body: acceptInviteSchema }, ({ caller, params, body }) =>
    acceptInvite(caller.userId, params.id, body)
  ),
  route('POST /invites/:id/decline', { summary: 'Decline an invite', access: 'user' }, ({ caller, params }) =>
    declineInvite(caller.userId, params.id)
  ),
];
