import { getDistanceMeters } from '@rambla/domain';
import fc from 'fast-check';
import { createGeocoder } from '../../functions/src/geo/geocoder.js';

const MONTEVIDEO = { lat: -34.9065, lng: -56.1998 };

const geocoder = createGeocoder();

function searchNames(query, origin) {
  return geocoder.searchLocations({ query, origin }).map(({ name }) => name);
}

describe('reverseGeocode', () => {
  test('a point in Montevideo has a street address', () => {
    expect(geocoder.reverseGeocode({ lat: -34.9095, lng: -56.198 })).toStrictEqual({
      address: 'Andes 1187, Barrio Sur, Montevideo',
      countryCode: 'UY',
      regionKey: 'UY.10',
      timeZone: 'America/Montevideo',
      currency: 'UYU',
    });
  });

  test('a mid-ocean point has a 0.1° grid region', () => {
    expect(geocoder.reverseGeocode({ lat: -35, lng: -20.1 })).toStrictEqual({
      address: '35.000° S 20.100° W',
      countryCode: null,
      regionKey: 'grid.-35.0.-20.1',
      timeZone: 'Etc/GMT+1',
      currency: 'USD',
    });
  });

  test.each([
    [38.8, -9.38, 'Sintra, Lisbon, Portugal'],
    [59.91, 10.75, 'Oslo, Norway'],
    [-34.86, -56.052, 'Paso de Carrasco, Canelones, Uruguay'],
    [38.895, -77.036, 'Washington D.C., District of Columbia, United States'],
    [-16.8, 180, 'Near Labasa, Northern, Fiji'],
    [-90, 0, '90.000° S 0.000° E, Antarctica'],
  ])('the address of %d, %d is "%s"', (lat, lng, expected) => {
    expect(geocoder.reverseGeocode({ lat, lng }).address).toBe(expected);
  });

  test.each([
    ['Crimea', 44.95, 34.1, { countryCode: 'UA', currency: 'UAH' }],
    ['Kosovo', 42.66, 21.16, { countryCode: 'XK', currency: 'EUR' }],
    ['Puerto Rico', 18.45, -66.1, { countryCode: 'PR', currency: 'USD' }],
    ['Ceuta', 35.89, -5.31, { countryCode: 'ES', currency: 'EUR' }],
    ['Oslo', 59.91, 10.75, { timeZone: 'Europe/Oslo' }],
    ['a territory without towns', -7.3, 72.4, { regionKey: 'IO.00' }],
    ["open sea inside Algeria's polygon", 38, 5, { regionKey: 'grid.38.0.5.0' }],
    ['negative zero', -0, -0, { regionKey: 'grid.0.0.0.0' }],
    ['the 180th meridian', 0, 180, { regionKey: 'grid.0.0.-180.0' }],
  ])('%s at %d, %d gives %j', (_description, lat, lng, expected) => {
    expect(geocoder.reverseGeocode({ lat, lng })).toMatchObject(expected);
  });

  test('any valid point has every field and a region name', () => {
    const buildDegrees = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);

    fc.assert(
      fc.property(buildDegrees(90), buildDegrees(180), (lat, lng) => {
        const { countryCode, ...fields } = geocoder.reverseGeocode({ lat, lng });

        expect(String(countryCode)).toMatch(/^([A-Z]{2}|null)$/);
        expect({ ...fields, regionName: geocoder.getRegionName(fields.regionKey) }).toEqual({
          address: expect.stringMatching(/^[^,]+(, [^,]+)*$/),
          regionKey: expect.stringMatching(/^([A-Z]{2}\.\w+|grid(\.-?\d+\.\d){2})$/),
          regionName: expect.stringMatching(/\S/),
          timeZone: expect.stringContaining('/'),
          currency: expect.stringMatching(/^[A-Z]{3}$/),
        });
      }),
      {
        numRuns: 500,
        seed: 1,
        examples: [
          [90, 180],
          [-90, -180],
        ],
      },
    );
  });
});

test.each([
  ['UY.10', 'Montevideo'],
  ['SG.01', 'Singapore'],
  ['IO.00', 'British Indian Ocean Territory'],
  ['grid.-35.0.-20.1', '35.0° S 20.1° W'],
])('region %s is named "%s"', (regionKey, expected) => {
  expect(geocoder.getRegionName(regionKey)).toBe(expected);
});

describe('searchLocations', () => {
  describe.each([null, MONTEVIDEO])('with origin %j', (origin) => {
    test.each([
      ['sao paulo', 'São Paulo, Brazil'],
      ['München', 'Munich, Bavaria, Germany'],
      ['東京', 'Tokyo, Japan'],
      ['barcel', 'Barcelona, Catalonia, Spain'],
      ['barcelna', 'Barcelona, Catalonia, Spain'],
      ['lodnon', 'London, England, United Kingdom'],
      ['paris, france', 'Paris, Île-de-France, France'],
      ['paris tx usa', 'Paris, Texas, United States'],
      ['springfield illinois', 'Springfield, Illinois, United States'],
      ['pocitos', 'Pocitos, Montevideo'],
      ['teatro solis', 'Teatro Solís, Ciudad Vieja, Montevideo'],
      ['sarandi 612', 'Sarandí 612, Ciudad Vieja, Montevideo'],
      ['sarandi 99999', 'Sarandí, Ciudad Vieja, Montevideo'],
      ['18 de julio 1234', 'Avenida 18 de Julio 1234, Centro, Montevideo'],
      ['av. italia 2500', 'Avenida Italia 2500, La Blanqueada, Montevideo'],
      ['Canelones 820, Barrio Sur, Montevideo', 'Canelones 820, Barrio Sur, Montevideo'],
    ])('"%s" finds "%s" first', (query, expected) => {
      expect(searchNames(query, origin)[0]).toBe(expected);
    });
  });

  test('a result has a name, a country and a point', () => {
    const [result] = geocoder.searchLocations({ query: 'sintra' });

    expect(result).toStrictEqual({
      name: 'Sintra, Lisbon, Portugal',
      countryCode: 'PT',
      lat: 38.80097,
      lng: -9.37826,
    });
  });

  test('a house number is located at its house', () => {
    const [house] = geocoder.searchLocations({ query: 'andes 1187' });

    expect(getDistanceMeters(house, { lat: -34.9095, lng: -56.198 })).toBeLessThan(30);
  });

  test('an origin ranks the nearest namesake first', () => {
    expect(searchNames('springfield', { lat: 44.05, lng: -123.09 })[0]).toBe(
      'Springfield, Oregon, United States',
    );
  });

  test('a nearby street does not hide the far city of its name', () => {
    expect(searchNames('roma', MONTEVIDEO).slice(0, 3)).toContain('Rome, Lazio, Italy');
  });

  test('a common prefix returns ten results', () => {
    expect(searchNames('san')).toHaveLength(10);
  });

  test.each(['', '  ', '?!, .', '+', 'zzqxwvk'])('"%s" finds nothing', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
