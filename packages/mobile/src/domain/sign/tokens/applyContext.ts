import { formatWeekOfMonth } from '../../format/formatRule';
import { EXEMPTION_SUBJECTS } from '../vocabulary';
import { foldHomoglyphs } from './homoglyphs';
import { replaceWord } from './matchWords';
import { isNumeral } from './splitWord';
import { getValue, hasKind, isPlainWord, type Token } from './token';

/** `getToken` takes an offset from `token`. Earlier tokens are already resolved. */
type ContextRule = (
  token: Token,
  getToken: (offset: number) => Token | undefined
) => Token | null;

/** "MON 8 THU" */
const resolveMisreadAmpersand: ContextRule = (token, getToken) =>
  token.text === '8' &&
  hasKind(getToken(-1), 'weekday', 'ordinal') &&
  getToken(-1)?.kind === getToken(1)?.kind
    ? replaceWord(token, { value: { kind: 'and' }, spelling: '&' })
    : null;

/** "MON 10 FRI", "APR 1 10 NOV 30" */
const resolveMisreadTo: ContextRule = (token, getToken) => {
  const joinsWeekdays =
    hasKind(getToken(-1), 'weekday') && hasKind(getToken(1), 'weekday');
  const joinsDates =
    hasKind(getToken(-2), 'month') &&
    hasKind(getToken(-1), 'number', 'ordinal') &&
    hasKind(getToken(1), 'month');
  return token.text === '10' && (joinsWeekdays || joinsDates)
    ? replaceWord(token, { value: { kind: 'through' }, spelling: 'TO' })
    : null;
};

/** Beside a weekday, ON may be what is left of MON, and ST of SAT or 1ST. */
const resolveTruncatedWord: ContextRule = (token, getToken) => {
  const getNeighbor = (step: number): Token | undefined =>
    getToken(
      hasKind(getToken(step), 'and', 'separator', 'dash', 'through')
        ? 2 * step
        : step
    );
  const isShortWeekday = (other: Token | undefined): boolean =>
    other?.kind === 'weekday' && !other.text.includes('DAY');
  const mayBeMon =
    token.text === 'ON' &&
    isShortWeekday(getNeighbor(1)) &&
    !hasKind(getToken(-1), 'except', 'negation');
  const mayBeSat = token.text === 'ST' && isShortWeekday(getNeighbor(-1));
  const mayBeFirst =
    token.text === 'ST' && hasKind(getNeighbor(1), 'weekday', 'ordinal');
  return mayBeMon || mayBeSat || mayBeFirst
    ? { ...token, kind: 'fragment' }
    : null;
};

/** "OF THU MONTH" */
const resolveMisreadThe: ContextRule = (token, getToken) =>
  token.kind === 'weekday' &&
  getToken(-1)?.text === 'OF' &&
  hasKind(getToken(1), 'monthly')
    ? { ...token, kind: 'fragment' }
    : null;

/** "APRIL I", "NOV 3O" */
const resolveMisreadDayOfMonth: ContextRule = (token, getToken) => {
  if (token.kind !== 'unknown' || !hasKind(getToken(-1), 'month')) {
    return null;
  }
  const spelling = foldHomoglyphs(token.text);
  return isNumeral(spelling)
    ? replaceWord(token, {
        value: { kind: 'number', value: Number(spelling) },
        spelling,
      })
    : null;
};

/** "WEEKS 1 & 3", "2 & 4TH MON" */
const resolveWeekNumber: ContextRule = (token, getToken) => {
  if (token.kind !== 'number' || !isWeekNumber(token)) {
    return null;
  }
  const ordinal = { kind: 'ordinal', value: token.value } as const;
  const continuesList =
    hasKind(getToken(-1), 'and', 'separator') &&
    hasKind(getToken(-2), 'ordinal') &&
    !hasKind(getToken(1), 'dash', 'through');
  if (continuesList || hasKind(getToken(-1), 'week')) {
    return { ...token, ...ordinal };
  }
  const startsList =
    hasKind(getToken(1), 'and', 'separator') &&
    isWeekNumber(getToken(2)) &&
    !hasKind(getToken(-1), 'month', 'dash', 'through');
  return startsList
    ? replaceWord(token, {
        value: ordinal,
        spelling: formatWeekOfMonth(token.value).toUpperCase(),
      })
    : null;
};

