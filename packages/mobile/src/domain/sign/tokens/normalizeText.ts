const ACCENT_OR_INVISIBLE =
  /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHE = /['`‘’]/g;
const DASHES = /[-\u2010-\u2015\u2043\u2212\u2500\u30fc\u4e00~=_]+/g;
const STROKE_IN_NUMBER = /[|!](?=\d|[AP]M|ST\b|\/\d)|(?<=\b\d)[|!]/g;
const COLON_VARIANT = /(\d)[.;](?=[0-5]\d)/g;
const LIST_PUNCTUATION = /[,;•·]/g;
/** Other scripts are kept, so that their words are reported as not understood. */
const OTHER_CHARACTERS = /[^A-Z0-9\u0370-\u1fff\u3041-\ud7a3:,/&+-]+/g;

/** Reduces `text` to upper-case letters, digits, ":,/&+-" and single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(ACCENT_OR_INVISIBLE, '')
    .replace(APOSTROPHE, '')
    .replace(DASHES, '-')
    .replace(STROKE_IN_NUMBER, 'I')
    .replace(COLON_VARIANT, '$1:')
    .replace(LIST_PUNCTUATION, ',')
    .replace(OTHER_CHARACTERS, ' ')
    .trim();
}
