import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

let events;
let dialog;

function createPicker(eventLog) {
  return (
    <AndroidDateTimePicker
      mode="date"
      value="2026-04-15"
      onChange={value => eventLog.push(value)}
      onClose={() => eventLog.push('close')}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  events = [];
  render(createPicker(events));
  [dialog] = DateTimePickerAndroid.open.mock.lastCall;
});

test('opens the dialog at the value in UTC', () => {
  expect(dialog).toMatchObject({
    mode: 'date',
    value: new Date('2026-04-15T00:00:00Z'),
    timeZoneName: 'UTC',
  });
});

test('reports the value and then closes on confirm', () => {
  dialog.onValueChange({}, new Date('2026-04-16T00:00:00Z'));

  expect(events).toEqual(['2026-04-16', 'close']);
});

test.each(['onDismiss', 'onError'])('only closes after %s', callbackName => {
  dialog[callbackName]();

  expect(events).toEqual(['close']);
});

test('does not reopen the dialog when the callbacks change', () => {
  screen.rerender(createPicker([]));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest callbacks', () => {
  const latestEvents = [];
  screen.rerender(createPicker(latestEvents));

  dialog.onDismiss();

  expect(latestEvents).toEqual(['close']);
});

test('dismisses the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
