// Usage: import-addresses [--url-template <url>] [<zip path> | <FIPS code>]...
import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '../config/server.config.js';
import { checkConnection } from '../database/check-connection.js';
import { Database } from '../database/database.js';
import { DEFAULT_COUNTY_CODES } from '../geocode/import/default-counties.js';
import { importSource } from '../geocode/import/import-source.js';
import { StreetsRepository } from '../geocode/streets.repository.js';
import { runCommand } from './run-command.js';

const CENSUS_URL_TEMPLATE =
  'https://www2.census.gov/geo/tiger/TIGER2024/ADDRFEAT/tl_2024_{county}_addrfeat.zip';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'url-template': { type: 'string', default: CENSUS_URL_TEMPLATE },
    },
  });
  const sources = positionals.length > 0 ? positionals : DEFAULT_COUNTY_CODES;
  const databaseUrl = await loadDatabaseUrl();
  await checkConnection(databaseUrl);
  // npm runs scripts in the package's directory. INIT_CWD is the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');

  const database = new Database(databaseUrl);
  const streets = new StreetsRepository(database);
  const failedSources: string[] = [];
  for (const [index, source] of sources.entries()) {
    const prefix = `[${index + 1}/${sources.length}] ${source}:`;
    try {
      await importSource(source, {
        streets,
        urlTemplate: values['url-template'],
        reportProgress: message => {
          console.log(`${prefix} ${message}`);
        },
      });
    } catch (error) {
      console.error(`${prefix} ${String(error)}`);
      failedSources.push(source);
    }
  }
  await database.close();

  if (failedSources.length > 0) {
    throw new Error(`Not imported: ${failedSources.join(' ')}`);
  }
});
