const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Compiling the routes can block a worker for longer than the server keeps an idle connection, and
 * the next request would then be sent on a closed one.
 */
function fetchOnNewConnection(url, init) {
  return fetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } });
}

/** Gives tests access to Node outside the sandbox, whose globals the Expo preset replaces. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHost = { fetch: fetchOnNewConnection, requireModule: require };
  }
};
