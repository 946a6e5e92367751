import { useConnectionStore } from '../../src/store/connectionStore.js';
import { subscribeWithRetry } from '../../src/utils/subscribeWithRetry.js';

jest.useFakeTimers();

let subscribe;
let unsubscribe;

beforeEach(() => {
  subscribe = jest.fn(() => jest.fn());
  unsubscribe = subscribeWithRetry(subscribe, { onData: jest.fn() });
});

afterEach(() => unsubscribe());

const getObserver = () => subscribe.mock.lastCall[0];
const getFaultCount = () => useConnectionStore.getState().faultIds.length;

function measureRetryDelay() {
  const failedAt = Date.now();
  getObserver().onError({ code: 'server_unreachable' });
  jest.runOnlyPendingTimers();
  return Date.now() - failedAt;
}

test('the retry delay doubles up to 30 seconds', () => {
  expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('a failed listener is a connection fault until it delivers data', () => {
  measureRetryDelay();
  expect(getFaultCount()).toBe(1);

  getObserver().onData([]);

  expect(getFaultCount()).toBe(0);
});

test('a forbidden listener is not retried', () => {
  getObserver().onError({ code: 'forbidden' });
  jest.runOnlyPendingTimers();

  expect(subscribe).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending retry', () => {
  getObserver().onError({ code: 'server_unreachable' });

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(subscribe).toHaveBeenCalledTimes(1);
});
