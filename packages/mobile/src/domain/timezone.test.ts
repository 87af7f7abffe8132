import { resolveTimezone } from './timezone';

test('a position far from the device’s zone gets its own zone', () => {
  expect(
    resolveTimezone({ lat: 41.8781, lon: -87.6298 }, 'America/Los_Angeles')
  ).toBe('America/Chicago');
});

test.each([
  ['Yuma', { lat: 32.7253, lon: -114.6244 }, 'America/Phoenix'],
  ['Calais', { lat: 45.189, lon: -67.2786 }, 'America/New_York'],
])(
  '%s, beside a zone border, keeps the device’s zone',
  (_, position, deviceTimezone) => {
    expect(resolveTimezone(position, deviceTimezone)).toBe(deviceTimezone);
  }
);

test('a position on the antimeridian resolves', () => {
  expect(resolveTimezone({ lat: -16.8, lon: 180 }, 'America/Los_Angeles')).toBe(
    'Pacific/Fiji'
  );
});
