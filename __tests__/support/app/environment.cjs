const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const XMLHttpRequest = require('xhr2');

/** Gives the app a working fetch and XMLHttpRequest, so that the Firebase SDK reaches the emulators. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.fetch = fetch;
    this.global.XMLHttpRequest = XMLHttpRequest;
  }
};
