import { keepsTokenInCookie } from '../../platform/server';
import { announceAccountChange, onAccountChangeElsewhere, tabMembership } from '../../platform/tabs';
import { ignore } from '../../utils/ignore';
import { forgetAwaitedCode, noteAwaitedCode } from './awaitedCode';
import { connection } from '../network/connection';
import { deviceSettings } from '../device/deviceStore';
import { isServerAt } from '../network/exchange';
import { handleRefusals, http } from '../network/http';
import { wipeKeptFiles } from '../media/keptFiles';
import { wipeThumbnails } from '../media/thumbnails';
import { wipeSavedReads } from '../sync/savedReads';
import { loadServerUrl, saveServerUrl } from '../network/serverAddress';
import { NOBODY, sessionStore } from './sessionStore';
import { singleFlight } from '../common/singleFlight';
import { forgetTokens, keepTokens, loadTokens, mayHoldSession, proveIdentity, revokeTokens } from './tokens';
import { send } from '../network/transport';

const SESSION_ENDED = 'Your session has ended. Sign in again: your drafts and waiting uploads are kept.';

export const session = { get: sessionStore.get, subscribe: sessionStore.subscribe };

const wipeReads = (memberId) => Promise.all([wipeSavedReads(memberId), wipeThumbnails(memberId), wipeKeptFiles(memberId)]);

/** Shows an account, or nobody, and wipes the saved reads of each membership that is no longer theirs. */
async function show(account, { memberId = sessionStore.get().member?.id, notice = null } = {}) {
  const { user, memberships, invites } = account ?? NOBODY;
  const ended = sessionStore.get().memberships.filter(({ id }) => !memberships.some((kept) => kept.id === id));
  // The saved account names the membership that any tab used last, which suits only a new tab.
  const preferred = [memberId, tabMembership.get(), account?.memberId].map((wanted) => memberships.find(({ id }) => id === wanted));
  const member = preferred.find(Boolean) ?? memberships[0] ?? null;
  if (member) tabMembership.set(member.id);
  sessionStore.set({ status: account ? 'signedIn' : 'signedOut', user, memberships, invites, member, notice });
  await Promise.all(ended.map(({ id }) => wipeReads(id)));
}

async function showAndSave(account, options) {
  const changesPerson = account?.user.id !== sessionStore.get().user?.id;
  // Wiped first: if the app closes halfway, the saved account still says whose reads are left.
  await show(account, options);
  const { user, memberships, invites, member } = sessionStore.get();
  await (user ? deviceSettings.set('account', { user, memberships, invites, memberId: member?.id }) : deviceSettings.remove('account'));
  if (changesPerson) announceAccountChange();
}

const fetchAccount = () => http.get('/me', undefined, { memberId: null });

const reloads = { started: 0, shown: 0 };

/** Reads the person's memberships and invites again. Pass a membership's id to make it the active one. */
export async function reloadSession(memberId) {
  const askedBy = sessionStore.get().user?.id;
  const turn = (reloads.started += 1);
  const account = await fetchAccount();
  const { user, member, notice } = sessionStore.get();
  if (!user || user.id !== askedBy) return;
  // A late reply would make a membership that has just begun look ended.
  if (turn < reloads.shown) return memberId && switchMembership(memberId);
  reloads.shown = turn;
  const removed = member && user.id === account.user.id && !account.memberships.some(({ id }) => id === member.id);
  await showAndSave(account, { memberId, notice: removed ? `You are no longer a member of ${member.organisation.name}.` : notice });
}

export const switchMembership = (memberId) => showAndSave(sessionStore.get(), { memberId });

export const dismissNotice = () => sessionStore.set({ ...sessionStore.get(), notice: null });

