import { createInviteSchema, organisationFormSchema, profileSchema, ROLE_LABELS } from '@teamcase/domain/members';
import { ignore } from '../../../utils/ignore';
import { reloadSession } from '../../session/session';
import { destroy } from '../requests';

// A reload that is already under way may predate the write, so this one shares with none. If it fails, the next connection repeats it.
const reloadAccount = () => reloadSession().catch(ignore);
const show = ({ refresh }) => Promise.all([refresh.team(), reloadAccount()]);

export const invite = {
  name: 'invite',
  offline: 'draft',
  schema: createInviteSchema,
  labels: { email: 'E-mail', role: 'Role' },
  describe: () => 'New invite',
  inWords: (name, value) => (name === 'role' ? ROLE_LABELS[value] : value),
  route: () => ['Invite'],
  async send({ api, id, values }) {
    const made = await api.post('/invites', { ...values, id });
    if (made.email === values.email && made.role === values.role) return made;
    // An earlier try arrived, with an address or a role that the person has since corrected.
    await api.delete(`/invites/${id}`);
    return api.post('/invites', values);
  },
  show,
};

export const resendInvite = {
  name: 'resendInvite',
  describe: () => 'Resend an invite',
  send: ({ api, id }) => api.post(`/invites/${id}/resend`),
  show,
};

export const cancelInvite = { name: 'cancelInvite', describe: () => 'Cancel an invite', send: ({ api, id }) => api.delete(`/invites/${id}`), show };

export const changeRole = {
  name: 'changeRole',
  describe: ({ values }) => `Change a member's role to ${ROLE_LABELS[values.role].toLowerCase()}`,
  async send({ api, id, values, sent }) {
    // Whoever has passed on the ownership may not do so again.
    const current = sent && (await api.get('/members')).find((member) => member.id === id);
    return current?.role === values.role ? current : api.patch(`/members/${id}`, values);
  },
  show,
};

export const removeMember = {
  name: 'removeMember',
  describe: ({ isMe }) => (isMe ? 'Leave the organisation' : 'Remove a member from the team'),
  send: (attempt) => destroy(attempt, `/members/${attempt.id}`, { reassignTo: attempt.reassignTo }),
  // Cases and tasks anywhere may have changed hands.
  show: ({ refresh }, _handedOver, { isMe }) => (isMe ? reloadAccount() : refresh.everything()),
};

export const updateProfile = {
  name: 'updateProfile',
  offline: 'draft',
  schema: profileSchema,
  labels: { displayName: 'Name' },
  describe: () => 'Changes to your profile',
  route: () => ['Profile'],
  send: ({ api, values }) => api.patch('/members/me', values),
  show,
};

export const updateOrganisation = {
  name: 'updateOrganisation',
  offline: 'draft',
  schema: organisationFormSchema,
  labels: { name: 'Name', timeZone: 'Time zone' },
  describe: () => 'Changes to the organisation',
  route: () => ['Organisation'],
  send: ({ api, values }) => api.patch('/organisation', values),
  show,
};

export const changeNotificationPrefs = {
  name: 'changeNotificationPrefs',
  describe: () => 'Change your notification settings',
  preview: ({ values }) => ({ of: 'notificationPrefs', set: values }),
  send: ({ api, values }) => api.patch('/notifications/prefs', values),
  show: ({ put }, prefs) => put.notificationPrefs(prefs),
};
