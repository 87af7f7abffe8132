export type PermissionName = 'camera' | 'location';

/**
 * `undetermined`: a request may show the system prompt.
 * `denied`: the driver refused; Settings can grant it.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionProvider {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<void>;
}
