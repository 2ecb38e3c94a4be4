import { initialAddress, onAddressOpened, showAddress, shownAddress } from '../../platform/addresses';
import { createStore } from '../common/createStore';
import { deviceSettings } from './deviceStore';
import { session } from '../session/session';

// Hermes's URL gives no path for a custom scheme.
const SIGN_IN_LINK = /\/sign-in\/?[?#]token=([\w-]*)/;

/** The token of a magic link that was opened and waits for the person to confirm, or null. */
export const signInLink = createStore(null);

let waitingLink = null;
let openInApp = null;

async function receive(address) {
  const token = SIGN_IN_LINK.exec(address)?.[1];
  if (token !== undefined) {
    // The token leaves the address bar and the history at once.
    showAddress((await deviceSettings.get('addressAfterSignIn')) ?? undefined);
    signInLink.set(token);
  } else if (openInApp) openInApp(address);
  else waitingLink = address;
}

/** A magic link opens in a new tab, which should end up where this one was going. */
export const rememberAddress = () => deviceSettings.set('addressAfterSignIn', shownAddress());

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

export async function startLinks() {
  const address = await initialAddress();
  if (address) await receive(address);
  let last = session.get();
  const stopFollowing = session.subscribe((now) => {
    // Another organisation starts at its case list. After an expired session, the person returns to where they were.
    const expired = !now.user && now.notice;
    if (last.member && last.member.id !== now.member?.id && !expired) showAddress();
    last = now;
  });
  const stopListening = onAddressOpened(receive);
  return () => {
    stopFollowing();
    stopListening();
  };
}
