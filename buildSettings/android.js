const {bundleVariables, readSettings} = require('.');

// Metro speaks plain HTTP, and a developer's server has a certificate of its own.
const DEBUG_NETWORK = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">10.0.2.2</domain>
  </domain-config>
  <debug-overrides>
    <trust-anchors><certificates src="user" /></trust-anchors>
  </debug-overrides>
</network-security-config>`;

function releaseNetwork({serverHost, pins}) {
  const pinning = `
  <domain-config>
    <domain includeSubdomains="false">${serverHost}</domain>
    <pin-set>${pins.map(pin => `<pin digest="SHA-256">${pin}</pin>`).join('')}</pin-set>
  </domain-config>`;

  return `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors><certificates src="system" /></trust-anchors>
  </base-config>${pins.length > 0 ? pinning : ''}
</network-security-config>`;
}

/** What android/app/build.gradle builds with. */
function gradleSettings(settings = readSettings()) {
  return {
    version: settings.version,
    buildNumber: settings.buildNumber,
    mapsKey: settings.mapsKeys.android ?? '',
    bundleVariables: JSON.stringify(bundleVariables(settings)),
    signing: settings.androidSigning,
    networkSecurityConfigs: {
      debug: DEBUG_NETWORK,
      release: releaseNetwork(settings),
    },
  };
}

module.exports = {gradleSettings};
