import { buildLocation } from '../../../test/builders';
import { applyBackgroundChanges } from './applyBackgroundChanges';

const location = buildLocation({ updatedAt: '2026-05-01T00:00:00.000Z' });
const record = { location, isDirty: false, hasSynced: true };

test('marks the record dirty and advances updatedAt by 1 ms', () => {
  expect(applyBackgroundChanges(record, { city: 'Oakland' })).toMatchObject({
    location: { city: 'Oakland', updatedAt: '2026-05-01T00:00:00.001Z' },
    isDirty: true,
  });
});

test('skips the times that the server would ignore as retries', () => {
  const unclampedTimes = [
    '2026-05-01T00:00:00.002Z',
    '2026-05-01T00:00:00.001Z',
  ];

  const result = applyBackgroundChanges({ ...record, unclampedTimes }, {});

  expect(result.location.updatedAt).toBe('2026-05-01T00:00:00.003Z');
});
