import { REQUEST_LATENCY_MS } from '../../../test/fakes/FakeServerAccount';
import { setUpAccount, setUpTwoDevices } from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';
import { ApiError } from '../../api/ApiError';
import { MINUTE_MS } from '../../domain/time';

test('a photo reaches the other device', async () => {
  const { phone, tablet } = await setUpTwoDevices();
  const id = await phone.createLocationWithPhoto('sign.jpg');

  await tablet.syncNow();

  expect(tablet.getPhotoSource(id)).toBe('sign.jpg');
});

test.each(['uploadPhoto', 'downloadPhoto'])(
  'a failure of %s does not block the record',
  async route => {
    const { phone, server, tablet } = await setUpTwoDevices();
    server.failNextRequest(route);

    const id = await phone.createLocationWithPhoto('sign.jpg');
    await tablet.syncNow();

    expect(tablet.getLocation(id)).toMatchObject({ photoLocalUri: null });
  }
);

test('a slow upload does not delay a later edit', async () => {
  const { phone, server } = await setUpAccount();
  server.delayNextResponse('uploadPhoto');
  const id = await phone.createLocationWithPhoto('sign.jpg');

  await phone.updateLocation(id, { nickname: 'Edited' });

  expect(server.getLocations()).toMatchObject([{ nickname: 'Edited' }]);
});

test('a refused photo does not block the next photo', async () => {
  const { phone, server } = await setUpAccount();
  await phone.setConnected(false);
  await phone.createLocationWithPhoto('refused.jpg');
  await phone.createLocationWithPhoto('accepted.jpg');
  const { apiClient } = phone.adapters;
  const { uploadPhoto } = apiClient;
  apiClient.uploadPhoto = (token, key, bytes) =>
    Buffer.from(bytes).toString() === 'refused.jpg'
      ? Promise.reject(new ApiError('refused'))
      : uploadPhoto(token, key, bytes);

  await phone.setConnected(true);

  expect(server.getPhotos()).toHaveLength(1);
});

test('a failed upload is retried after a delay', async () => {
  const { clock, phone, server } = await setUpAccount();
  server.failNextRequest('uploadPhoto');
  await phone.createLocationWithPhoto('sign.jpg');
  expect(server.getPhotos()).toHaveLength(0);

  clock.advanceBy(MINUTE_MS);
  await flushPromises();

  expect(server.getPhotos()).toHaveLength(1);
});

test('the photo key syncs after an upload that was clamped by 1 ms', async () => {
  const { phone, server } = await setUpAccount();
  phone.clockSkewMs = REQUEST_LATENCY_MS + 1;
  server.allowNextRequest('uploadPhoto');
  server.failNextRequest('uploadPhoto');

  await phone.createLocationWithPhoto('sign.jpg');

  expect(server.getLocations()).toMatchObject([
    { photoRemoteKey: expect.any(String) },
  ]);
});

test('a download that ends after sign-out leaves no file', async () => {
  const { phone, server, tablet } = await setUpTwoDevices();
  await phone.createLocationWithPhoto('sign.jpg');
  const response = server.delayNextResponse('downloadPhoto');
  void tablet.syncNow();
  await response.handled;

  await tablet.accountService.signOut({ keepLocations: false });
  response.release();
  await flushPromises();

  expect(tablet.adapters.photoStorage.photos.size).toBe(0);
});

describe("a photo key that is written after another device's offline change", () => {
  async function uploadPhotoAfter(changeLocation) {
    const { clock, phone, server, tablet } = await setUpTwoDevices();
    const response = server.delayNextResponse('uploadPhoto');
    const id = await phone.createLocationWithPhoto('sign.jpg');
    await tablet.syncNow();
    await tablet.setConnected(false);
    clock.advanceBy(MINUTE_MS);
    await changeLocation(tablet, id);
    clock.advanceBy(MINUTE_MS);
    response.release();
    await flushPromises();
    await tablet.setConnected(true);
    await phone.syncNow();
    await tablet.syncNow();
    return { id, phone, tablet };
  }

  test('keeps both the edit and the photo', async () => {
    const { id, tablet } = await uploadPhotoAfter((device, id) =>
      device.updateLocation(id, { nickname: 'Edited' })
    );

    expect(tablet.nicknames).toEqual(['Edited']);
    expect(tablet.getPhotoSource(id)).toBe('sign.jpg');
  });

  test('does not undo a deletion', async () => {
    const { phone } = await uploadPhotoAfter((device, id) =>
      device.deleteLocation(id)
    );

    expect(phone.nicknames).toEqual([]);
  });
});
