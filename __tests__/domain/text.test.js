import {
  createDigitCodeSchema,
  createTextSchema,
  getSearchPrefix,
  listSearchPrefixes,
  normalizeDigits,
  normalizeSearchText,
  requestSignInCodeSchema,
} from '@rambla/domain';

test.each([
  ['  São   PAULO ', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Gießen', 'giessen'],
  ['O’Malley’s Bar-Café', 'omalleys bar cafe'],
  ['서울', '서울'],
])('normalizeSearchText turns %j into %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['mer', 'MERCADO DEL', 'del f', 'fáro', 'mercado del faro de punta brava'])(
  'the query %j matches "Mercado del Faro de Punta Brava"',
  (query) => {
    expect(listSearchPrefixes('Mercado del Faro de Punta Brava')).toContain(getSearchPrefix(query));
  },
);

describe('createTextSchema', () => {
  const schema = createTextSchema({ maxLength: 3, requiredMessage: 'Required.' });

  test('counts an emoji sequence as one character', () => {
    expect(schema.parse('👨‍👩‍👧‍👦🇺🇾👍🏽')).toBe('👨‍👩‍👧‍👦🇺🇾👍🏽');
  });

  test('names the limit when the text exceeds it', () => {
    expect(schema.safeParse('abcd').error.issues[0].message).toBe('Use at most 3 characters.');
  });

  test('collapses white space in a single line', () => {
    expect(schema.parse('  a \n b ')).toBe('a b');
  });

  test('treats invisible characters as empty', () => {
    expect(schema.safeParse('\u200b\u3164').error.issues[0].message).toBe('Required.');
  });

  test('removes a right-to-left override', () => {
    expect(schema.parse('a\u202eb')).toBe('ab');
  });
});

test.each([' 123 456 ', '123-456', '１２３４５６'])('the typed code %j is 123456', (typedCode) => {
  expect(createDigitCodeSchema(6).parse(typedCode)).toBe('123456');
});

test.each(['', 'ana', 'ana@example', 'ana@example.com, bo@example.com', 'ana@example.com\nBcc: x@y.z'])(
  '%j is not an e-mail address',
  (email) => {
    expect(requestSignInCodeSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each(['١٢٣٤٥٦', '१२३४५६', '１２３４５６'])('%s is read as 123456', (text) => {
  expect(normalizeDigits(text)).toBe('123456');
});
