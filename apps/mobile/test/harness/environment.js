const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests access to Node outside the sandbox, whose globals the Expo preset replaces. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHost = { fetch, requireModule: require };
  }
};
