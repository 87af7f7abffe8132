import { simulateYear } from './simulateYear';

jest.setTimeout(300_000);

describe.each([
  { platform: 'ios', maxLocationCount: 3, seed: 1 },
  { platform: 'ios', maxLocationCount: 20, seed: 2 },
  { platform: 'android', maxLocationCount: 3, seed: 3 },
])('a year on $platform with up to $maxLocationCount locations', options => {
  let report;

  beforeAll(async () => {
    report = await simulateYear(options);
  });

  test('exercises both notifications and warnings', () => {
    expect(report.notifiedCount).toBeGreaterThan(50);
    expect(report.warnedCount).toBeGreaterThan(0);
  });

  test('precedes every covered sweep with a notification or a warning', () => {
    expect(report.missedSweeps).toEqual([]);
  });

  test('fires nothing strictly inside quiet hours', () => {
    expect(report.quietHourDeliveries).toEqual([]);
  });

  test('fires nothing twice', () => {
    expect(new Set(report.deliveredIds).size).toBe(report.deliveredIds.length);
  });

  test('never has more than 60 alerts pending', () => {
    expect(report.maxPendingCount).toBeLessThanOrEqual(60);
  });

  test('lists as delivered only what the OS displayed', () => {
    expect(report.falseHistoryIds).toEqual([]);
  });
});
