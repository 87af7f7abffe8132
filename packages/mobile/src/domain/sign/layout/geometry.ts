import type { RecognizedLine } from '../recognizedLine';

export type FramedLine = Required<RecognizedLine>;

export function getRight({ frame }: FramedLine): number {
  return frame.left + frame.width;
}

export function getBottom({ frame }: FramedLine): number {
  return frame.top + frame.height;
}

export function getCenterX({ frame }: FramedLine): number {
  return frame.left + frame.width / 2;
}

export function getCenterY({ frame }: FramedLine): number {
  return frame.top + frame.height / 2;
}

/** Returns the shared width as a fraction of the narrower line; negative for a gap. */
export function getHorizontalOverlap(a: FramedLine, b: FramedLine): number {
  const overlap =
    Math.min(getRight(a), getRight(b)) - Math.max(a.frame.left, b.frame.left);
  return overlap / Math.min(a.frame.width, b.frame.width);
}

/** Returns the shared height as a fraction of the shorter line; negative for a gap. */
export function getVerticalOverlap(a: FramedLine, b: FramedLine): number {
  const overlap =
    Math.min(getBottom(a), getBottom(b)) - Math.max(a.frame.top, b.frame.top);
  return overlap / Math.min(a.frame.height, b.frame.height);
}
