import { v4 as generateUuid } from 'uuid';
import type { Location } from '../location';
import { EMPTY_ADDRESS } from './addressFields';

type ScannedFields = Pick<
  Location,
  'nickname' | 'timezone' | 'photoLocalUri' | 'rawText' | 'rules'
>;

/** Returns the location that Review starts from. It is parked, so that saving creates alerts. */
export function createDraftLocation(
  fields: ScannedFields,
  now: Date
): Location {
  return {
    ...EMPTY_ADDRESS,
    ...fields,
    id: generateUuid(),
    addressStatus: 'unavailable',
    lat: null,
    lon: null,
    photoRemoteKey: null,
    parkedHere: true,
    movedForOccurrence: null,
    muted: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deletedAt: null,
  };
}
