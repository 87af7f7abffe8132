import {
  buildLocation,
  buildRule,
  parseLocalTime,
} from '../../../test/builders';
import { rankParkingCandidates } from './parkingCandidates';

const ORIGIN = { lat: 37.7593, lon: -122.4215 };
const NEAR = buildLocation({ nickname: 'Near', ...ORIGIN });
const FAR = buildLocation({
  nickname: 'Far',
  lat: 37.77,
  rules: [buildRule({ weeksOfMonth: [4] })],
});

function rankNicknames(locations, origin, now = '2026-05-13 12:00') {
  return rankParkingCandidates(locations, origin, parseLocalTime(now)).map(
    ({ location }) => location.nickname
  );
}

test('with a position, the nearest location is first', () => {
  expect(rankNicknames([FAR, NEAR], ORIGIN)).toEqual(['Near', 'Far']);
});

test('without a position, the location that stays free longest is first', () => {
  expect(rankNicknames([NEAR, FAR], null)).toEqual(['Far', 'Near']);
});

test('a location being swept is last, however near', () => {
  expect(rankNicknames([NEAR, FAR], ORIGIN, '2026-05-14 08:30')).toEqual([
    'Far',
    'Near',
  ]);
});

test('Moved does not hide a candidate’s sweep', () => {
  const moved = { ...NEAR, movedForOccurrence: '2026-05-14T15:00:00.000Z' };

  const [candidate] = rankParkingCandidates(
    [moved],
    null,
    parseLocalTime('2026-05-14 08:30')
  );

  expect(candidate.status).toBe('sweeping');
});
