import fc from 'fast-check';

/**
 * Errors that leave a trace in the text. One valid digit or word misread as
 * another leaves none, so no parser can detect it.
 */
const OCR_ERRORS: [pattern: RegExp, replacements: string[]][] = [
  [/O/g, ['0', 'Q']],
  [/0/g, ['O', 'o', 'D']],
  [/I/g, ['1', 'l']],
  [/1/g, ['I', 'l', '|']],
  [/S/g, ['5']],
  [/5/g, ['S']],
  [/8/g, ['B']],
  [/2/g, ['Z']],
  [/&/g, ['8']],
  [/[A-Z]/g, ['X', 'K', 'V']],
  [/(?<=[A-Z]{2})[A-Z](?=[A-Z]{3})/g, ['']],
  [
    /(?<=[AP]M|NOON) ?(?:TO|-) ?/g,
    ['', ' ', 'T', 'T0', '10', ' 1O ', '0', '='],
  ],
  [/(?<!\d)\s|\s(?!\d)/g, ['']],
  [/(?<=\w)(?=\w)/g, [' ']],
];

/** A function that applies one OCR error to a text, if the text allows it. */
export const ocrError: fc.Arbitrary<(text: string) => string> = fc
  .constantFrom(...OCR_ERRORS)
  .chain(([pattern, replacements]) =>
    fc
      .tuple(fc.constantFrom(...replacements), fc.noBias(fc.nat()))
      .map(([replacement, matchNumber]) => (text: string) => {
        const matches = [...text.matchAll(pattern)];
        const match = matches[matchNumber % matches.length];
        return match
          ? text.slice(0, match.index) +
              replacement +
              text.slice(match.index + match[0].length)
          : text;
      })
  );
