import type { Location } from '../location';

/** Returns "Spot N", where N is the new location's number or the next unused one. */
export function getDefaultNickname(locations: Location[]): string {
  const nicknames = new Set(
    locations.map(({ nickname }) => nickname.toLowerCase())
  );
  let nicknameNumber = locations.length + 1;
  while (nicknames.has(`spot ${nicknameNumber}`)) {
    nicknameNumber += 1;
  }
  return `Spot ${nicknameNumber}`;
}
