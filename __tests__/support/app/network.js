const sendRequest = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = sendRequest;
});

/** Fails the next request for `actionName`, and resolves when it has. */
function interceptNextRequest(actionName, beforeFailure) {
  return new Promise((resolve) => {
    globalThis.fetch = async (url, options) => {
      if (!options?.body?.includes(`"action":"${actionName}"`)) {
        return sendRequest(url, options);
      }
      globalThis.fetch = sendRequest;
      await beforeFailure?.(url, options);
      resolve();
      throw new TypeError('Network request failed');
    };
  });
}

/** Cuts the network before the next request for `actionName` reaches the server. */
export function dropNextRequest(actionName) {
  return interceptNextRequest(actionName);
}

/** Lets the server process the next request for `actionName`, and cuts the network before its reply. */
export function dropNextResponse(actionName) {
  return interceptNextRequest(actionName, sendRequest);
}
