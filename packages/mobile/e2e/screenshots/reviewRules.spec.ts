import { SAMPLE_SIGNS } from '../../dev/sampleSigns';
import type { Device } from '../support/Device';
import { openRuleEditor, pickTime, scanSign } from '../support/locationSteps';
import { captureStates } from './captureStates';

async function openManualEntry(device: Device) {
  await device.pressButton('Enter a schedule by hand');
}

captureStates('review-rules', {
  'several-rules': {
    text: /^Every Fri/,
    setUp: device => scanSign(device, SAMPLE_SIGNS['Two schedules']),
  },
  'row-to-check': {
    text: 'Check this against the sign',
    setUp: device => scanSign(device, SAMPLE_SIGNS['Misread letters']),
  },
  'overnight-confirmation': {
    text: 'Yes, it runs overnight',
    setUp: device => scanSign(device, SAMPLE_SIGNS.Overnight),
  },
  dated: {
    text: 'Posted dates only',
    setUp: device => scanSign(device, SAMPLE_SIGNS['Posted dates']),
  },
  'last-week': {
    text: /^Last Mon/,
    setUp: device => scanSign(device, SAMPLE_SIGNS['Last Monday']),
  },
  editor: { text: 'Edit schedule', setUp: openRuleEditor },
  'editor-dates': {
    text: 'Add a date',
    setUp: device => openRuleEditor(device, SAMPLE_SIGNS['Posted dates']),
  },
  'editor-months': {
    text: 'December',
    async setUp(device) {
      await openRuleEditor(device);
      await device.pressButton(/^Months/);
    },
  },
  'manual-entry': {
    text: 'Pick a day and a time to save',
    setUp: openManualEntry,
  },
  'day-required': {
    text: 'Pick at least one day to save',
    async setUp(device) {
      await openRuleEditor(device);
      await device.getByRole('checkbox', 'Thursday').click();
    },
  },
  'date-required': {
    text: 'Add at least one date to save',
    async setUp(device) {
      await openRuleEditor(device);
      await device.pressButton('Use dates');
    },
  },
  'time-required': {
    text: 'Set a start and an end time to save',
    async setUp(device) {
      await openManualEntry(device);
      await device.getByRole('checkbox', 'Monday').click();
    },
  },
  'equal-times': {
    text: 'The start and end times can’t be the same',
    async setUp(device) {
      await openRuleEditor(device);
      await pickTime(device, 'Ends', '08:00');
    },
  },
});
