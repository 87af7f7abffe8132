import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/Adapters';
import type {
  AlertSettingsTarget,
  ScheduleResult,
} from '../../adapters/AlertScheduler';
import type { Unsubscribe } from '../../adapters/Unsubscribe';
import { createTestNotification } from '../../domain/alerts/alertNotification';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import type { Store } from '../../store/Store';
import type { LocationService } from '../locations/LocationService';
import { AlertReconciler } from './AlertReconciler';
import { type AlertState, INITIAL_ALERT_STATE } from './alertState';
import { NotificationHandler } from './NotificationHandler';
import { subscribeToReconcileTriggers } from './reconcileTriggers';

/** Schedules the driver's alerts and handles their notifications' events. */
export class AlertService {
  readonly state = createStore<AlertState>(() => INITIAL_ALERT_STATE);

  private readonly reconciler: AlertReconciler;
  private readonly runSerially = pLimit(1);
  private readonly eventHandler: NotificationHandler;

  constructor(
    private readonly store: Store,
    locationService: LocationService,
    private readonly adapters: Pick<
      Adapters,
      'alertScheduler' | 'appStateMonitor' | 'clock'
    >
  ) {
    this.reconciler = new AlertReconciler(store, this.state, adapters);
    this.eventHandler = new NotificationHandler(
      store,
      this.state,
      this.reconciler,
      locationService
    );
  }

  /** Call it at startup, outside React: events also arrive with the app closed. */
  registerEventHandler(): void {
    this.adapters.alertScheduler.setEventHandler(event =>
      this.eventHandler.handleEvent(event)
    );
  }

  /** Keeps the alerts current while the app runs. Call it after `store.load()`. */
  start(): Unsubscribe {
    void this.reconciler.recreateAlerts();
    void this.adapters.alertScheduler.getLaunchEvent().then(
      event => this.eventHandler.handleLaunchEvent(event),
      () => undefined
    );
    return subscribeToReconcileTriggers(
      this.reconciler,
      this.store,
      this.state,
      this.adapters
    );
  }

  /** Resolves when the OS matches the current state. Never rejects. */
  reconcileAlerts(): Promise<void> {
    return this.reconciler.reconcileAlerts();
  }

  /** Prompts if the permission is undetermined, then reconciles. Never rejects. */
  requestPermission(): Promise<void> {
    // Android has one callback for the prompt, so a second request must wait.
    return this.runSerially(() => this.runPermissionRequest());
  }

  openSettings(target: AlertSettingsTarget): Promise<void> {
    const { sound } = this.getSettings();
    return this.adapters.alertScheduler.openSettings(target, sound);
  }

  /** Prompts if needed. A blocked channel is `denied`; an OS error rejects. */
  async sendTestAlert(): Promise<ScheduleResult> {
    const { alertScheduler, clock } = this.adapters;
    await this.requestPermission();
    if (this.state.getState().authorization?.isChannelBlocked) {
      return 'denied';
    }
    return alertScheduler.schedule(
      createTestNotification(this.getSettings(), clock.getNow())
    );
  }

  clearPressedLocation(): void {
    this.state.setState({ pressedLocationId: null });
  }

  private getSettings(): AlertSettings {
    return this.store.getState().alertSettings;
  }

  private async runPermissionRequest(): Promise<void> {
    const { alertScheduler } = this.adapters;
    this.state.setState({ isRequestingPermission: true });
    try {
      const { sound } = this.getSettings();
      const { permission } = await alertScheduler.getAuthorization(sound);
      if (permission === 'undetermined') {
        await alertScheduler.requestPermission();
      }
    } catch {
      // The permission stays undetermined, which `getAlertCoverage` reports.
    }
    await this.reconcileAlerts();
    this.state.setState({ isRequestingPermission: false });
  }
}
