import type { CDPSession, Locator, Page } from '@playwright/test';
import { ControlPanel } from './ControlPanel';

type Role = Parameters<Locator['getByRole']>[0];

/** Page object for one simulated phone: the preview in its own browser context. */
export class Device {
  readonly app: Locator;
  readonly panel: ControlPanel;
  private readonly errorMessages: string[] = [];
  private readonly expectedErrorPatterns: RegExp[] = [];

  constructor(
    readonly page: Page,
    readonly cdpSession: CDPSession
  ) {
    this.app = page.locator('#app');
    this.panel = new ControlPanel(page.getByLabel('Control panel'));
    page.on('pageerror', error => this.errorMessages.push(String(error.stack)));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        this.errorMessages.push(message.text());
      }
    });
  }

  /** Accepts the console output of a failure that the test injects. */
  allowError(pattern: RegExp) {
    this.expectedErrorPatterns.push(pattern);
  }

  getUnexpectedErrors() {
    return this.errorMessages.filter(
      message =>
        !this.expectedErrorPatterns.some(pattern => pattern.test(message))
    );
  }

  getByRole(role: Role, name: string | RegExp) {
    return this.app.getByRole(role, { name, exact: true });
  }

  /** The first match outside covered screens, which stay mounted. */
  getByText(text: string | RegExp) {
    return this.app
      .getByText(text, { exact: true })
      .and(this.app.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** The rows of the Saved tab. */
  getLocationRows() {
    return this.getByRole('button', /\. (Clear|Soon|Sweeping now|Moved)\. /);
  }

  /** The rows of Review's Schedule section. */
  getRuleRows() {
    return this.getByRole('button', /\d:\d\d/);
  }

  /** Location Detail's next sweeps. */
  getSweepTiles() {
    return this.getByRole('group', /^\w+day, /);
  }

  async pressButton(name: string | RegExp) {
    await this.getByRole('button', name).click();
  }

  async openTab(name: 'Scan' | 'Alerts' | 'Saved' | 'Profile') {
    await this.app.getByRole('tab', { name }).click();
  }
}
