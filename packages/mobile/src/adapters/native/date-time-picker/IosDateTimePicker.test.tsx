import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(props) {
  render(<IosDateTimePicker {...props} />);
  const [pickerProps] = DateTimePicker.mock.lastCall;
  return pickerProps;
}

test.each([
  ['time', '02:30', 'T02:30:00'],
  ['date', '2026-03-08', '2026-03-08T'],
])('shows the %s %s in UTC', (mode, value, expected) => {
  const pickerProps = renderPicker({ mode, value });

  expect(pickerProps.timeZoneName).toBe('UTC');
  expect(pickerProps.value.toISOString()).toContain(expected);
});

test.each([
  ['time', '08:00', '00:05'],
  ['date', '2026-03-08', '2026-04-15'],
])('reports a changed %s as text', (mode, value, expected) => {
  const onChange = jest.fn();

  renderPicker({ mode, value, onChange }).onValueChange(
    {},
    new Date('2026-04-15T00:05:00Z')
  );

  expect(onChange).toHaveBeenCalledWith(expected);
});
