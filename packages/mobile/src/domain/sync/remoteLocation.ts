import type { z } from 'zod';
import { type Location, locationSchema } from '../location';

const remoteLocationSchema = locationSchema.omit({ photoLocalUri: true });

/** The fields of a location that sync. */
export type RemoteLocation = z.infer<typeof remoteLocationSchema>;

export function toRemoteLocation(location: Location): RemoteLocation {
  const { photoLocalUri, ...remoteLocation } = location;
  return remoteLocation;
}

/** Skips each value that fails validation, such as one with an unknown time zone. */
export function parseRemoteLocations(values: unknown[]): RemoteLocation[] {
  return values.flatMap(
    value => remoteLocationSchema.safeParse(value).data ?? []
  );
}
