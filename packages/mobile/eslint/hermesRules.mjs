// Jest and the browser preview have these APIs; Hermes does not.

const message = 'Hermes does not implement this API.';

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'ListFormat', message },
  ],
};
