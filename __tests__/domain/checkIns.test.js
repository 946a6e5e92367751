import { isPresentAt, isVirtualCheckIn, METERS_PER_DEGREE } from '@rambla/domain';

describe('isVirtualCheckIn', () => {
  const place = { lat: 0, lng: 0 };

  test('is true without a position', () => {
    expect(isVirtualCheckIn(place, null)).toBe(true);
  });

  test.each([
    [149, 0, false],
    [151, 0, true],
    [199, 50, false],
    [249, 5000, false],
    [251, 5000, true],
  ])('at %d m with an accuracy of %d m is %s', (distanceMeters, accuracyMeters, expected) => {
    const position = { lat: distanceMeters / METERS_PER_DEGREE, lng: 0, accuracyMeters };

    expect(isVirtualCheckIn(place, position)).toBe(expected);
  });
});

describe('isPresentAt', () => {
  const lastCheckIn = { placeId: 'lua', expiresAt: 1000 };

  test('is true until the check-in expires', () => {
    expect(isPresentAt(lastCheckIn, 'lua', 999)).toBe(true);
  });

  test('is false from the moment it expires', () => {
    expect(isPresentAt(lastCheckIn, 'lua', 1000)).toBe(false);
  });

  test('is false at another place', () => {
    expect(isPresentAt(lastCheckIn, 'faro', 999)).toBe(false);
  });

  test('is false without a check-in', () => {
    expect(isPresentAt(null, 'lua', 999)).toBe(false);
  });
});
