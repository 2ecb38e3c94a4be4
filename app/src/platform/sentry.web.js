// The setting is known at build time, so without it the SDK is left out of the build, and with it the SDK is a file of its own.
export async function loadSentry() {
  const sdk = process.env.TEAMCASE_SENTRY_DSN ? await import('@sentry/react-native') : null;
  return { sdk, integrations: [sdk.browserGlobalHandlersIntegration()] };
}
