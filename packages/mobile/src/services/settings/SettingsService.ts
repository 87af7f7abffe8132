import type { AlertSettings } from '../../domain/alerts/alertSettings';
import type { Preferences } from '../../domain/preferences';
import { toggleValue } from '../../domain/toggleValue';
import type { Store } from '../../store/Store';

/** Settings that stay on this device. Each method rejects if its write fails. */
export class SettingsService {
  constructor(private readonly store: Store) {}

  updateAlertSettings(changes: Partial<AlertSettings>): Promise<void> {
    return this.store.update(({ alertSettings }) => ({
      alertSettings: { ...alertSettings, ...changes },
    }));
  }

  /** Does nothing to the only selected lead time. */
  toggleLeadTime(minutes: number): Promise<void> {
    return this.store.update(({ alertSettings }) => {
      const leadMinutes = toggleValue(alertSettings.leadMinutes, minutes);
      return leadMinutes.length > 0
        ? { alertSettings: { ...alertSettings, leadMinutes } }
        : {};
    });
  }

  setAppearance(appearance: Preferences['appearance']): Promise<void> {
    return this.store.update(({ preferences }) => ({
      preferences: { ...preferences, appearance },
    }));
  }

  dismissAlertsDisabledNotice(): Promise<void> {
    return this.store.update(() => ({ remotelyDisabledNicknames: [] }));
  }

  dismissUnreadableDataNotice(): Promise<void> {
    return this.store.update(() => ({ hasUnreadableDataNotice: false }));
  }
}
