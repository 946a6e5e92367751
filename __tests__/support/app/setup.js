import { configure } from '@testing-library/react-native';

// A cold function of the emulator can take many seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// On the Firestore emulator, a listener can miss the creation of its document; see CONTRIBUTING.md.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// The test renderer has no native view handles, about which every bottom sheet warns.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};

// Listeners deliver data at any time, so updates outside act() are expected here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
