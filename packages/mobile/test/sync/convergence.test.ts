import fc from 'fast-check';
import { toRemoteLocation } from '../../src/domain/sync/remoteLocation';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { REQUEST_LATENCY_MS } from '../fakes/FakeServerAccount';
import { PENDING_ADDRESS, setUpTwoDevices } from './fixtures';
import { flushPromises } from '../flushPromises';

const ACTIONS = {
  async create({ device, history }) {
    history.createdIds.add(
      await device.createLocationWithPhoto('sign.jpg', PENDING_ADDRESS)
    );
  },
  async edit({ device, location, nickname }) {
    if (location) {
      await device.updateLocation(location.id, { nickname });
    }
  },
  async delete({ device, history, location }) {
    if (location) {
      history.deletedIds.add(location.id);
      await device.deleteLocation(location.id);
    }
  },
  async advanceTime({ clock, elapsedMs, server }) {
    clock.advanceBy(elapsedMs);
    server.purgeTombstones();
    await flushPromises();
  },
  skewClock({ clockSkewMs, device }) {
    device.clockSkewMs = clockSkewMs;
  },
  disconnect: ({ device }) => device.setConnected(false),
  connect: ({ device }) => device.setConnected(true),
  restart: ({ device }) => device.launchApp(),
  loseResponse: ({ server }) => server.loseNextResponse('syncLocations'),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'edit', 'edit'),
  deviceIndex: fc.nat(2),
  locationIndex: fc.nat(3),
  nickname: fc.nat(999).map(number => `Spot ${number}`),
  clockSkewMs: fc.constantFrom(
    -DAY_MS,
    -MINUTE_MS,
    0,
    REQUEST_LATENCY_MS + 1,
    MINUTE_MS,
    40 * DAY_MS
  ),
  elapsedMs: fc.constantFrom(1, MINUTE_MS, DAY_MS, 31 * DAY_MS),
});

function indexById(locations) {
  return Object.fromEntries(
    locations.map(location => [location.id, toRemoteLocation(location)])
  );
}

/** Runs `steps` on three devices, then lets each of them sync without faults. */
async function runScenario(steps) {
  const fixture = await setUpTwoDevices();
  const { launchDevice, phone, server, serverAccount, tablet } = fixture;
  const devices = [phone, tablet, await launchDevice()];
  await devices[2].signIn();
  serverAccount.pageSize = 3;
  const history = { createdIds: new Set(), deletedIds: new Set() };

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const { locations } = device.state;
    const location = locations[step.locationIndex % locations.length];
    await ACTIONS[step.action]({
      ...fixture,
      ...step,
      device,
      history,
      location,
    });
  }

  server.clearFaults();
  // One round uploads the edits, one the photo keys, and one downloads the result.
  for (const device of [...devices, ...devices, ...devices]) {
    await device.setConnected(true);
  }
  return { devices, history, server };
}

test('three devices converge after random edits, deletions, offline periods and clock skew', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 80,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { devices, history, server } = await runScenario(steps);

      const expected = indexById(server.getLocations());
      const undeletedIds = [...history.createdIds].filter(
        id => !history.deletedIds.has(id)
      );
      for (const device of devices) {
        expect(indexById(device.state.locations)).toEqual(expected);
        for (const id of undeletedIds) {
          expect(device.getLocation(id).addressStatus).toBe('resolved');
          expect(device.getPhotoSource(id)).toBe('sign.jpg');
        }
      }
    }),
    { seed: 20260513, numRuns: 200 }
  );
});
