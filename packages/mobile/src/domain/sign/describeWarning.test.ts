import { readSign } from '../../../test/sign/readSign';
import { describeWarning } from './describeWarning';

test.each([
  ['TUESDAV 8AM-10AM', 'We read “TUESDAV” as Tuesday.'],
  ['TUE 8AMT010AM', 'We read “8AMT010AM” as 8:00–10:00 AM.'],
  ['TUE 8-10', 'We couldn’t see AM or PM, so we assumed 8:00–10:00 AM.'],
  ['TUE 8AM-10PM', '8:00 AM–10:00 PM is an unusual time for sweeping.'],
  [
    'TUE 8AM-10AM HOLIDAYS 4 TO 6AM',
    'We didn’t understand “HOLIDAYS 4 TO 6AM”.',
  ],
  ['EVERY OTHER TUE 8AM-10AM', 'We can’t turn “EVERY OTHER” into a schedule.'],
  ['MON FRI 8AM-10AM', '“MON FRI” could be a list or a range.'],
  [
    'EXCEPT SUN 8AM-9AM',
    '“EXCEPT SUN 8AM-9AM” could be when parking is allowed.',
  ],
  [
    'TUE 8AM-10AM STREET CLEANING DEC-MAR',
    'Dec–Mar is an unusual season for sweeping.',
  ],
  ['8AM-10AM', 'We found a time but not its days.'],
  ['TUESDAY', 'We couldn’t read the time.'],
  ['THU APR 15 8AM-10AM', 'Wed Apr 15 doesn’t match the weekday on the sign.'],
  ['APR 9 8AM-10AM', 'Thu Apr 9 has already passed.'],
])('describes the warning for %s', (text, expected) => {
  const sentences = readSign(text).warnings.map(describeWarning);

  expect(sentences.map(sentence => sentence.replaceAll('\u00a0', ' '))).toEqual(
    [expected]
  );
});
