import { beforeAll, describe, expect, it } from 'vitest';
import { StreetsRepository } from '../src/geocode/streets.repository.js';
import { startServer } from './support/server.js';

const server = await startServer();

/** Returns the position at an offset in meters from a San Francisco corner. */
function getPosition(eastMeters: number, northMeters: number) {
  return {
    lat: 37.7585 + northMeters / 111_195,
    lon: -122.4213 + eastMeters / 87_911,
  };
}

function getAddress(query: object | string) {
  return server.request.get('/geocode/reverse').query(query);
}

beforeAll(async () => {
  await server.database.query('TRUNCATE street_segments');
  await server.app.get(StreetsRepository).replaceCounty('06075', [
    {
      street: 'Valencia St',
      houseRange: '800–899',
      postcode: '94110',
      vertices: [getPosition(0, 0), getPosition(0, 1000)],
    },
    {
      street: '20th St',
      houseRange: null,
      postcode: null,
      vertices: [
        getPosition(0, 0),
        getPosition(500, 0),
        getPosition(500, -500),
      ],
    },
  ]);
});

describe('with street data', () => {
  it('returns the block beside the position, far from its vertices', async () => {
    await getAddress(getPosition(10, 500)).expect(200, {
      street: 'Valencia St',
      houseRange: '800–899',
      city: 'San Francisco',
      postcode: '94110',
      countryCode: 'US',
    });
  });

  it.each([
    [40, 45, 'Valencia St'],
    [45, 40, '20th St'],
  ])(
    'ranks in meters, not degrees: %i m east and %i m north is %s',
    async (eastMeters, northMeters, street) => {
      const { body } = await getAddress(getPosition(eastMeters, northMeters));

      expect(body.street).toBe(street);
    }
  );

  it('names no street over 150 m away, even inside its bounding box', async () => {
    const { body } = await getAddress(getPosition(250, -250));

    expect(body).toMatchObject({ street: null, city: 'San Francisco' });
  });

  it('names the city of a block without a postcode', async () => {
    const { body } = await getAddress(getPosition(300, 5));

    expect(body).toMatchObject({
      street: '20th St',
      city: 'San Francisco',
      postcode: null,
    });
  });
});

describe('without street data', () => {
  it.each([
    ['Chicago', 41.8827, -87.6233],
    ['Brooklyn', 40.6712, -73.9636],
    ['Detroit', 42.3314, -83.0458],
    ['El Paso', 31.7587, -106.4869],
    ['Honolulu', 21.3069, -157.8583],
    ['Anchorage', 61.2176, -149.8997],
  ])('returns only the city and country in %s', async (city, lat, lon) => {
    await getAddress({ lat, lon }).expect(200, {
      street: null,
      houseRange: null,
      city,
      postcode: null,
      countryCode: 'US',
    });
  });

  it.each([
    ['London', 51.5072, -0.1276],
    ['Tijuana', 32.5149, -117.0382],
    ['Windsor, Ontario', 42.3049, -83.0164],
    ['the Pacific', 30, -140],
    ['the North Pole', 90, 180],
  ])('answers 404 in %s', async (_name, lat, lon) => {
    await getAddress({ lat, lon }).expect(404);
  });
});

it.each([
  ['lon=0', 'lat'],
  ['lat=&lon=0', 'lat'],
  ['lat=91&lon=0', 'lat'],
  ['lat=1&lat=2&lon=0', 'lat'],
  ['lat=0&lon=NaN', 'lon'],
  ['lat=0&lon=Infinity', 'lon'],
])('answers %s with a 400 that names %s', async (query, field) => {
  const { body } = await getAddress(query).expect(400);

  expect(body.message).toMatch(new RegExp(`^${field}:`));
});
