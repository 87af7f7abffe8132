/** Adds `value` or removes it, and returns the result in ascending order. */
export function toggleValue(values: number[], value: number): number[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value].sort((a, b) => a - b);
}
