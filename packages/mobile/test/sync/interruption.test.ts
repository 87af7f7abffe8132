import { MINUTE_MS } from '../../src/domain/time';
import { setUpTwoDevices } from './fixtures';

/** Every side effect of a sync, as an adapter and its method. */
const OPERATIONS = [
  ['apiClient', 'syncLocations'],
  ['apiClient', 'uploadPhoto'],
  ['apiClient', 'downloadPhoto'],
  ['keyValueStorage', 'setEntries'],
  ['photoStorage', 'writePhoto'],
];
const STEP_COUNT = 19;
const STEP_NUMBERS = Array.from(
  { length: STEP_COUNT },
  (_, index) => index + 1
);

/** Leaves the phone offline with several pages and a photo to exchange each way. */
async function setUpDivergedDevices() {
  const fixture = await setUpTwoDevices();
  const { clock, phone, serverAccount, tablet } = fixture;
  const editedId = await phone.createLocation();
  const deletedId = await phone.createLocation();
  await phone.setConnected(false);
  clock.advanceBy(MINUTE_MS);
  await phone.updateLocation(editedId, { nickname: 'Edited' });
  await phone.deleteLocation(deletedId);
  const uploadId = await phone.createLocationWithPhoto('upload.jpg', {
    nickname: 'Phone',
  });
  const downloadId = await tablet.createLocationWithPhoto('download.jpg', {
    nickname: 'Tablet 1',
  });
  await tablet.createLocation({ nickname: 'Tablet 2' });
  serverAccount.pageSize = 1;
  return { ...fixture, downloadId, uploadId };
}

/** Routes each side effect through `interceptStep` until `restore` is called. */
function interceptSteps(device, interceptStep) {
  let stepCount = 0;
  const spies = OPERATIONS.map(([adapterName, methodName]) => {
    const adapter = device.adapters[adapterName];
    const method = adapter[methodName].bind(adapter);
    return jest.spyOn(adapter, methodName).mockImplementation((...args) => {
      stepCount += 1;
      return interceptStep(stepCount, () => method(...args));
    });
  });
  return {
    getStepCount: () => stepCount,
    restore: () => spies.forEach(spy => spy.mockRestore()),
  };
}

test('STEP_COUNT covers every step of the sync', async () => {
  const { phone } = await setUpDivergedDevices();
  const interception = interceptSteps(phone, (_, runStep) => runStep());

  await phone.setConnected(true);

  expect(interception.getStepCount()).toBe(STEP_COUNT);
});

describe.each([
  ['before a step takes effect', false],
  ['after a step takes effect, with its result lost', true],
])('a sync that stops %s', (_, takesEffect) => {
  test.each(STEP_NUMBERS)(
    'loses and duplicates nothing at step %i',
    async lastStepNumber => {
      const { downloadId, phone, server, tablet, uploadId } =
        await setUpDivergedDevices();
      const interception = interceptSteps(
        phone,
        async (stepNumber, runStep) => {
          if (stepNumber < lastStepNumber) {
            return runStep();
          }
          if (stepNumber === lastStepNumber && takesEffect) {
            await runStep();
          }
          throw new Error(`The process stopped at step ${lastStepNumber}`);
        }
      );
      await phone.setConnected(true);
      interception.restore();

      await phone.launchApp();
      await tablet.syncNow();

      for (const device of [phone, tablet]) {
        expect(device.nicknames).toEqual([
          'Edited',
          'Phone',
          'Tablet 1',
          'Tablet 2',
        ]);
        expect(device.getPhotoSource(uploadId)).toBe('upload.jpg');
        expect(device.getPhotoSource(downloadId)).toBe('download.jpg');
      }
      expect(server.getLocations()).toHaveLength(4);
      expect(server.getPhotos()).toHaveLength(2);
    }
  );
});
