import { sanitizeText } from './text';

test.each([
  [' Mom’s \n house\t', 'Mom’s house'],
  ['A\u0000B', 'A B'],
  ['Car 🚗', 'Car 🚗'],
  ['Car 🚗'.slice(0, -1), 'Car'],
])('%j becomes %j', (text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});
