/** Trims `text` and replaces each run of white space or control characters with a space. */
export function normalizeWhitespace(text: string): string {
  // eslint-disable-next-line no-control-regex -- pasted text can contain them
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}
