import {
  createDevice,
  getButton,
  launchApp,
  listPendingAlertTimes,
  openTab,
  pressButton,
  readStoredLocations,
  renderApp,
  saveLocation,
  scanSign,
} from '../app';
import { buildLocation, buildRule } from '../builders';

const HOME = buildLocation();
const WORK = buildLocation({
  nickname: 'Work',
  parkedHere: false,
  lat: 37.7781,
  lon: -122.3938,
  rules: [buildRule({ weekdays: [2], weeksOfMonth: [] })],
});

async function listParkedNicknames(device) {
  const locations = await readStoredLocations(device);
  return locations
    .filter(({ parkedHere }) => parkedHere)
    .map(({ nickname }) => nickname);
}

describe('"Where did you park?"', () => {
  let device;
  beforeEach(async () => {
    device = await launchApp({ locations: [HOME, WORK] });
    await pressButton('I’ve moved my car');
  });

  test('shows how long each location stays free, and its distance', () => {
    expect(getButton(/^Work/)).toHaveTextContent(
      /No sweeping for 5 days.*2\.0 mi/
    );
  });

  test('needs no answer', async () => {
    await pressButton('Not now');

    expect(await listParkedNicknames(device)).toEqual(['Home']);
  });

  test('parks at a picked location and turns the previous one off', async () => {
    await pressButton(/^Work/);

    expect(await listParkedNicknames(device)).toEqual(['Work']);
    expect(listPendingAlertTimes(device)[0]).toBe('2026-05-18 20:00');
  });

  test('can undo a pick', async () => {
    await pressButton(/^Work/);

    await pressButton('Undo');

    expect(await readStoredLocations(device)).toMatchObject([
      { parkedHere: true, movedForOccurrence: '2026-05-14T15:00:00.000Z' },
      { parkedHere: false },
    ]);
  });

  test('turns the previous location off when a new sign is scanned and saved', async () => {
    device.textRecognizer.text = 'STREET CLEANING FRI 8AM-10AM';
    await pressButton('Scan the new sign');
    await pressButton('Take photo');

    await saveLocation(device);

    expect(await listParkedNicknames(device)).toEqual(['Spot 3']);
  });

  test('stays parked when the same sign is scanned again', async () => {
    await pressButton('Scan the new sign');
    await pressButton('Take photo');

    await saveLocation(device, 'Park at Home again');

    expect(listPendingAlertTimes(device)).toContain('2026-05-14 07:00');
  });

  test('does not affect a scan that starts later from the tab bar', async () => {
    await pressButton('Scan the new sign');
    await openTab('Saved');
    await scanSign(device, 'STREET CLEANING FRI 8AM-10AM');

    await saveLocation(device);

    expect(await listParkedNicknames(device)).toEqual(['Home', 'Spot 3']);
  });
});

test('"Where did you park?" shows no distance without location permission', async () => {
  const device = await createDevice({ locations: [HOME, WORK] });
  device.permissionProvider.statuses.location = 'denied';
  await renderApp(device);

  await pressButton('I’ve moved my car');

  expect(getButton(/^Work/)).not.toHaveTextContent(/ mi$/);
});

describe('scanning beside a saved location', () => {
  let device;
  beforeEach(async () => {
    device = await launchApp({ locations: [{ ...HOME, parkedHere: false }] });
  });

  test('with the same rules parks there again without a duplicate', async () => {
    await scanSign(device);

    await saveLocation(device, 'Park at Home again');

    expect(await readStoredLocations(device)).toMatchObject([
      { id: HOME.id, parkedHere: true },
    ]);
  });

  test('with the same rules can still create a location', async () => {
    await scanSign(device);

    await saveLocation(device, 'Save as a new spot');

    expect(await readStoredLocations(device)).toHaveLength(2);
  });

  test('with different rules creates a location for the other side', async () => {
    await scanSign(device, 'STREET CLEANING 2ND & 4TH FRI 8AM-10AM');

    await saveLocation(device);

    expect(await readStoredLocations(device)).toHaveLength(2);
  });
});
