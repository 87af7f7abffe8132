import type { AlertSettings } from '../../src/domain/alerts/alertSettings';
import type { Location } from '../../src/domain/location';
import { getLocationStatus } from '../../src/domain/schedule/status';
import { getAlertCoverage } from '../../src/services/alerts/alertCoverage';
import { AlertService } from '../../src/services/alerts/AlertService';
import { LocationService } from '../../src/services/locations/LocationService';
import { Store } from '../../src/store/Store';
import { buildLocation, formatLocalTime, parseLocalTime } from '../builders';
import { FakeAlertScheduler } from '../fakes/FakeAlertScheduler';
import { FakeAppStateMonitor } from '../fakes/FakeAppStateMonitor';
import { FakeClock } from '../fakes/FakeClock';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';
import { flushPromises } from '../flushPromises';

/** Runs the alert services on fakes that outlive a process restart. */
export class AlertHarness {
  readonly clock: FakeClock;
  readonly alertScheduler: FakeAlertScheduler;
  readonly appStateMonitor = new FakeAppStateMonitor();
  readonly storage = new FakeKeyValueStorage();
  store!: Store;
  locationService!: LocationService;
  alertService!: AlertService;
  stopService = () => {};

  constructor(localTime = '2026-05-13 12:00') {
    this.clock = new FakeClock(parseLocalTime(localTime));
    this.alertScheduler = new FakeAlertScheduler(this.clock);
    this.alertScheduler.permission = 'granted';
  }

  /** Starts a new process with no UI, as the OS does for a background event. */
  restartProcess() {
    this.stopService();
    this.appStateMonitor.setForeground(false);
    this.store = new Store(this.storage);
    this.locationService = new LocationService(this.store, this);
    this.alertService = new AlertService(
      this.store,
      this.locationService,
      this
    );
    this.alertService.registerEventHandler();
  }

  async launchApp() {
    this.restartProcess();
    this.appStateMonitor.setForeground(true);
    await this.store.load().catch(() => undefined);
    this.stopService = this.alertService.start();
    await flushPromises();
  }

  async setForeground(isForeground: boolean) {
    this.appStateMonitor.setForeground(isForeground);
    await flushPromises();
  }

  async reopenApp() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  async advanceTo(localTime: string) {
    this.clock.setNow(parseLocalTime(localTime));
    await flushPromises();
  }

  /** Resolves to the new location's id. */
  async saveLocation(overrides: Partial<Location> = {}) {
    const location = buildLocation(overrides);
    await this.locationService.createLocation(location);
    await flushPromises();
    return location.id;
  }

  async updateLocation(id: string, changes: Partial<Location>) {
    await this.locationService.updateLocation(id, changes);
    await flushPromises();
  }

  async updateSettings(changes: Partial<AlertSettings>) {
    await this.store.update(({ alertSettings }) => ({
      alertSettings: { ...alertSettings, ...changes },
    }));
    await flushPromises();
  }

  getLocation(id: string) {
    return this.store.getState().records.get(id)!.location;
  }

  getCoverage(id: string, now = this.clock.getNow()) {
    const { scheduledAlerts, alertSettings } = this.store.getState();
    return getAlertCoverage({
      locationStatus: getLocationStatus(this.getLocation(id), now),
      alertState: this.alertService.state.getState(),
      scheduledAlerts,
      settings: alertSettings,
      now,
    });
  }

  /** Returns the local times of the OS's pending notifications. */
  listPendingTimes(kind = 'sweep') {
    return this.alertScheduler.pendingNotifications
      .filter(notification => notification.kind === kind)
      .map(({ fireAt }) => formatLocalTime(fireAt));
  }

  /** Returns the local times of the stored alerts of kind `sweep`. */
  listStoredTimes(status: 'scheduled' | 'delivered') {
    return this.store
      .getState()
      .scheduledAlerts.filter(
        alert => alert.kind === 'sweep' && alert.status === status
      )
      .map(({ fireAt }) => formatLocalTime(fireAt));
  }
}

/** Launches the app with notifications allowed and no locations. */
export async function launchHarness(localTime?: string) {
  const harness = new AlertHarness(localTime);
  await harness.launchApp();
  return harness;
}
