import { onNetworkChange } from '../../platform/network';
import { createStore } from '../common/createStore';
import { isServerAt } from './exchange';
import { getServerUrl } from './serverAddress';
import { singleFlight } from '../common/singleFlight';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

// Online means that the server answers. A phone can show full signal and still reach nothing.
const online = createStore(true);
let replies = 0;
let watching = false;
let retryTimer;
let retryDelay = FIRST_RETRY_MS;

function noteReply() {
  replies += 1;
  clearTimeout(retryTimer);
  retryDelay = FIRST_RETRY_MS;
  online.set(true);
}

function noteSilence() {
  online.set(false);
  clearTimeout(retryTimer);
  if (watching) retryTimer = setTimeout(check, retryDelay);
  retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
}

const check = singleFlight(async () => {
  const repliesBefore = replies;
  const startedAt = Date.now();
  if (await isServerAt(getServerUrl())) noteReply();
  // On a crowded link the check can wait in vain while other replies get through.
  else if (replies === repliesBefore || Date.now() - startedAt < FIRST_RETRY_MS) noteSilence();
  return online.get();
});

function watch() {
  watching = true;
  const stopListening = onNetworkChange(check);
  check();
  return () => {
    watching = false;
    clearTimeout(retryTimer);
    stopListening();
  };
}

export const connection = { isOnline: online.get, subscribe: online.subscribe, check, noteReply, watch };
