const { withSentry } = require('@sentry/react-native/expo');

/**
 * Sentry's plugin only uploads source maps and symbols, and a release build fails when it cannot.
 * So it is added only where a project is named. Crashes are reported without it.
 */
module.exports = (config) => {
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project, SENTRY_URL: url } = process.env;
  return organization && project ? withSentry(config, { organization, project, url }) : config;
};
