// Pasted text can contain both of these, and the server rejects them.
// eslint-disable-next-line no-control-regex
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f]+/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Returns `text` as one trimmed line of well-formed Unicode. */
export function sanitizeText(text: string): string {
  return text
    .replace(LONE_SURROGATES, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}
