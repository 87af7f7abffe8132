import { expect } from '@playwright/test';
import { createAccount, signIn, syncDevice } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { addLocation, openLocation } from '../support/locationSteps';

const RULE_CASES = [
  {
    ruleKind: 'dated',
    signText: 'STREET CLEANING\n5/20 & 5/21\n9AM-2PM',
    expectedDates: [/May 20/, /May 21/],
  },
  {
    ruleKind: 'last-week',
    signText: 'STREET SWEEPING\nLAST MONDAY OF THE MONTH\n9AM-12PM',
    expectedDates: [/May 25/, /Jun 29/, /Jul 27/],
  },
  {
    // May 25 is Memorial Day.
    ruleKind: 'holiday',
    signText: 'STREET SWEEPING\nMONDAY 9AM-12PM\nEXCEPT HOLIDAYS',
    expectedDates: [/May 18/, /Jun 1/, /Jun 8/],
  },
];

for (const { ruleKind, signText, expectedDates } of RULE_CASES) {
  test(`a ${ruleKind} rule syncs to a second device`, async ({
    device,
    secondDevice,
  }) => {
    await addLocation(device, 'Home', signText);
    await createAccount(device);

    await signIn(secondDevice);

    await openLocation(secondDevice, 'Home');
    await expect(secondDevice.getSweepTiles()).toHaveText(expectedDates);
  });
}

test('re-parking moves the alerts of a second device', async ({
  device,
  secondDevice,
}) => {
  const alertTimes = secondDevice.panel.getPendingAlertTimes();
  await device.panel.addSampleLocations();
  await createAccount(device);
  await secondDevice.panel.setPermission('Notifications', 'Allowed');
  await signIn(secondDevice);
  await expect(alertTimes).toHaveText(['2026-05-13 20:00', '2026-05-14 07:00']);

  await device.openTab('Saved');
  await device.pressButton('I’ve moved my car');
  await device.pressButton(/^Work No sweeping/);
  await syncDevice(device);
  await syncDevice(secondDevice);

  await expect(alertTimes).toHaveText([
    '2026-05-14 18:00',
    '2026-05-15 05:00',
    '2026-05-21 18:00',
    '2026-05-22 05:00',
  ]);
});
