import { AppState } from 'react-native';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';

function recordChanges(statuses) {
  const changes = [];
  AppState.currentState = 'active';
  nativeAppStateMonitor.subscribe(isForeground => changes.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  statuses.forEach(status => emitStatus(status));
  return changes;
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground in state %s is %s', (status, expected) => {
  AppState.currentState = status;

  expect(nativeAppStateMonitor.isForeground()).toBe(expected);
});

test('ignores the inactive state of an iOS permission prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('removes the listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = nativeAppStateMonitor.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
