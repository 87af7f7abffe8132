// Reads a zipped TIGER/Line ADDRFEAT shapefile (US Census Bureau).
import { basename } from 'node:path';
import parseShapefile from 'shpjs';
import { z } from 'zod';
import { formatIssues } from '../../common/validation.js';
import type { StreetSegment } from '../streets.repository.js';
import { formatHouseRange, formatStreetName } from './format-address.js';

const positionSchema = z.tuple([
  z.number().min(-180).max(180),
  z.number().min(-90).max(90),
]);

const featureSchema = z.object({
  geometry: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('LineString'),
      coordinates: z.array(positionSchema).min(2),
    }),
    z.object({
      type: z.literal('MultiLineString'),
      coordinates: z.array(z.array(positionSchema).min(2)),
    }),
  ]),
  properties: z.object({
    TLID: z.number().optional(),
    FULLNAME: z.string(),
    LFROMHN: z.string(),
    LTOHN: z.string(),
    RFROMHN: z.string(),
    RTOHN: z.string(),
    ZIPL: z.string(),
    ZIPR: z.string(),
  }),
});

type Feature = z.infer<typeof featureSchema>;
type FeatureGroup = [Feature, ...Feature[]];

interface CountyStreets {
  /** The FIPS code, or the shapefile's name when that name holds no code. */
  county: string;
  segments: StreetSegment[];
}

function parseFeature(input: unknown, index: number): Feature {
  const result = featureSchema.safeParse(input);
  if (!result.success) {
    throw new Error(
      `record ${index} is not in the ADDRFEAT layout (${formatIssues(result.error)})`
    );
  }
  return result.data;
}

function hasStreetName({ properties }: Feature): boolean {
  return properties.FULLNAME !== '' && !/^unnamed\b/i.test(properties.FULLNAME);
}

/** ADDRFEAT repeats an edge (TLID) for each of its address ranges and names. */
function groupByBlock(features: Feature[]): FeatureGroup[] {
  const groups = new Map<string, FeatureGroup>();
  for (const [index, feature] of features.entries()) {
    const key = `${feature.properties.TLID ?? index} ${feature.properties.FULLNAME}`;
    const group = groups.get(key);
    groups.set(key, group ? [...group, feature] : [feature]);
  }
  return [...groups.values()];
}

function createSegments(group: FeatureGroup): StreetSegment[] {
  const [{ geometry, properties }] = group;
  const ranges = group.map(feature => feature.properties);
  const block = {
    street: formatStreetName(properties.FULLNAME),
    // Both sides, because GPS cannot tell which one the car is on.
    houseRange: formatHouseRange(
      ranges.flatMap(range => [
        range.LFROMHN,
        range.LTOHN,
        range.RFROMHN,
        range.RTOHN,
      ])
    ),
    postcode:
      ranges
        .flatMap(range => [range.ZIPL, range.ZIPR])
        .find(postcode => /^\d{5}$/.test(postcode)) ?? null,
  };
  const lines =
    geometry.type === 'LineString'
      ? [geometry.coordinates]
      : geometry.coordinates;
  return lines.map(line => ({
    ...block,
    vertices: line.map(([lon, lat]) => ({ lat, lon })),
  }));
}

export async function parseAddrfeat(archive: Buffer): Promise<CountyStreets> {
  const layer = await parseShapefile(archive).catch((error: unknown) => {
    throw new Error('expected a zip archive that contains a shapefile', {
      cause: error,
    });
  });
  if (Array.isArray(layer)) {
    throw new Error(`expected 1 shapefile, found ${layer.length}`);
  }
  const features = layer.features.map(parseFeature).filter(hasStreetName);
  if (features.length === 0) {
    throw new Error('the shapefile contains no named street');
  }
  const layerName = basename(layer.fileName ?? '');
  return {
    county: /_(\d{5})_addrfeat$/i.exec(layerName)?.[1] ?? layerName,
    segments: groupByBlock(features).flatMap(createSegments),
  };
}
