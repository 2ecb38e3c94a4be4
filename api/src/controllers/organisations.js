import { deleteAccountSchema } from '@teamcase/domain/accounts';
import { createOrganisationSchema, deleteOrganisationSchema, updateOrganisationSchema } from '@teamcase/domain/members';
import { Account, Founding, Membership, Organisation } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { deleteAccount, deleteOrganisation } from '../services/accounts/deletion.js';
import { createOrganisation, describeAccount, updateOrganisation } from '../services/accounts/organisations.js';
import { describeFounding } from '../services/accounts/signUp.js';

export default [
  route('GET /me', { summary: 'My account, memberships and invites', access: 'user', reply: Account }, ({ caller }) =>
    describeAccount(caller.userId)
  ),
  route(
    'POST /me/delete',
    { summary: 'Delete my account, confirmed by its address', access: 'user', body: deleteAccountSchema },
    ({ caller, body }) => deleteAccount(caller.userId, body)
  ),
  route('GET /me/founding', { summary: 'Why I cannot create an organisation, if I cannot', access: 'user', reply: Founding }, ({ caller }) =>
    describeFounding(caller.userId)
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
  route(
    'POST /organisation/delete',
    { summary: 'Destroy my organisation, confirmed by its name', body: deleteOrganisationSchema },
    ({ member, body }) => deleteOrganisation(member, body)
  ),
  route('GET /time-zones', { summary: 'Time zones to choose from', access: 'user' }, () => ['UTC', ...Intl.supportedValuesOf('timeZone')]),
];
