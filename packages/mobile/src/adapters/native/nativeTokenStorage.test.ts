import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('react-native-sensitive-info', () => ({
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const service = 'app.curbclock';

test('stores the token without a biometric prompt', async () => {
  await nativeTokenStorage.setToken('token');

  expect(setItem).toHaveBeenCalledWith('sessionToken', 'token', {
    service,
    accessControl: 'none',
  });
});

test('returns the value of the stored item', async () => {
  getItem.mockResolvedValue({ key: 'sessionToken', value: 'token' });

  expect(await nativeTokenStorage.getToken()).toBe('token');
  expect(getItem).toHaveBeenCalledWith('sessionToken', { service });
});

test('returns null without a stored item', async () => {
  getItem.mockResolvedValue(null);

  expect(await nativeTokenStorage.getToken()).toBeNull();
});

test('deletes the item', async () => {
  await nativeTokenStorage.deleteToken();

  expect(deleteItem).toHaveBeenCalledWith('sessionToken', { service });
});
