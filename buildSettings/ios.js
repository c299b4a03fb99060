const {readSettings} = require('.');

function pinnedDomains({serverHost, pins}) {
  const identities = pins.map(pin => ({'SPKI-SHA256-BASE64': pin}));
  return {[serverHost]: {NSPinnedLeafIdentities: identities}};
}

/** What ios/apply-settings.sh writes into the built app's Info.plist. */
function infoPlistSettings(configuration, settings = readSettings()) {
  const isDebug = configuration === 'Debug';
  const isPinned = !isDebug && settings.pins.length > 0;

  return {
    CFBundleShortVersionString: settings.version,
    CFBundleVersion: String(settings.buildNumber),
    GMSApiKey: settings.mapsKeys.ios ?? '',
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      // Metro serves a debug build over plain HTTP.
      NSAllowsLocalNetworking: isDebug,
      ...(isPinned && {NSPinnedDomains: pinnedDomains(settings)}),
    },
  };
}

module.exports = {infoPlistSettings};
