/** Returns "a", "a & b" or "a, b & c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], conjunction = '&'): string {
  if (items.length <= 2) {
    return items.join(` ${conjunction} `);
  }
  return [items.slice(0, -1).join(', '), items.at(-1)].join(` ${conjunction} `);
}

/** Returns "1 spot" or "4 spots", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
