/** Resolves `{ sdk, integrations }`. The SDK's code runs only from here, so a build without a DSN never starts it. */
export async function loadSentry() {
  const sdk = require('@sentry/react-native');
  return { sdk, integrations: [sdk.reactNativeErrorHandlersIntegration(), sdk.createReactNativeRewriteFrames(), sdk.debugMetaIntegration()] };
}
