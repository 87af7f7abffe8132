import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../src/adapters/PermissionProvider';

export class FakePermissionProvider implements PermissionProvider {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'granted',
  };
  /** The driver's answer to a system prompt. */
  promptResponse: PermissionStatus = 'granted';
  onPromptResponse?: (name: PermissionName, status: PermissionStatus) => void;
  openSettingsCount = 0;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = this.promptResponse;
      this.onPromptResponse?.(name, this.promptResponse);
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
