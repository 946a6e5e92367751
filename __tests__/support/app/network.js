const sendRequest = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = sendRequest;
});

function interceptNextRequest(actionName, beforeFailure) {
  globalThis.fetch = async (url, options) => {
    if (!options?.body?.includes(`"action":"${actionName}"`)) {
      return sendRequest(url, options);
    }
    globalThis.fetch = sendRequest;
    await beforeFailure?.(url, options);
    throw new TypeError('Network request failed');
  };
}

/** Cuts the network before the next request for `actionName` reaches the server. */
export function loseNextRequest(actionName) {
  interceptNextRequest(actionName);
}

/** Lets the server process the next request for `actionName`, and cuts the network before its reply. */
export function loseNextReply(actionName) {
  interceptNextRequest(actionName, sendRequest);
}
