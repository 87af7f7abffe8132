import type { Location } from '../../src/domain/location';
import { parseLocalTime } from '../builders';
import { FakeClock } from '../fakes/FakeClock';
import { FakeServer } from '../fakes/FakeServer';
import { TestDevice } from './TestDevice';

export const PENDING_ADDRESS: Partial<Location> = {
  addressStatus: 'pending',
  street: null,
  houseRange: null,
  city: null,
  postcode: null,
  countryCode: null,
};

/** `launchDevice` adds a guest device that shares the first one's passkeys. */
export async function setUpGuest() {
  const clock = new FakeClock(parseLocalTime('2026-05-13 12:00'));
  const server = new FakeServer(clock);
  const keychain = { credentialId: null };
  const launchDevice = async () => {
    const device = new TestDevice(server, clock, keychain);
    await device.launchApp();
    return device;
  };
  return { clock, server, launchDevice, phone: await launchDevice() };
}

export async function setUpAccount() {
  const fixture = await setUpGuest();
  await fixture.phone.signIn('registration');
  const [serverAccount] = fixture.server.accounts.values();
  return { ...fixture, serverAccount: serverAccount! };
}

export async function setUpTwoDevices() {
  const fixture = await setUpAccount();
  const tablet = await fixture.launchDevice();
  await tablet.signIn();
  return { ...fixture, tablet };
}
