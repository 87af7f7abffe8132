import { buildLocation } from '../../../test/builders';
import { mergeRecords } from './mergeRecords';
import { toRemoteLocation } from './remoteLocation';

const TIMES = {
  earlier: '2026-05-01T00:00:00.000Z',
  equal: '2026-05-02T00:00:00.000Z',
  later: '2026-05-03T00:00:00.000Z',
};
const local = buildLocation({ nickname: 'Local', updatedAt: TIMES.equal });

function buildRecords(location, isDirty) {
  return new Map([[location.id, { location, isDirty, hasSynced: false }]]);
}

function buildRemote(overrides) {
  return toRemoteLocation({ ...local, nickname: 'Remote', ...overrides });
}

test('an unknown remote location is added as synced', () => {
  expect(mergeRecords(new Map(), [toRemoteLocation(local)])).toEqual([
    { location: local, isDirty: false, hasSynced: true },
  ]);
});

test.each([
  ['earlier', { location: { nickname: 'Local' }, isDirty: true }],
  ['equal', { location: { nickname: 'Remote' }, isDirty: false }],
  ['later', { location: { nickname: 'Remote' }, isDirty: false }],
])('a dirty record and a remote time that is %s give %j', (time, expected) => {
  const remote = buildRemote({ updatedAt: TIMES[time] });

  expect(mergeRecords(buildRecords(local, true), [remote])).toMatchObject([
    expected,
  ]);
});

test('a clamped upload adopts the earlier remote time', () => {
  const remote = buildRemote({ updatedAt: TIMES.earlier });

  expect(
    mergeRecords(buildRecords(local, true), [remote], [local])
  ).toMatchObject([{ location: { updatedAt: TIMES.earlier }, isDirty: false }]);
});

test('an acknowledgement clears the dirty flag of an unchanged record', () => {
  expect(mergeRecords(buildRecords(local, true), [], [local])).toMatchObject([
    { isDirty: false, hasSynced: true },
  ]);
});

test('a record that changed since its upload stays dirty', () => {
  const upload = buildRemote({ updatedAt: TIMES.earlier });

  expect(mergeRecords(buildRecords(local, true), [], [upload])).toMatchObject([
    { isDirty: true, hasSynced: true },
  ]);
});

test.each([
  ['first', 'first', 'photos/sign.jpg'],
  ['first', null, 'photos/sign.jpg'],
  [null, 'first', 'photos/sign.jpg'],
  ['first', 'second', null],
])(
  'local photo key %s and remote key %s give photoLocalUri %s',
  (localKey, remoteKey, expected) => {
    const location = {
      ...local,
      photoLocalUri: 'photos/sign.jpg',
      photoRemoteKey: localKey,
    };
    const remote = buildRemote({ photoRemoteKey: remoteKey });

    const [record] = mergeRecords(buildRecords(location, false), [remote]);

    expect(record.location.photoLocalUri).toBe(expected);
  }
);
