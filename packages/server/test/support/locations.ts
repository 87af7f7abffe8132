import { randomUUID } from 'node:crypto';
import type { LocationDto } from '../../src/sync/location.dto.js';

export function createRule(overrides = {}): LocationDto['rules'][number] {
  return {
    id: 'rule-1',
    weekdays: [4],
    weeksOfMonth: [2, 4],
    startTime: '08:00',
    endTime: '10:00',
    months: [],
    side: 'unknown',
    excludeHolidays: false,
    sweepDates: [],
    ...overrides,
  };
}

export function createLocation(overrides = {}): LocationDto {
  return {
    id: randomUUID(),
    nickname: 'Home',
    street: 'Valencia St',
    houseRange: '800–899',
    city: 'San Francisco',
    postcode: '94110',
    countryCode: 'US',
    lat: 37.7593,
    lon: -122.4213,
    timezone: 'America/Los_Angeles',
    addressStatus: 'resolved',
    photoRemoteKey: null,
    rawText: 'STREET CLEANING\n2ND & 4TH THU\n8AM-10AM',
    rules: [createRule()],
    parkedHere: true,
    movedForOccurrence: null,
    muted: false,
    createdAt: '2025-05-13T19:00:00.000Z',
    updatedAt: '2025-05-13T19:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

export function createLocations(count: number, overrides = {}) {
  return Array.from({ length: count }, () => createLocation(overrides));
}

/** Returns `location` as edited one second after its last edit. */
export function editLocation(location: LocationDto, changes = {}): LocationDto {
  const updatedAt = new Date(
    Date.parse(location.updatedAt) + 1000
  ).toISOString();
  return { ...location, updatedAt, ...changes };
}

export function createTombstone(location: LocationDto): LocationDto {
  const edited = editLocation(location);
  return { ...edited, deletedAt: edited.updatedAt };
}
