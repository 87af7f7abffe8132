import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  listSavedNicknames,
  openLocation,
  runDeviceEvent,
} from '../app';
import { buildLocation } from '../builders';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';

// A component that renders gives each of its children a new props object.
function snapshotProps() {
  return new Map(
    screen.UNSAFE_root.findAll(() => true).map(node => [node, node.props])
  );
}

function isInsideCountdown(node) {
  return (
    node.parent !== null &&
    (/^Countdown/.test(node.parent.type.name) || isInsideCountdown(node.parent))
  );
}

function buildLocations(count: number) {
  return Array.from({ length: count }, () => buildLocation());
}

test.each([
  ['Saved with 1,000 locations', 1_000, async () => {}],
  ['Location Detail', 1, () => openLocation('Home')],
])(
  'a tick on %s renders only countdowns',
  async (_, locationCount, openScreen) => {
    const device = await launchApp({
      now: '2026-05-14 07:20',
      locations: buildLocations(locationCount),
    });
    await openScreen();
    const previousProps = snapshotProps();

    act(() => device.clock.advanceBy(SECOND_MS));

    const renderedNodes = [...snapshotProps()]
      .filter(([node, props]) => previousProps.get(node) !== props)
      .map(([node]) => node);
    expect(
      screen.getAllByText('39:59', { includeHiddenElements: true })
    ).not.toHaveLength(0);
    expect(renderedNodes.filter(node => !isInsideCountdown(node))).toHaveLength(
      0
    );
  }
);

test('Saved mounts only a window of 1,000 rows', async () => {
  await launchApp({ locations: buildLocations(1_000) });

  expect(listSavedNicknames().length).toBeLessThan(40);
});

test('over an hour before a sweep, the countdown changes each minute', async () => {
  const device = await launchApp({ locations: [buildLocation()] });

  await runDeviceEvent(() => device.clock.advanceBy(MINUTE_MS));

  expect(screen.getByText('19h 59m')).toBeVisible();
});

describe('in the background', () => {
  let device;
  beforeEach(async () => {
    device = await launchApp({ locations: [buildLocation()] });
    await runDeviceEvent(() => device.appStateMonitor.setForeground(false));
  });

  test('the only timers are the pending notifications', () => {
    expect(device.clock.timerCount).toBe(
      device.alertScheduler.pendingNotifications.length
    );
  });

  test('time that passes shows on return', async () => {
    device.clock.advanceBy(2 * HOUR_MS);

    await runDeviceEvent(() => device.appStateMonitor.setForeground(true));

    expect(screen.getByText('18h 00m')).toBeVisible();
  });
});
