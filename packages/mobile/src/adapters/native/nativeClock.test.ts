import moment from 'moment-timezone';
import { FakeAppStateMonitor } from '../../../test/fakes/FakeAppStateMonitor';
import { createNativeClock } from './nativeClock';

const guessTimezone = jest.spyOn(moment.tz, 'guess');
const appStateMonitor = new FakeAppStateMonitor();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-05-13T19:00:00Z') });
  guessTimezone.mockReturnValue('America/Los_Angeles');
});

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  expect(createNativeClock(appStateMonitor).getNow()).toEqual(
    new Date('2026-05-13T19:00:00Z')
  );
});

test('detects a time zone that changed in the background', () => {
  const clock = createNativeClock(appStateMonitor);

  appStateMonitor.setForeground(false);
  guessTimezone.mockReturnValue('America/Chicago');
  appStateMonitor.setForeground(true);

  expect(clock.getTimezone()).toBe('America/Chicago');
});

test('uses UTC when no known zone matches the device', () => {
  guessTimezone.mockReturnValue(undefined);

  expect(createNativeClock(appStateMonitor).getTimezone()).toBe('UTC');
});

test('runs a timer after its delay', () => {
  const callback = jest.fn();
  createNativeClock(appStateMonitor).setTimeout(callback, 1000);

  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('cancels a timer', () => {
  const callback = jest.fn();
  const cancelTimer = createNativeClock(appStateMonitor).setTimeout(
    callback,
    1000
  );

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
