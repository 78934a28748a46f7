const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasIosFirebaseConfig = existsSync(join(__dirname, 'ios/Toothline/GoogleService-Info.plist'));

// Crashlytics adds an Xcode phase that uploads symbols and fails the build without that file.
const crashlyticsWithoutUpload = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: hasIosFirebaseConfig
    ? {}
    : { '@react-native-firebase/crashlytics': crashlyticsWithoutUpload },
};
