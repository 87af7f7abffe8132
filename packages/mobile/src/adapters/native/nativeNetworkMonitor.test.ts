import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

let monitor;

function emitState(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
}

beforeEach(() => {
  jest.clearAllMocks();
  monitor = createNativeNetworkMonitor();
});

test('disables reachability requests before adding a listener', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0]
  );
});

test.each([
  [null, true],
  [true, true],
  [false, false],
])('maps isConnected %s to %s', (isConnected, expected) => {
  emitState(isConnected);

  expect(monitor.isConnected()).toBe(expected);
});

test('notifies only of changes', () => {
  const listener = jest.fn();
  monitor.subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
