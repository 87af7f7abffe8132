import { screen } from '@testing-library/react-native';
import { formatLocalTime } from '../builders';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function listPendingAlertTimes(device) {
  return device.alertScheduler.pendingNotifications
    .filter(({ kind }) => kind === 'sweep')
    .map(({ fireAt }) => formatLocalTime(fireAt));
}

/** Returns the nicknames of the mounted Saved rows, in order. */
export function listSavedNicknames() {
  return screen
    .queryAllByLabelText(/\. (Clear|Soon|Sweeping now|Moved)\. /)
    .map(row => row.props.accessibilityLabel.split('. ')[0]);
}
