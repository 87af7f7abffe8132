import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  afterAll,
  beforeEach,
  expect,
  inject,
  it,
  onTestFinished,
} from 'vitest';
import { Database } from '../src/database/database.js';
import { importSource } from '../src/geocode/import/import-source.js';
import { StreetsRepository } from '../src/geocode/streets.repository.js';
import { createShapefileZip, type LineFeature } from './support/shapefile.js';

const database = new Database(inject('databaseUrl'));
const streets = new StreetsRepository(database);
const archivesByPath = new Map<string | undefined, Buffer>();
const fileServer = createServer((request, response) => {
  const archive = archivesByPath.get(request.url);
  response.writeHead(archive ? 200 : 404).end(archive);
});
await once(fileServer.listen(0, '127.0.0.1'), 'listening');
const urlTemplate = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}/{county}.zip`;

function createFeature(properties = {}): LineFeature {
  return {
    positions: [
      [-122.4213, 37.7585],
      [-122.4214, 37.7601],
    ],
    properties: {
      TLID: 1,
      FULLNAME: 'VALENCIA ST',
      LFROMHN: '801',
      LTOHN: '899',
      RFROMHN: '800',
      RTOHN: '898',
      ZIPL: '',
      ZIPR: '94110',
      ...properties,
    },
  };
}

function createArchive(features: LineFeature[], county = '06075') {
  return createShapefileZip(`tl_2024_${county}_addrfeat`, features);
}

async function runImport(source: string) {
  const messages: string[] = [];
  await importSource(source, {
    streets,
    urlTemplate,
    reportProgress: message => messages.push(message),
  });
  return messages;
}

function importFeatures(features: LineFeature[], county = '06075') {
  archivesByPath.set(`/${county}.zip`, createArchive(features, county));
  return runImport(county);
}

async function listBlocks() {
  const { rows } = await database.query(
    'SELECT house_range, street FROM street_segments ORDER BY street'
  );
  return rows.map(row => `${row.house_range} ${row.street}`);
}

beforeEach(async () => {
  await database.query('TRUNCATE street_segments');
  await importFeatures([createFeature()]);
});

afterAll(async () => {
  fileServer.close();
  await database.close();
});

it('makes a downloaded county available to lookups', async () => {
  expect(
    await streets.findNearestBlock({ lat: 37.759, lon: -122.4212 })
  ).toEqual({
    street: 'Valencia St',
    houseRange: '800–899',
    postcode: '94110',
  });
});

it('reports progress for each batch', async () => {
  const features = Array.from({ length: 5001 }, (_, TLID) =>
    createFeature({ TLID })
  );

  expect(await importFeatures(features)).toEqual([
    expect.stringMatching(/^downloading .*06075\.zip$/),
    '5000/5001 segments',
    '5001/5001 segments',
    'imported county 06075',
  ]);
});

it('identifies a local file’s county by the shapefile inside it', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'curbclock-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'renamed.zip');
  await writeFile(path, createArchive([createFeature({ FULLNAME: 'Oak St' })]));

  await runImport(path);

  expect(await listBlocks()).toEqual(['800–899 Oak St']);
});

it('keeps other counties', async () => {
  await importFeatures([createFeature({ FULLNAME: 'Broadway' })], '06001');

  expect(await listBlocks()).toEqual([
    '800–899 Broadway',
    '800–899 Valencia St',
  ]);
});

it('merges the address ranges of one edge', async () => {
  await importFeatures([createFeature(), createFeature({ LTOHN: '1001' })]);

  expect(await listBlocks()).toEqual(['800–1001 Valencia St']);
});

it('skips unnamed streets', async () => {
  await importFeatures(
    ['', 'UNNAMED 012', 'Oak St'].map(FULLNAME => createFeature({ FULLNAME }))
  );

  expect(await listBlocks()).toEqual(['800–899 Oak St']);
});

it('stores a county once when imports of it overlap', async () => {
  await Promise.all(['06075', '06075', '06075'].map(runImport));

  expect(await listBlocks()).toEqual(['800–899 Valencia St']);
});

it('keeps the old rows when an insert fails', async () => {
  const segment = {
    street: 'Invalid\0',
    houseRange: null,
    postcode: null,
    vertices: [{ lat: 1, lon: 1 }],
  };

  await expect(streets.replaceCounty('06075', [segment])).rejects.toThrow(
    /Unicode/
  );

  expect(await listBlocks()).toEqual(['800–899 Valencia St']);
});

it.each([
  ['is not a zip', Buffer.from('<html>'), /expected a zip archive/],
  [
    'has no named street',
    createArchive([createFeature({ FULLNAME: '' })]),
    /no named street/,
  ],
  [
    'has another layout',
    createArchive([{ ...createFeature(), properties: { NAME: 'Oak St' } }]),
    /FULLNAME/,
  ],
])(
  'keeps the old rows when the download %s',
  async (_description, archive, message) => {
    archivesByPath.set('/06075.zip', archive);

    await expect(runImport('06075')).rejects.toThrow(message);

    expect(await listBlocks()).toEqual(['800–899 Valencia St']);
  }
);

it('names the URL and status of a failed download', async () => {
  await expect(runImport('99999')).rejects.toThrow(
    /99999\.zip returned status 404/
  );
});

it('refuses a source that is neither a zip path nor a county code', async () => {
  await expect(runImport('6075')).rejects.toThrow(/5-digit/);
});
