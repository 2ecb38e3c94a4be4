import { acceptInviteSchema, createInviteSchema } from '@teamcase/domain/members';
import { Invite, Membership } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { cancelInvite, createInvite, listInvites, resendInvite } from '../services/team/invites.js';
import { acceptInvite, declineInvite } from '../services/team/joining.js';

export default [
  route('GET /invites', { summary: "My organisation's unanswered invites", reply: Invite.array() }, listInvites),
  route('POST /invites', { summary: 'Invite someone', body: createInviteSchema, status: 201, reply: Invite }, ({ member, body }) =>
    createInvite(member, body)
  ),
  route('POST /invites/:id/resend', { summary: 'Mail an invite again, and renew it', reply: Invite }, ({ member, params }) =>
    resendInvite(member, params.id)
  ),
  route('DELETE /invites/:id', { summary: 'Cancel an invite', reply: Invite }, ({ member, params }) => cancelInvite(member, params.id)),
  route(
    'POST /invites/:id/accept',
    { summary: 'Accept an invite', access: 'user', body: acceptInviteSchema, reply: Membership },
    ({ caller, params, body }) => acceptInvite(caller.userId, params.id, body)
  ),
  route('POST /invites/:id/decline', { summary: 'Decline an invite', access: 'user' }, ({ caller, params }) =>
    declineInvite(caller.userId, params.id)
  ),
];
