const { withSentry } = require('@sentry/react-native/expo');

/**
 * Sentry's plugin only uploads source maps and symbols, and a release build fails when it cannot.
 * So it is added only where a project is named. Crashes are reported without it.
 */
module.exports = (config) => {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  if (!organization || !project) return config;
  return withSentry(config, { organization, project, url: process.env.SENTRY_URL });
};
