const {existsSync} = require('node:fs');
const {join} = require('node:path');

const lacks = file => !existsSync(join(__dirname, file));

// Firebase breaks a build that has no file for it, so it is linked only with one.
const firebase = {
  platforms: {
    ...(lacks('android/app/google-services.json') && {android: null}),
    ...(lacks('ios/GoogleService-Info.plist') && {ios: null}),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // It only runs Android's foreground service.
    'react-native-notify-kit': {platforms: {ios: null}},
  },
};
