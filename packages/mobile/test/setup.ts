import { format } from 'node:util';

// A warning fails the test that caused it.

let warnings = [];

beforeEach(() => {
  warnings = [];
  console.warn = console.error = (...values) =>
    warnings.push(format(...values));
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
