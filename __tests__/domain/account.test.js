import { hasReachedAge } from '@rambla/domain';

test.each([
  [{ birthYear: 2008 }, true],
  [{ birthYear: 2009 }, false],
  [{ birthYear: 2009, hasConfirmedAge: true }, true],
  [{ birthYear: 2010, hasConfirmedAge: true }, false],
])('hasReachedAge of 18 in 2027 for %j is %s', (ageFields, expected) => {
  expect(hasReachedAge(ageFields, 18, new Date('2027-06-01'))).toBe(expected);
});
