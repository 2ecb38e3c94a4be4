import { initialAddress, onAddressOpened, showAddress, shownAddress } from '../../platform/addresses';
import { createStore } from '../common/createStore';
import { deviceSettings } from './deviceStore';
import { session } from '../session/session';

// Hermes's URL gives no path for a custom scheme.
const SIGN_IN_LINK = /\/sign-in\/?[?#]token=([\w-]*)/;
// Once someone has joined their first organisation, these have done their job.
const JOINING_LINK = /\/(invites|organisations\/new)\b/;

/** The token of a magic link that was opened and waits for the person to confirm, or null. */
export const signInLink = createStore(null);

let waitingLink = null;
let lastLink = '';
let openInApp = null;

async function receive(address) {
  const token = SIGN_IN_LINK.exec(address)?.[1];
  if (token !== undefined) {
    // The token leaves the address bar and the history at once.
    showAddress((await deviceSettings.get('addressAfterSignIn')) ?? undefined);
    signInLink.set(token);
    return;
  }
  lastLink = address;
  if (openInApp) openInApp(address);
  else waitingLink = address;
}

/** A magic link opens in a new tab, which should end up where this one was going. */
export const rememberAddress = () => deviceSettings.set('addressAfterSignIn', shownAddress());

/** The path of the place in this case that a link asked for, such as a task or a note. */
export function linkedPathIn(caseId) {
  const path = `cases/${caseId}`;
  const address = shownAddress() ?? lastLink;
  return address.includes(path) ? address.slice(address.indexOf(path)) : path;
}

/** Where the navigator of the organisation that is opening should start. */
export function openOnceSwitched(path) {
  waitingLink = `teamcase://${path}`;
  showAddress(`/app/${path}`);
}

/** For the navigator: a link that arrives before sign-in waits here, and is followed once. */
export const appLinks = {
  getInitialURL() {
    const address = waitingLink;
    waitingLink = null;
    return address;
  },
  subscribe(listener) {
    openInApp = listener;
    return () => {
      openInApp = null;
    };
  },
};

/** Keeps the address from outliving the person or the organisation that it was for. */
function followSession() {
  let last = session.get();
  let interrupted = null;
  return session.subscribe((now) => {
    const before = last;
    last = now;
    if (before.member?.id === now.member?.id) return;
    if (before.member) {
      // After an expired session the same person returns to where they were, and nobody else does.
      interrupted = !now.user && now.notice ? { memberId: before.member.id, address: shownAddress() } : null;
      showAddress();
    } else if (interrupted?.memberId === now.member.id) {
      showAddress(interrupted.address);
    } else if (before.user && JOINING_LINK.test(shownAddress() ?? waitingLink)) {
      waitingLink = null;
      showAddress();
    }
  });
}

export async function startLinks() {
  const address = await initialAddress();
  if (address) await receive(address);
  const stopFollowing = followSession();
  const stopListening = onAddressOpened(receive);
  return () => {
    stopFollowing();
    stopListening();
  };
}
