const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

/** Replaces each letter that OCR confuses with a digit by that digit. */
export function foldHomoglyphs(text: string): string {
  let foldedText = '';
  for (const character of text) {
    foldedText += DIGITS_BY_LETTER[character] ?? character;
  }
  return foldedText;
}
