const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const sentry = require.resolve('@sentry/react-native');

// The server's newer @sentry/core is the hoisted one, so npm gives each of the app's Sentry packages its own copy.
function resolveRequest(context, name, platform) {
  const from = /^@sentry\/(core|conventions)\b/.test(name) ? { ...context, originModulePath: sentry } : context;
  return context.resolveRequest(from, name, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map((folder) => path.resolve(__dirname, folder)),
  resolver: { resolveRequest },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
