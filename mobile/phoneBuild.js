// What Metro needs to bundle for a phone, whether Expo, Gradle or Xcode started it.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const dotenv = require('dotenv');

const ROOT = path.join(__dirname, '..');
const ENTRY = path.join(__dirname, 'index.js');

const isPublic = ([name]) => name.startsWith('EXPO_PUBLIC_');

/** Xcode and Android Studio have no shell to take settings from, and Expo reads only mobile/.env. */
function readSettingsFile() {
  const saved = {};
  dotenv.config({ path: path.join(ROOT, '.env'), processEnv: saved, quiet: true });
  for (const [name, value] of Object.entries(saved)) {
    if (isPublic([name]) || name === 'PARK_DIR') process.env[name] ??= value;
  }
}

function checkReleaseSettings({ EXPO_PUBLIC_API_URL: address = '', PARK_DIR: parkDir }) {
  const isHttps = URL.canParse(address) && address.startsWith('https://');
  const missing = [
    !isHttps && `  EXPO_PUBLIC_API_URL: the server's https:// address (it is "${address}")`,
    !parkDir && '  PARK_DIR: the park folder to build into the app, such as parks/demo',
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new Error(
    `A release build needs these, in the environment or .env:\n${missing.join('\n')}`,
  );
}

/** Packs the park afresh, and refuses a release bundle that would not know its server or park. */
function withPhoneBuild(config) {
  readSettingsFile();
  // A release bundle has these written into its code, and Metro's cache would keep the old values.
  config.cacheVersion += Object.entries(process.env).filter(isPublic).sort().join();
  if (process.env.WEB_BUILD) return config;

  execFileSync(process.execPath, ['scripts/bundlePark.js'], { cwd: ROOT, stdio: 'inherit' });
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) => {
    if (!context.dev && platform !== 'web' && context.originModulePath === ENTRY) {
      checkReleaseSettings(process.env);
    }
    return resolveRequest(context, name, platform);
  };
  return config;
}

module.exports = { withPhoneBuild };
