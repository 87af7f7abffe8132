import { expect, type Locator } from '@playwright/test';
import type { Fault } from '../../dev/previewSettings';

/** Page object for the preview's control panel. */
export class ControlPanel {
  constructor(private readonly root: Locator) {}

  /** The fire times of pending sweep alerts, as "YYYY-MM-DD HH:mm". */
  getPendingAlertTimes() {
    return this.root
      .getByRole('list', { name: 'Pending notifications' })
      .getByRole('listitem')
      .filter({ hasText: '(sweep)' })
      .locator('b');
  }

  async setSignText(signText: string) {
    await this.root.getByLabel('Sign text').fill(signText);
  }

  async setPermission(
    name: 'Camera' | 'Location' | 'Notifications',
    label: 'Allowed' | 'Denied'
  ) {
    await this.root.getByRole('combobox', { name }).selectOption({ label });
  }

  async setFault(fault: Fault) {
    await this.root
      .getByRole('combobox', { name: 'Fault' })
      .selectOption(fault);
  }

  async setCheckbox(name: string, isChecked: boolean) {
    await this.root.getByRole('checkbox', { name }).setChecked(isChecked);
  }

  /** `localTime` is "YYYY-MM-DDTHH:mm" in San Francisco. */
  async setClock(localTime: string) {
    await this.root.getByLabel('New time').fill(localTime);
    await this.root.getByRole('button', { name: 'Set clock' }).click();
  }

  /** Adds Home, which is parked, then Work, Gym and Library. */
  async addSampleLocations() {
    await this.root.getByRole('button', { name: 'Add sample spots' }).click();
    await expect(this.getPendingAlertTimes()).not.toHaveCount(0);
  }
}
