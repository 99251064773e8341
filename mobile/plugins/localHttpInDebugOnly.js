const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { IOSConfig, withFinalizedMod, withXcodeProject } = require('expo/config-plugins');

// It keeps the name Info.plist, by which `pod install` finds the files that it adds to.
const debugPlistOf = (projectName) => `${projectName}/Debug/Info.plist`;

function useDebugPlist(config) {
  const settings = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(config.modResults, {
    buildConfiguration: 'Debug',
  }).buildSettings;
  settings.INFOPLIST_FILE = `"${debugPlistOf(config.modRequest.projectName)}"`;
  return config;
}

function splitPlist(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  const releaseFile = path.join(platformProjectRoot, projectName, 'Info.plist');
  const debugFile = path.join(platformProjectRoot, debugPlistOf(projectName));
  const info = plist.parse(readFileSync(releaseFile, 'utf8'));
  const write = (file, values, NSAllowsLocalNetworking) => {
    const NSAppTransportSecurity = { ...info.NSAppTransportSecurity, NSAllowsLocalNetworking };
    writeFileSync(file, plist.build({ ...values, NSAppTransportSecurity }));
  };

  mkdirSync(path.dirname(debugFile), { recursive: true });
  write(debugFile, info, true);
  delete info.NSBonjourServices;
  delete info.NSLocalNetworkUsageDescription;
  write(releaseFile, info, false);
  return config;
}

/**
 * Expo lets every iOS build use plain HTTP on the local network. This gives Debug an Info.plist of
 * its own that does, as Android's debug manifest does, and leaves Release with HTTPS alone.
 */
module.exports = (config) =>
  withFinalizedMod(withXcodeProject(config, useDebugPlist), ['ios', splitPlist]);
