import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getCountdownParts, getTickDelayMs } from './formatCountdown';

test.each([
  [DAY_MS, ['1d', '0h']],
  [DAY_MS - 1, ['23h', '59m']],
  [HOUR_MS, ['1h', '00m']],
  [HOUR_MS - 1, ['59:59']],
  [0, ['00:00']],
])('%i ms is %j', (remainingMs, expectedParts) => {
  expect(getCountdownParts(remainingMs)).toEqual(expectedParts);
});

test.each([
  [2 * HOUR_MS - 1, MINUTE_MS],
  [HOUR_MS - 1, 1_000],
  [0, Infinity],
])(
  'with %i ms left, the next tick is in %d ms',
  (remainingMs, expectedDelayMs) => {
    expect(getTickDelayMs(remainingMs)).toBe(expectedDelayMs);
  }
);
