// Converts coordinates to the text forms of PostgreSQL's geometric types.
import type { CoordinatesDto } from './geocode.dto.js';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

interface SegmentGeometry {
  /** A box in degrees. */
  bounds: string;
  /** An open path in meters. */
  centerline: string;
  metersPerLongitudeDegree: number;
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function createSearchBox(
  { lat, lon }: CoordinatesDto,
  radiusMeters: number
): string {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lonRadius = radiusMeters / getMetersPerLongitudeDegree(lat);
  return `(${lon - lonRadius},${lat - latRadius}),(${lon + lonRadius},${lat + latRadius})`;
}

/** Projects a segment onto a plane whose scale is true at its own latitude. */
export function createSegmentGeometry(
  vertices: CoordinatesDto[]
): SegmentGeometry {
  const lats = vertices.map(vertex => vertex.lat);
  const lons = vertices.map(vertex => vertex.lon);
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(
    Math.min(...lats)
  );
  const points = vertices.map(
    ({ lat, lon }) =>
      `(${lon * metersPerLongitudeDegree},${lat * METERS_PER_LATITUDE_DEGREE})`
  );
  return {
    bounds: `(${Math.min(...lons)},${Math.min(...lats)}),(${Math.max(...lons)},${Math.max(...lats)})`,
    centerline: `[${points.join(',')}]`,
    metersPerLongitudeDegree,
  };
}
