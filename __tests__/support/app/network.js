const sendRequest = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = sendRequest;
});

function interceptNextRequest(callableName, beforeFailure) {
  globalThis.fetch = async (url, options) => {
    if (!String(url).endsWith(`/${callableName}`)) {
      return sendRequest(url, options);
    }
    globalThis.fetch = sendRequest;
    await beforeFailure?.(url, options);
    throw new TypeError('Network request failed');
  };
}

/** Cuts the network before the next request to `callableName` reaches the server. */
export function loseNextRequest(callableName) {
  interceptNextRequest(callableName);
}

/** Lets the server process the next request to `callableName`, and cuts the network before its reply. */
export function loseNextReply(callableName) {
  interceptNextRequest(callableName, sendRequest);
}
