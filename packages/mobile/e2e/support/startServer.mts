// Runs the built server on a new database that holds one street.

import { Database } from '../../../server/src/database/database.js';
import { StreetsRepository } from '../../../server/src/geocode/streets.repository.js';
import { createDatabase } from '../../../server/test/support/databases.js';

const SAN_FRANCISCO_COUNTY_CODE = '06075';

/** Passes the preview's position. Its name differs from the fake geocoder's. */
const STREET_SEGMENT = {
  street: 'Cunningham Pl',
  houseRange: '1–99',
  postcode: '94110',
  vertices: [
    { lat: 37.7594, lon: -122.4215 },
    { lat: 37.7594, lon: -122.4225 },
  ],
};

const databaseUrl = await createDatabase('e2e');
const database = new Database(databaseUrl);
await new StreetsRepository(database).replaceCounty(
  SAN_FRANCISCO_COUNTY_CODE,
  [STREET_SEGMENT],
  () => {}
);
await database.close();

process.env.DATABASE_URL = databaseUrl;
await import('../../../server/dist/main.js');
console.log(`Serving database ${databaseUrl}`);
