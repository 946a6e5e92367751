import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { listActiveRegions, listHotPlaces } from '../../src/services/heat.service.js';
import { pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';

// The real index of regions also holds those of the other tests.
jest.mock('../../src/services/heat.service.js');

let user;
let origin;

function buildHotPlace(name, distanceKm, score) {
  return {
    id: name,
    name,
    address: '',
    category: 'cafe',
    score,
    ...movePointNorth(origin, distanceKm * 1000),
  };
}

// The hottest place of the origin's region is farther away than a whole page of other regions.
beforeEach(async () => {
  [user, origin] = await Promise.all([createUser(), createPlace()]);
  const regions = [
    {
      regionKey: origin.regionKey,
      radiusMeters: 99_001,
      places: [buildHotPlace('Capital Venue', 100, 50), buildHotPlace('Corner Venue', 1, 1)],
    },
    ...range(6).map((index) => ({
      regionKey: `YY.${index}`,
      radiusMeters: 0,
      places: [buildHotPlace(`Town ${index} Venue`, 10 + index, 20 - index)],
    })),
  ];
  listActiveRegions.mockResolvedValue(
    regions.map(({ places, ...region }) => ({ ...places[0], ...region, regionName: region.regionKey })),
  );
  listHotPlaces.mockImplementation(
    async (_backend, { regionKey }) => regions.find((region) => region.regionKey === regionKey).places,
  );
});

async function openHotList() {
  await launchApp({ user });
  await selectTab('Hot');
  await pressControl('radio', 'List');
}

const findRows = () => screen.findAllByRole('button', { name: /Venue$/ });

test('"Busiest" starts with the region of the last check-in', async () => {
  await createCheckIn(user, origin);

  await openHotList();

  expect((await findRows())[0]).toHaveTextContent(/Capital Venue/);
});

test('"Nearest" starts with the nearest place of any region', async () => {
  await createCheckIn(user, origin);
  await openHotList();

  await pressControl('radio', 'Nearest');

  expect((await findRows())[0]).toHaveTextContent(/Corner Venue/);
});

test('without a check-in, a busier place on the second page of regions ranks above a quiet one on the first', async () => {
  await openHotList();

  await screen.findByText('Corner Venue');

  expect((await findRows())[6]).toHaveTextContent(/Town 5 Venue/);
});
