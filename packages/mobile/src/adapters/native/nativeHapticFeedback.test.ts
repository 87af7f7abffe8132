import { trigger } from 'react-native-haptic-feedback';
import { nativeHapticFeedback } from './nativeHapticFeedback';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('plays the system success pattern', () => {
  nativeHapticFeedback.playSuccess();

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
