import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { loadSentry } from '../../platform/sentry';
import { ignore } from '../../utils/ignore';
import { onRequestFailure } from '../network/transport';
import { scrubEvent, scrubText } from './scrub';

const FAILED_REQUEST = 'failed request';

// Resolves to the SDK, or to nothing while reports are off.
let starting = Promise.resolve();

async function startSentry(dsn) {
  const { sdk, integrations } = await loadSentry();
  sdk.init({
    dsn,
    release: `team-case@${version}`,
    // The native SDKs send their own reports, with whole addresses in them, past the scrubbing below.
    enableNative: false,
    // The default ones record the console, taps, the page's address and every request.
    defaultIntegrations: false,
    integrations: [...integrations, sdk.dedupeIntegration()],
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    initialScope: { tags: { os: Platform.OS } },
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === FAILED_REQUEST ? breadcrumb : null),
    beforeSend: scrubEvent,
  });
  return sdk;
}

/** Does nothing without a DSN. Returns a function that stops it. */
export function startCrashReports(dsn = process.env.TEAMCASE_SENTRY_DSN) {
  if (!dsn) return () => {};
  // If the SDK cannot be loaded, the app carries on without it.
  const started = (starting = startSentry(dsn).catch(ignore));
  const stopListening = onRequestFailure(({ method, path, status, code }) => {
    const route = scrubText(path.replace(/[\da-f-]{36}/g, ':id'));
    started.then((sdk) => sdk?.addBreadcrumb({ category: FAILED_REQUEST, level: 'warning', data: { method, route, status, code } }));
  });
  return () => {
    stopListening();
    started.then((sdk) => sdk?.close());
  };
}

/** For an error that was caught, and that nobody expected. */
export const reportError = (error) => starting.then((sdk) => void sdk?.captureException(error));
