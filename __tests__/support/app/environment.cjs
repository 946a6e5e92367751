const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives the app Node's fetch, so that the Firebase SDK reaches the emulators. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.fetch = fetch;
  }
};
