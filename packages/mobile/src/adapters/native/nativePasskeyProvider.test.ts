import { Passkey } from 'react-native-passkey';
import { nativePasskeyProvider } from './nativePasskeyProvider';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn(), isSupported: jest.fn() },
}));

test.each([true, false])('isSupported passes on %s', isSupported => {
  Passkey.isSupported.mockReturnValue(isSupported);

  expect(nativePasskeyProvider.isSupported()).toBe(isSupported);
});

describe.each([
  ['createCredential', Passkey.create],
  ['getCredential', Passkey.get],
])('%s', (methodName, libraryMethod) => {
  const runCeremony = () =>
    nativePasskeyProvider[methodName]({ challenge: 'abc' });

  test("passes the server's options and returns the credential", async () => {
    const credential = { id: 'id', rawId: 'rawId', response: {} };
    libraryMethod.mockResolvedValue(credential);

    expect(await runCeremony()).toEqual(credential);
    expect(libraryMethod).toHaveBeenLastCalledWith({ challenge: 'abc' });
  });

  test('fills an omitted rawId', async () => {
    libraryMethod.mockResolvedValue({ id: 'id' });

    expect(await runCeremony()).toMatchObject({ rawId: 'id' });
  });

  test.each([
    [{ error: 'UserCancelled' }, 'canceled'],
    [{ error: 'NoCredentials' }, 'noPasskey'],
    [{ error: 'TimedOut' }, 'timeout'],
    [{ error: 'BadConfiguration' }, 'failed'],
    [undefined, 'failed'],
  ])('maps the rejection %j to %s', async (rejection, reason) => {
    libraryMethod.mockRejectedValue(rejection);

    await expect(runCeremony()).rejects.toMatchObject({ reason });
  });
});
