import { changeRoleSchema, profileSchema, removeMemberQuerySchema } from '@teamcase/domain/members';
import { Member } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { listMembers } from '../services/team/members.js';
import { changeRole, getOpenWork, removeMember, updateProfile } from '../services/team/team.js';

export default [
  route('GET /members', { summary: 'The team, former members included', reply: Member.array() }, listMembers),
  route('PATCH /members/me', { summary: 'Change my name in this organisation', body: profileSchema, reply: Member }, ({ member, body }) =>
    updateProfile(member, body)
  ),
  route(
    'PATCH /members/:id',
    { summary: 'Change a role; "owner" transfers ownership', body: changeRoleSchema, reply: Member },
    ({ member, params, body }) => changeRole(member, params.id, body)
  ),
  route('GET /members/:id/open-work', { summary: 'How many open cases and tasks a member holds' }, ({ params }) => getOpenWork(params.id)),
  route(
    'DELETE /members/:id',
    { summary: 'Remove a member or leave, handing open work over', query: removeMemberQuerySchema },
    ({ member, params, query }) => removeMember(member, params.id, query)
  ),
];