/** "3RD AVE" is not week 3, and "CHURCH ST" is not a restriction. */
const resolveStreetName: ContextRule = (token, getToken) =>
  hasKind(token, 'ordinal', 'restriction') &&
  hasKind(getToken(1), 'street') &&
  !hasKind(getToken(-1), 'month')
    ? { ...token, kind: 'unknown' }
    : null;

/** "AMBULETTES ONLY" reserves the curb, whereas "TUESDAY ONLY" does not. */
const resolveOnly: ContextRule = (token, getToken) =>
  token.kind === 'only' && hasKind(getToken(-1), 'unknown')
    ? { ...token, kind: 'restriction' }
    : null;

/** "ODD TUESDAYS" is not a side of the street. */
const resolveParity: ContextRule = (token, getToken) => {
  const nextToken = getToken(1);
  return ['ODD', 'EVEN'].includes(token.text) &&
    nextToken?.text.endsWith('DAYS')
    ? { ...token, kind: 'unsupported', text: `${token.text} ${nextToken.text}` }
    : null;
};

/** A numeric date away from the schedule may be the sign's print date: "REV 2/09". */
const resolveIsolatedDate: ContextRule = (token, getToken) => {
  const isInSchedule = (offset: number): boolean =>
    hasKind(
      getToken(offset),
      'weekday',
      'timeRange',
      'date',
      'and',
      'separator',
      'dash',
      'through'
    );
  if (token.kind !== 'date' || isInSchedule(-1) || isInSchedule(1)) {
    return null;
  }
  return hasKind(getToken(-1), 'unknown')
    ? { ...token, kind: 'unknown' }
    : { ...token, warnings: [{ kind: 'ambiguousGrouping' }] };
};

/** NO negates "NO SCHEDULED SWEEPING"; elsewhere its subject is unknown. */
const resolveNo: ContextRule = (token, getToken) => {
  if (token.text !== 'NO') {
    return null;
  }
  const negatesSweeping = hasKind(
    getToken(isPlainWord(getToken(1)) ? 2 : 1),
    'sweeping'
  );
  return { ...token, kind: negatesSweeping ? 'negation' : 'unknown' };
};

/** "THIS THURSDAY" is one date, not every Thursday. */
const resolveRelativeDay: ContextRule = (token, getToken) => {
  const nextToken = getToken(1);
  return token.text === 'THIS' && nextToken?.kind === 'weekday'
    ? { ...token, kind: 'unsupported', text: `${token.text} ${nextToken.text}` }
    : null;
};

/** "PERMIT HOLDERS NOT EXEMPT" is a note within a sign, not another sign's heading. */
const resolveExemptionSubject: ContextRule = (token, getToken) => {
  if (!EXEMPTION_SUBJECTS.includes(token.text)) {
    return null;
  }
  const predicate = [1, 2, 3, 4]
    .map(getToken)
    .find(
      other => !isPlainWord(other) && !hasKind(other, 'restriction', 'parking')
    );
  return hasKind(predicate, 'notExempt') || hasKind(getToken(-1), 'including')
    ? { ...token, kind: 'unknown' }
    : null;
};

const CONTEXT_RULES = [
  resolveIsolatedDate,
  resolveMisreadAmpersand,
  resolveMisreadTo,
  resolveMisreadThe,
  resolveTruncatedWord,
  resolveMisreadDayOfMonth,
  resolveWeekNumber,
  resolveStreetName,
  resolveOnly,
  resolveParity,
  resolveNo,
  resolveRelativeDay,
  resolveExemptionSubject,
];

/** Reclassifies the tokens whose meaning depends on adjacent ones. */
export function applyContext(tokens: Token[]): Token[] {
  const resolvedTokens = [...tokens];
  tokens.forEach((token, index) => {
    const getToken = (offset: number): Token | undefined =>
      resolvedTokens[index + offset];
    for (const resolveToken of CONTEXT_RULES) {
      const resolvedToken = resolveToken(token, getToken);
      if (resolvedToken) {
        resolvedTokens[index] = resolvedToken;
        break;
      }
    }
  });
  return resolvedTokens;
}

function isWeekNumber(token: Token | undefined): boolean {
  const value = getValue(token, 'number', 'ordinal') ?? 0;
  return value >= 1 && value <= 5;
}
