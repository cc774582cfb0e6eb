const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { tsImport } = require('tsx/esm/api');

/** Gives tests access to Node outside the sandbox, whose globals the Expo preset replaces. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHost = {
      fetch,
      requireModule: require,
      importModule: (specifier) => tsImport(specifier, module.filename),
    };
  }
};
