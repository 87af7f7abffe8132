import type { RecognizedLine } from '../recognizedLine';
import { classifyColumns, findColumns } from './findColumns';
import {
  getBottom,
  getCenterY,
  getHorizontalOverlap,
  getVerticalOverlap,
  type FramedLine,
} from './geometry';
import { hasDayAndTime } from './lineWording';

// Vertical gaps, in heights of the taller of two consecutive lines.
const MAX_GAP_WITHIN_PARAGRAPH = 1.2;
const MAX_GAP_WITHIN_SIGN = 2;

const MIN_ROW_VERTICAL_OVERLAP = 0.5;
const MAX_ROW_HORIZONTAL_OVERLAP = 0.3;
/** Separates three or four adjacent signs, and bounds the recursion. */
const MAX_COLUMN_DEPTH = 3;

/**
 * Returns the texts in reading order, as blocks that no sign extends beyond.
 * Without usable frames, the lines are one block in their given order.
 */
export function arrangeBlocks(lines: RecognizedLine[]): string[][] {
  const blocks =
    lines.every(hasFrame) && !isRotated(lines)
      ? splitBlocks(
          [...lines].sort(
            (a, b) =>
              getCenterY(a) - getCenterY(b) || a.frame.left - b.frame.left
          ),
          0
        )
      : [lines];
  return blocks.map(block => block.map(line => line.text));
}

function hasFrame(line: RecognizedLine): line is FramedLine {
  const { frame } = line;
  return (
    !!frame &&
    frame.width > 0 &&
    frame.height > 0 &&
    Number.isFinite(frame.left + frame.top + frame.width + frame.height)
  );
}

/** In a sideways photo, most lines are taller than they are wide. */
function isRotated(lines: FramedLine[]): boolean {
  return (
    lines.filter(({ frame }) => frame.height > frame.width).length >
    lines.length / 2
  );
}

/** `lines` are sorted from top to bottom. */
function splitBlocks(lines: FramedLine[], depth: number): FramedLine[][] {
  return splitAtGaps(lines, MAX_GAP_WITHIN_SIGN)
    .flatMap(splitSchedules)
    .flatMap(group =>
      depth < MAX_COLUMN_DEPTH ? splitColumns(group, depth) : [sortRows(group)]
    );
}

/** A smaller gap separates signs only if every part has a whole schedule. */
function splitSchedules(lines: FramedLine[]): FramedLine[][] {
  const paragraphs = splitAtGaps(lines, MAX_GAP_WITHIN_PARAGRAPH);
  return paragraphs.length > 1 && paragraphs.every(hasDayAndTime)
    ? paragraphs
    : [lines];
}

function splitColumns(lines: FramedLine[], depth: number): FramedLine[][] {
  const blocks: FramedLine[][] = [];
  let block: FramedLine[] = [];
  let nextIndex = 0;
  for (const columns of findColumns(lines)) {
    const layout = classifyColumns(columns);
    if (layout === 'tableRows') {
      continue;
    }
    block.push(...sortRows(lines.slice(nextIndex, columns.startIndex)));
    nextIndex = columns.nextIndex;
    const columnBlocks = [columns.left, columns.right].flatMap(column =>
      splitBlocks(column, depth + 1)
    );
    if (layout === 'columnsOfOneSign') {
      block.push(...columnBlocks.flat());
    } else {
      blocks.push(block, ...columnBlocks);
      block = [];
    }
  }
  blocks.push([...block, ...sortRows(lines.slice(nextIndex))]);
  return blocks.filter(({ length }) => length > 0);
}

/** Orders the lines of each row from left to right. */
function sortRows(lines: FramedLine[]): FramedLine[] {
  return groupConsecutive(lines, isSameRow).flatMap(row =>
    row.sort((a, b) => a.frame.left - b.frame.left)
  );
}

function splitAtGaps(lines: FramedLine[], maxGap: number): FramedLine[][] {
  return groupConsecutive(lines, (upper, lower) => {
    const lineHeight = Math.max(upper.frame.height, lower.frame.height);
    return lower.frame.top - getBottom(upper) <= maxGap * lineHeight;
  });
}

function isSameRow(a: FramedLine, b: FramedLine): boolean {
  return (
    getVerticalOverlap(a, b) > MIN_ROW_VERTICAL_OVERLAP &&
    getHorizontalOverlap(a, b) < MAX_ROW_HORIZONTAL_OVERLAP
  );
}

function groupConsecutive(
  lines: FramedLine[],
  isSameGroup: (previous: FramedLine, line: FramedLine) => boolean
): FramedLine[][] {
  const groups: FramedLine[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (previous && isSameGroup(previous, line)) {
      groups.at(-1)?.push(line);
    } else {
      groups.push([line]);
    }
  });
  return groups;
}