/** At a limit, an earlier mail still works: this then resolves to the server's explanation, and the person goes on to the code. */
export async function requestCode(email) {
  const atLimit = (error) => (error.code?.startsWith('too_many_codes') ? error.message : Promise.reject(error));
  const warning = await send('POST', '/auth/request-code', { body: { email } }).then(() => null, atLimit);
  await noteAwaitedCode(email);
  return warning;
}

// Signing out works offline: the device forgets the person at once, and tells the server when it next can.
const finishSignOut = singleFlight(async () => {
  if (!(await deviceSettings.get('signOutPending'))) return;
  if (mayHoldSession()) await revokeTokens();
  await deviceSettings.remove('signOutPending');
});

// A code works once, so if the signal drops just after it was accepted, the next try goes on from there.
let accepted = null;

/** `proof` is `{ email, code }` or `{ token }`. */
export async function signIn(proof) {
  await finishSignOut();
  if (accepted?.proof !== JSON.stringify(proof)) accepted = { proof: JSON.stringify(proof), tokens: await proveIdentity(proof) };
  const { tokens } = accepted;
  const { data: account } = await send('GET', '/me', { headers: { Authorization: `Bearer ${tokens.accessToken}` } });
  accepted = null;
  // Tokens and person change in one step, so that nothing of the last person's goes out under the new name.
  await Promise.all([keepTokens(tokens), showAndSave(account), forgetAwaitedCode()]);
}

/** Drafts and queued uploads stay, under memberships that only the same account can open. */
export async function signOut() {
  // A full device has no room even for this note, and must still sign out.
  const [noting] = await Promise.allSettled([deviceSettings.set('signOutPending', true)]);
  await showAndSave(null);
  await (noting.status === 'fulfilled' ? finishSignOut() : revokeTokens()).catch(ignore);
}

/** After the server has deleted the account, and its sessions with it. */
export async function forgetDeletedAccount() {
  await Promise.all([forgetTokens(), showAndSave(null, { notice: 'Your account is deleted.' })]);
}

export async function changeServer(url) {
  if (!(await isServerAt(url))) throw new Error(`No Team Case server answers at ${url}. Check the address and your connection.`);
  // One server's tokens must never travel to another.
  await finishSignOut().catch(ignore);
  await forgetTokens();
  await saveServerUrl(url);
  await connection.check();
}

async function onSessionRefused() {
  await forgetTokens();
  if (sessionStore.get().user) await showAndSave(null, { notice: SESSION_ENDED });
}

export const reloadSessionQuietly = singleFlight(() => reloadSession().catch(ignore));

const catchUp = () => (sessionStore.get().user ? reloadSessionQuietly() : finishSignOut().catch(ignore));

async function restore() {
  const [saved, signingOut] = await Promise.all([deviceSettings.get('account'), deviceSettings.get('signOutPending'), loadServerUrl(), loadTokens()]);
  if (saved && !signingOut && mayHoldSession()) return show(saved);
  await Promise.all((saved?.memberships ?? []).map(({ id }) => wipeReads(id)));
  // A browser can lose its storage and keep its cookie.
  const account = !signingOut && keepsTokenInCookie ? await fetchAccount().catch(ignore) : null;
  return saved || account ? showAndSave(account) : show(null);
}

// Tabs share one cookie, so they must agree on who is signed in. Each keeps its own organisation.
async function followOtherTab() {
  const saved = await deviceSettings.get('account');
  if (saved?.user.id === sessionStore.get().user?.id) return;
  await Promise.all([forgetTokens(), show(saved)]);
}

/** Restores the saved session without waiting for the network, and keeps it current. Resolves a function that stops it. */
export async function startSession() {
  handleRefusals({ onSessionRefused, onMembershipEnded: reloadSessionQuietly });
  sessionStore.set({ ...NOBODY, status: 'starting' });
  await restore();
  const stops = [connection.watch(), connection.subscribe((online) => online && catchUp()), onAccountChangeElsewhere(followOtherTab)];
  catchUp();
  return () => stops.forEach((stop) => stop());
}
