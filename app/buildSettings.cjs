// Settings that are fixed when the app is built. Babel (phones) and esbuild (browser) replace each `process.env.NAME` with its value.
const names = ['TEAMCASE_SERVER_URL', 'TEAMCASE_SENTRY_DSN'];

module.exports = Object.fromEntries(names.map((name) => [`process.env.${name}`, process.env[name] ?? '']));
