import { useStore } from 'zustand';
import { useAdapters, useServices } from '../context/DependencyContext';
import type { LocationStatus } from '../domain/schedule/status';
import {
  type AlertCoverage,
  getAlertCoverage,
} from '../services/alerts/alertCoverage';
import { useStoreState } from './useStoreState';

/** Returns a function that tells which alerts precede a location's next sweep. */
export function useAlertCoverage(): (status: LocationStatus) => AlertCoverage {
  const now = useAdapters().clock.getNow();
  const alertState = useStore(useServices().alerts.state);
  const scheduledAlerts = useStoreState(state => state.scheduledAlerts);
  const settings = useStoreState(state => state.alertSettings);
  return locationStatus =>
    getAlertCoverage({
      locationStatus,
      alertState,
      scheduledAlerts,
      settings,
      now,
    });
}
