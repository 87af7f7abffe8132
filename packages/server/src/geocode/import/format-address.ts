const UPPERCASE_WORDS = new Set([
  'NE',
  'NW',
  'SE',
  'SW',
  'US',
  'II',
  'III',
  'JFK',
  'MLK',
  'FDR',
]);
const houseNumberCollator = new Intl.Collator('en', { numeric: true });

function formatWord(word: string): string {
  if (/^\d+(ST|ND|RD|TH)$/.test(word)) {
    return word.replace(/^0+(?=\d)/, '').toLowerCase();
  }
  if (UPPERCASE_WORDS.has(word) || /\d/.test(word)) {
    return word;
  }
  const [, prefix = '', stem = ''] = /^(MC|[OD]')?(.*)$/.exec(word) ?? [];
  return capitalizeWord(prefix) + capitalizeWord(stem);
}

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Formats "03RD ST" as "3rd St". A mixed-case name keeps its spelling. */
export function formatStreetName(name: string): string {
  return name === name.toUpperCase()
    ? name.replace(/[\p{L}\d']+/gu, formatWord)
    : name;
}

/** Spans `houseNumbers`, which can be hyphenated. Blank and 0 mean absent. */
export function formatHouseRange(houseNumbers: string[]): string | null {
  const sorted = houseNumbers
    .filter(houseNumber => /[1-9]/.test(houseNumber))
    .sort(houseNumberCollator.compare);
  const lowest = sorted.at(0);
  const highest = sorted.at(-1);
  if (!lowest || !highest) {
    return null;
  }
  return lowest === highest ? lowest : `${lowest}–${highest}`;
}
