import { MAX_RECOGNIZED_TEXT_LENGTH } from '../limits';
import type { RecognizedLine } from './recognizedLine';
import type { SignReading } from './signReading';

const WEEKDAY_PREFIXES = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];
const WEEKDAY =
  /\b(MON|TUE|WED|THU|FRI|SAT|SUN)(?:S|NES|RS?|UR)?(?:DAYS?)?\b/gi;
const ORDINAL = /\b([1-5])(?:ST|ND|RD|TH)\b/gi;
const TIME_RANGE =
  /\b(1[0-2]|\d)(?::([0-5]\d))? ?([AP])M ?(?:-|TO)? ?(1[0-2]|\d)(?::([0-5]\d))? ?([AP])M/i;

function formatTime(hour = '', minute = '00', meridiem = ''): string {
  const hourOfDay = (Number(hour) % 12) + (/P/i.test(meridiem) ? 12 : 0);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/** Reads the sweeping rules from a sign's recognized lines. */
export function parseSign(
  lines: RecognizedLine[],
  now: Date = new Date()
): SignReading {
  void now;
  const texts = lines
    .flatMap(line => line.text.split(/[\r\n]/))
    .filter(text => text.trim());
  const text = texts.join('\n');
  if (text.length > MAX_RECOGNIZED_TEXT_LENGTH) {
    return {
      rules: [],
      warnings: [{ kind: 'textTooLong', ruleId: null }],
      lines: [],
      hasOtherSigns: false,
    };
  }
  const range = TIME_RANGE.exec(text);
  const weekdays = [...text.matchAll(WEEKDAY)].map(
    ([, prefix = '']) => WEEKDAY_PREFIXES.indexOf(prefix.toUpperCase()) + 1
  );
  const hasRule = range !== null && weekdays.length > 0;
  return {
    rules: hasRule
      ? [
          {
            id: 'rule-1',
            weekdays,
            weeksOfMonth: [...text.matchAll(ORDINAL)].map(([, week]) =>
              Number(week)
            ),
            startTime: formatTime(range[1], range[2], range[3]),
            endTime: formatTime(range[4], range[5], range[6]),
            months: [],
            side: 'unknown',
            excludeHolidays: false,
            sweepDates: [],
          },
        ]
      : [],
    warnings: [],
    lines: texts.map(line => ({
      text: line,
      isSchedule:
        hasRule &&
        [WEEKDAY, TIME_RANGE].some(pattern => line.search(pattern) >= 0),
    })),
    hasOtherSigns: false,
  };
}
