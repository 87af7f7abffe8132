import type { RecognizedLine } from '../recognizedLine';

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;

/** Splits at line breaks, dividing each frame evenly, and drops blank lines. */
export function splitLines(lines: RecognizedLine[]): RecognizedLine[] {
  return lines.flatMap(({ text, frame }) => {
    const texts = text.split(LINE_BREAKS).filter(part => part.trim() !== '');
    const height = (frame?.height ?? 0) / texts.length;
    return texts.map((part, index) => ({
      text: part,
      frame: frame && { ...frame, top: frame.top + index * height, height },
    }));
  });
}
