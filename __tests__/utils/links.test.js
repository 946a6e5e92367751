import { parseLink } from '../../src/utils/links.js';

test.each(['rambla://places/abc', 'rambla:///places/abc/', 'rambla://places/abc?from=qr'])(
  '%s opens a place',
  (url) => {
    expect(parseLink(url)).toEqual({ name: 'Place', params: { placeId: 'abc' } });
  },
);

test.each(['rambla://', 'rambla://places', 'rambla://places/a%2Fb', 'rambla://constructor/abc'])(
  '%s opens nothing',
  (url) => {
    expect(parseLink(url)).toBeNull();
  },
);
