import { createOrganisationSchema, updateOrganisationSchema } from '@teamcase/domain/members';
import { Account, Membership, Organisation } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { createOrganisation, describeAccount, updateOrganisation } from '../services/accounts/organisations.js';

export default [
  route('GET /me', { summary: 'My account, memberships and invites', access: 'user', reply: Account }, ({ caller }) =>
    describeAccount(caller.userId)
  ),
  route(
    'POST /organisations',
    { summary: 'Create an organisation, as its owner', access: 'user', body: createOrganisationSchema, status: 201, reply: Membership },
    ({ caller, body }) => createOrganisation(caller.userId, body)
  ),
  route(
    'PATCH /organisation',
    { summary: "Change my organisation's name or time zone", body: updateOrganisationSchema, reply: Organisation },
    ({ member, body }) => updateOrganisation(member, body)
  ),
  route('GET /time-zones', { summary: 'Time zones to choose from', access: 'user' }, () => ['UTC', ...Intl.supportedValuesOf('timeZone')]),
];
