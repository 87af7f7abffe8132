import { shallow } from 'zustand/vanilla/shallow';
import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/Adapters';
import type { AlertAuthorization } from '../../adapters/AlertScheduler';
import { createAlertPlan } from '../../domain/alerts/planAlerts';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { Store, StoreState } from '../../store/Store';
import { coalesceCalls } from '../coalesceCalls';
import { type AlertState, getCurrentAlerts } from './alertState';
import { buildAlertTimeline } from './alertTimeline';
import { PlanApplier } from './PlanApplier';
import type { SchedulerSnapshot } from './schedulerSnapshot';

const RETRY_DELAY_MS = MINUTE_MS;
/** Keeps the 14-day window advancing while the app stays open. */
const MAX_PLAN_AGE_MS = HOUR_MS;

/** The only writer of planned notifications and of `scheduledAlerts`. */
export class AlertReconciler {
  /** Never rejects. */
  readonly reconcileAlerts = coalesceCalls(() => this.runReconcile());

  private readonly planApplier: PlanApplier;
  private readonly confirmedIds = new Set<string>();
  private shouldRecreateAll = false;

  constructor(
    private readonly store: Store,
    private readonly state: StoreApi<AlertState>,
    private readonly adapters: Pick<Adapters, 'alertScheduler' | 'clock'>
  ) {
    this.planApplier = new PlanApplier(adapters);
  }

  /**
   * Also recreates unchanged notifications. Android lists alarms that a force
   * stop has cleared, and iOS triggers shift when the device changes zone.
   */
  recreateAlerts(): Promise<void> {
    this.shouldRecreateAll = true;
    return this.reconcileAlerts();
  }

  /** Android can report a delivery before it updates its pending list. */
  confirmDelivery(notificationId: string): void {
    this.confirmedIds.add(notificationId);
  }

  private async runReconcile(): Promise<void> {
    const storeState = this.store.getState();
    // An unloaded store has no locations, so its plan would cancel everything.
    if (storeState.loadStatus !== 'loaded') {
      return;
    }
    try {
      await this.reconcileState(storeState);
    } catch {
      this.reportFailure(storeState);
    }
  }

  private async reconcileState(storeState: StoreState): Promise<void> {
    const { locations, records, alertSettings: settings } = storeState;
    const previousState = this.state.getState();
    const authorization = await this.adapters.alertScheduler.getAuthorization(
      settings.sound
    );
    if (
      this.shouldRecreateAll ||
      !shallow(authorization, previousState.authorization)
    ) {
      this.shouldRecreateAll = false;
      this.planApplier.clearCache();
    }

    const snapshot = await this.readSnapshot(authorization);
    const plan = createAlertPlan(locations, settings, snapshot.now);
    const { acceptedIds, overdueIds, hasError } =
      await this.planApplier.applyPlan(plan.alerts, storeState, snapshot);

    const alerts = buildAlertTimeline({
      previousAlerts: getCurrentAlerts(
        previousState,
        storeState.scheduledAlerts
      ),
      acceptedAlerts: plan.alerts.filter(({ id }) => acceptedIds.has(id)),
      overdueIds,
      records,
      snapshot,
    });
    const isSaved = await this.saveAlerts(alerts);

    const plannedAtMs = snapshot.now.getTime();
    const maxAgeMs = hasError || !isSaved ? RETRY_DELAY_MS : MAX_PLAN_AGE_MS;
    const failedAlerts = plan.alerts.filter(({ id }) => !acceptedIds.has(id));
    this.state.setState({
      authorization,
      unsavedAlerts: isSaved ? null : alerts,
      lastReconciliation: {
        records,
        settings,
        plannedAtMs,
        expiryMs: Math.min(plan.expiryMs, plannedAtMs + maxAgeMs),
        failedLocationIds: new Set(failedAlerts.map(alert => alert.locationId)),
      },
    });
  }

  private async readSnapshot({
    permission,
    isChannelBlocked,
  }: AlertAuthorization): Promise<SchedulerSnapshot> {
    const pendingIds = await this.adapters.alertScheduler.listPending();
    const confirmedIds = new Set(this.confirmedIds);
    this.confirmedIds.clear();
    return {
      // Read after the list, or an alert that fires in between is planned again.
      now: this.adapters.clock.getNow(),
      isPermissionGranted: permission === 'granted',
      canDisplay: permission === 'granted' && !isChannelBlocked,
      pendingIds: new Set(pendingIds),
      confirmedIds,
    };
  }

  /** Resolves to false if the write fails. */
  private async saveAlerts(alerts: ScheduledAlert[]): Promise<boolean> {
    try {
      await this.store.update(({ scheduledAlerts }) => {
        const isUnchanged =
          alerts.length === scheduledAlerts.length &&
          alerts.every((alert, index) =>
            shallow(alert, scheduledAlerts[index])
          );
        return isUnchanged ? {} : { scheduledAlerts: alerts };
      });
      return true;
    } catch {
      return false;
    }
  }

  private reportFailure({
    locations,
    records,
    alertSettings,
  }: StoreState): void {
    const plannedAtMs = this.adapters.clock.getNow().getTime();
    this.state.setState({
      lastReconciliation: {
        records,
        settings: alertSettings,
        plannedAtMs,
        expiryMs: plannedAtMs + RETRY_DELAY_MS,
        failedLocationIds: new Set(locations.map(({ id }) => id)),
      },
    });
  }
}
