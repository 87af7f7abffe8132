import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/Adapters';
import type {
  PermissionName,
  PermissionStatus,
} from '../../adapters/PermissionProvider';
import type { Unsubscribe } from '../../adapters/Unsubscribe';

type PermissionState = Record<PermissionName, PermissionStatus | null>;

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location'];

export class PermissionService {
  readonly state = createStore<PermissionState>(() => ({
    camera: null,
    location: null,
  }));

  constructor(
    private readonly adapters: Pick<
      Adapters,
      'appStateMonitor' | 'permissionProvider'
    >
  ) {}

  /** Reads the statuses now and on each return from Settings. */
  start(): Unsubscribe {
    void this.refreshStatuses();
    return this.adapters.appStateMonitor.subscribe(isForeground => {
      if (isForeground) {
        void this.refreshStatuses();
      }
    });
  }

  /** Shows the system prompt only if the permission is undetermined. */
  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const { permissionProvider } = this.adapters;
    let status = await permissionProvider.getStatus(name);
    if (status === 'undetermined') {
      status = await permissionProvider.requestPermission(name);
    }
    this.state.setState({ [name]: status });
    return status;
  }

  openSettings(): Promise<void> {
    return this.adapters.permissionProvider.openSettings();
  }

  private async refreshStatuses(): Promise<void> {
    for (const name of PERMISSION_NAMES) {
      const status = await this.adapters.permissionProvider.getStatus(name);
      this.state.setState({ [name]: status });
    }
  }
}
