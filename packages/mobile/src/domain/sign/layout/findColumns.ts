import {
  getCenterX,
  getHorizontalOverlap,
  getRight,
  type FramedLine,
} from './geometry';
import { hasDayAndTime, hasHeading } from './lineWording';

// Gutter widths, in mean line heights.
const WIDE_GUTTER = 1.5;
const MAX_GUTTER_WITHIN_SIGN = 6;

/** Consecutive lines that lie on both sides of a vertical gutter. */
interface Columns {
  startIndex: number;
  nextIndex: number;
  left: FramedLine[];
  right: FramedLine[];
  gutterWidth: number;
}

/** Finds the runs of two columns in `lines`, which are sorted from top to bottom. */
export function findColumns(lines: FramedLine[]): Columns[] {
  const runs: Columns[] = [];
  lines.forEach((line, index) => {
    const minIndex = runs.at(-1)?.nextIndex ?? 0;
    const nextLine = lines[index + 1];
    if (
      index < minIndex ||
      !nextLine ||
      getHorizontalOverlap(line, nextLine) >= 0
    ) {
      return;
    }
    let gutterLeft = Math.min(getRight(line), getRight(nextLine));
    let gutterRight = Math.max(line.frame.left, nextLine.frame.left);
    /** Narrows the gutter to avoid `other`, or returns false if `other` spans it. */
    const narrowGutter = (other: FramedLine | undefined): boolean => {
      if (!other) {
        return false;
      }
      const isLeft = getCenterX(other) < (gutterLeft + gutterRight) / 2;
      const left = isLeft ? Math.max(gutterLeft, getRight(other)) : gutterLeft;
      const right = isLeft
        ? gutterRight
        : Math.min(gutterRight, other.frame.left);
      if (left < right) {
        [gutterLeft, gutterRight] = [left, right];
      }
      return left < right;
    };

    let nextIndex = index + 2;
    while (narrowGutter(lines[nextIndex])) {
      nextIndex++;
    }
    let startIndex = index;
    while (startIndex > minIndex && narrowGutter(lines[startIndex - 1])) {
      startIndex--;
    }
    const runLines = lines.slice(startIndex, nextIndex);
    runs.push({
      startIndex,
      nextIndex,
      left: runLines.filter(({ frame }) => frame.left < gutterRight),
      right: runLines.filter(({ frame }) => frame.left >= gutterRight),
      gutterWidth: gutterRight - gutterLeft,
    });
  });
  return runs;
}

/**
 * Decides how to read two columns. Geometry alone cannot tell two adjacent signs
 * from a table of days and times, so the wording of each column counts too.
 */
export function classifyColumns({
  left,
  right,
  gutterWidth,
}: Columns): 'separateSigns' | 'columnsOfOneSign' | 'tableRows' {
  const lines = [...left, ...right];
  const meanHeight =
    lines.reduce((sum, line) => sum + line.frame.height, 0) / lines.length;
  if (gutterWidth > MAX_GUTTER_WITHIN_SIGN * meanHeight) {
    return 'separateSigns';
  }
  const columns = [left, right];
  const areIndependent =
    gutterWidth > WIDE_GUTTER * meanHeight
      ? columns.some(isSelfContained)
      : columns.every(isSelfContained);
  if (!areIndependent) {
    return 'tableRows';
  }
  return columns.some(hasHeading) ? 'separateSigns' : 'columnsOfOneSign';
}

function isSelfContained(lines: FramedLine[]): boolean {
  return hasHeading(lines) || hasDayAndTime(lines);
}
