import { createStore } from '../common/createStore';

export const NOBODY = { user: null, memberships: [], invites: [], member: null, notice: null };

/** `status` is 'starting', 'signedOut' or 'signedIn'. `notice` says why the server ended a session or membership. */
export const sessionStore = createStore({ ...NOBODY, status: 'starting' });
