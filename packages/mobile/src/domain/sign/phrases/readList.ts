import {
  getValue,
  hasKind,
  type NumericKind,
  type Token,
} from '../tokens/token';
import type { Match } from './phrase';

type Connector = 'none' | 'and' | 'dash' | 'through';

export interface ListItem<Value> {
  value: Value;
  /** What joins this item to the previous one. */
  connector: Connector;
}

/** Reads items joined by commas, AND, dashes, THRU or only spaces. */
export function readList<Value>(
  tokens: Token[],
  startIndex: number,
  readItem: (index: number, previous?: ListItem<Value>) => Match<Value> | null
): Match<ListItem<Value>[]> {
  const items: ListItem<Value>[] = [];
  const followsBetween = hasKind(tokens[startIndex - 1], 'between');
  let nextIndex = startIndex;
  let connector: Match<Connector> = { value: 'none', nextIndex };
  let item = readItem(startIndex);
  while (item) {
    items.push({ value: item.value, connector: connector.value });
    nextIndex = item.nextIndex;
    connector = readConnector(tokens, nextIndex, followsBetween);
    item = readItem(connector.nextIndex, items.at(-1));
  }
  return { value: items, nextIndex };
}

export function readValueList(
  tokens: Token[],
  startIndex: number,
  kind: NumericKind
): Match<ListItem<number>[]> {
  return readList(tokens, startIndex, index => {
    const value = getValue(tokens[index], kind);
    return value === undefined ? null : { value, nextIndex: index + 1 };
  });
}

export function readConnector(
  tokens: Token[],
  index: number,
  followsBetween: boolean
): Match<Connector> {
  const hasSeparator = hasKind(tokens[index], 'separator');
  const wordIndex = hasSeparator ? index + 1 : index;
  const kind = tokens[wordIndex]?.kind;
  if (kind === 'and' || kind === 'dash' || kind === 'through') {
    return {
      value: followsBetween ? 'through' : kind,
      nextIndex: wordIndex + 1,
    };
  }
  return { value: hasSeparator ? 'and' : 'none', nextIndex: wordIndex };
}

/** One dash makes a range (MON-FRI); consecutive dashes make a list (MON-WED-FRI). */
export function isRangeEnd(items: ListItem<unknown>[], index: number): boolean {
  const hasDash = (offset: number): boolean =>
    items[index + offset]?.connector === 'dash';
  return (
    items[index]?.connector === 'through' ||
    (hasDash(0) && !hasDash(-1) && !hasDash(1))
  );
}

/** Returns whether only a space or a line break separates two of `items`. */
export function hasUnjoinedItems(items: ListItem<unknown>[]): boolean {
  return items.slice(1).some(item => item.connector === 'none');
}

/** Expands the ranges among `items`, whose values are in 1..`cycleLength`. */
export function expandList(
  items: ListItem<number>[],
  cycleLength: number
): number[] {
  return sortUnique(
    items.flatMap(({ value }, index) => {
      const previous = items[index - 1];
      return previous && isRangeEnd(items, index)
        ? expandCyclicRange(previous.value, value, cycleLength)
        : value;
    })
  );
}

/** Lists `first` to `last`, wrapping from `cycleLength` to 1. */
export function expandCyclicRange(
  first: number,
  last: number,
  cycleLength: number
): number[] {
  const length = ((last - first + cycleLength) % cycleLength) + 1;
  return Array.from(
    { length },
    (_, offset) => ((first - 1 + offset) % cycleLength) + 1
  );
}

export function sortUnique(values: number[]): number[] {
  return [...new Set(values)].sort((a, b) => a - b);
}
