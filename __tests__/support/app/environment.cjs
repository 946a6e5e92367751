const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { Agent } = require('node:http');
const NodeHttpRequest = require('xhr2');

// The default agent reuses sockets that the emulator has closed.
NodeHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Firestore sends GET requests with an empty body, about which xhr2 warns. */
class XMLHttpRequest extends NodeHttpRequest {
  send(body) {
    super.send(body || null);
  }
}

/**
 * Gives the app a working fetch and XMLHttpRequest, so that the phone build of Firebase reaches the emulators.
 * The Node build is no alternative: the emulator corrupts its gRPC stream (firebase/firebase-tools#8654).
 */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    const startTimer = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
    Object.assign(this.global, { fetch, XMLHttpRequest, setTimeout: startTimer });
  }

  /** Firestore and the query cache leave timers behind, which would keep the process alive. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
