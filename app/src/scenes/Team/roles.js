import { INVITE_ROLES, ROLE_LABELS } from '@teamcase/domain/members';

export const ROLE_OPTIONS = [...INVITE_ROLES].reverse().map((value) => ({ value, label: ROLE_LABELS[value] }));

export const ROLE_HINTS = {
  user: 'Users see every case, create their own, and work on the cases and tasks they are given.',
  admin: 'Admins also edit and delete anything, manage templates, and invite and remove users.',
};
