import { buildLocation } from '../../../test/builders';
import { createSearchFilter } from './searchLocations';

const LOCATION = buildLocation({ nickname: 'Mom’s Café' });

test.each([
  '',
  '  MOM ',
  "mom's",
  'moms cafe',
  'valencia st.',
  'Valencia Street',
  'valencia stre',
  '800-898',
  'francisco, valencia',
  '94110',
  'ｖａｌｅｎｃｉａ',
])('%j matches', query => {
  expect(createSearchFilter(query)(LOCATION)).toBe(true);
});

test.each(['valencia avenue', 'dad', '(', 'v*a'])(
  '%j does not match',
  query => {
    expect(createSearchFilter(query)(LOCATION)).toBe(false);
  }
);

test('an abbreviation matches an address that was typed in full', () => {
  const location = buildLocation({ street: '12 Ocean Boulevard' });

  expect(createSearchFilter('ocean blvd')(location)).toBe(true);
});
