import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/Adapters';
import type { Unsubscribe } from '../../adapters/Unsubscribe';
import type { Store } from '../../store/Store';
import type { AlertReconciler } from './AlertReconciler';
import type { AlertState } from './alertState';

/**
 * Reconciles when a location or a setting changes, when the app enters the
 * foreground and, in the foreground only, when the last reconcile expires.
 */
export function subscribeToReconcileTriggers(
  reconciler: AlertReconciler,
  store: Store,
  alertState: StoreApi<AlertState>,
  { appStateMonitor, clock }: Pick<Adapters, 'appStateMonitor' | 'clock'>
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function restartExpiryTimer(): void {
    cancelTimer?.();
    const { lastReconciliation } = alertState.getState();
    if (lastReconciliation && appStateMonitor.isForeground()) {
      cancelTimer = clock.setTimeout(
        () => void reconciler.reconcileAlerts(),
        Math.max(0, lastReconciliation.expiryMs - clock.getNow().getTime())
      );
    }
  }

  const subscriptions = [
    alertState.subscribe(restartExpiryTimer),
    store.state.subscribe((state, previousState) => {
      if (
        state.locations !== previousState.locations ||
        state.alertSettings !== previousState.alertSettings
      ) {
        void reconciler.reconcileAlerts();
      }
    }),
    appStateMonitor.subscribe(isForeground => {
      if (isForeground) {
        void reconciler.recreateAlerts();
      } else {
        cancelTimer?.();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    cancelTimer?.();
  };
}
