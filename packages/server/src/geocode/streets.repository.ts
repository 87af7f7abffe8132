import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import type { CoordinatesDto } from './geocode.dto.js';
import {
  createSearchBox,
  createSegmentGeometry,
  METERS_PER_LATITUDE_DEGREE,
} from './geometry.js';

const SEARCH_RADIUS_METERS = 150;
const INSERT_BATCH_SIZE = 5_000;

export interface Block {
  street: string;
  houseRange: string | null;
  postcode: string | null;
}

export interface StreetSegment extends Block {
  vertices: CoordinatesDto[];
}

@Injectable()
export class StreetsRepository {
  constructor(private readonly database: Database) {}

  async findNearestBlock(
    coordinates: CoordinatesDto
  ): Promise<Block | undefined> {
    const { rows } = await this.database.query<Block>(
      `SELECT street, house_range AS "houseRange", postcode
       FROM (
         SELECT *, point($2 * meters_per_longitude_degree, $3) <-> centerline AS distance
         FROM street_segments WHERE bounds && $1::box
       ) AS candidates
       WHERE distance <= $4
       ORDER BY distance, id LIMIT 1`,
      [
        createSearchBox(coordinates, SEARCH_RADIUS_METERS),
        coordinates.lon,
        coordinates.lat * METERS_PER_LATITUDE_DEGREE,
        SEARCH_RADIUS_METERS,
      ]
    );
    return rows[0];
  }

  /** Lookups see the county's old segments until all new ones are committed. */
  async replaceCounty(
    county: string,
    segments: StreetSegment[],
    onProgress?: (insertedCount: number) => void
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      // Concurrent imports of one county would otherwise both keep their rows.
      await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
        county,
      ]);
      await transaction.query('DELETE FROM street_segments WHERE county = $1', [
        county,
      ]);
      for (let start = 0; start < segments.length; start += INSERT_BATCH_SIZE) {
        const batch = segments.slice(start, start + INSERT_BATCH_SIZE);
        await this.insertSegments(transaction, county, batch);
        onProgress?.(start + batch.length);
      }
    });
    await this.database.query('ANALYZE street_segments');
  }

  private async insertSegments(
    transaction: Transaction,
    county: string,
    segments: StreetSegment[]
  ): Promise<void> {
    const rows = segments.map(({ vertices, ...block }) => ({
      ...block,
      ...createSegmentGeometry(vertices),
    }));
    await transaction.query(
      `INSERT INTO street_segments (county, street, house_range, postcode,
                                    bounds, centerline, meters_per_longitude_degree)
       SELECT $1, segments.* FROM json_to_recordset($2) AS segments (
         street text, "houseRange" text, postcode text,
         bounds box, centerline path, "metersPerLongitudeDegree" double precision
       )`,
      [county, JSON.stringify(rows)]
    );
  }
}
