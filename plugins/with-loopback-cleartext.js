const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withXcodeProject,
} = require('expo/config-plugins');

const LOOPBACK = ['127.0.0.1', 'localhost'];

const RELEASE_POLICY = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
${LOOPBACK.map((host) => `    <domain includeSubdomains="false">${host}</domain>`).join('\n')}
  </domain-config>
</network-security-config>
`;
const DEBUG_POLICY = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;
const POLICIES = { main: RELEASE_POLICY, debug: DEBUG_POLICY, debugOptimized: DEBUG_POLICY };

const PHASE = 'Close the local network in release builds';
const BUILT_PLIST = '${TARGET_BUILD_DIR}/${INFOPLIST_PATH}';
const SCRIPT = `[ "$CONFIGURATION" = Debug ] || /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "${BUILT_PLIST}"`;

function withAndroidPolicy(config) {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security';
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [variant, policy] of Object.entries(POLICIES)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, 'network_security.xml'), policy);
      }
      return mod;
    },
  ]);
}

function withIosPolicy(config) {
  config = withInfoPlist(config, (mod) => {
    const exceptions = LOOPBACK.map((host) => [host, { NSExceptionAllowsInsecureHTTPLoads: true }]);
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(exceptions),
    };
    return mod;
  });
  // Both configurations share one Info.plist, so the release build edits its own copy.
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const target = project.getFirstTarget();
    if (!target.firstTarget.buildPhases.some(({ comment }) => comment === PHASE)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, target.uuid, {
        shellPath: '/bin/sh',
        shellScript: SCRIPT,
        inputPaths: [`"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"`],
      });
    }
    return mod;
  });
}

/** Plain HTTP goes to a helper on this device and nowhere else. Debug builds may also reach Metro. */
module.exports = function withLoopbackCleartext(config) {
  return withIosPolicy(withAndroidPolicy(config));
};
