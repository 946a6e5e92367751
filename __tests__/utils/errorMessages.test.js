import { readdirSync, readFileSync } from 'node:fs';
import { ERROR_MESSAGES } from '../../src/utils/errorMessages.js';

function listThrownCodes(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [
      ...readFileSync(`${directory}/${path}`, 'utf8').matchAll(/new DomainError\(\s*'(\w+)'/g),
    ])
    .map(([, code]) => code);
}

test.each(['src', 'functions/src', 'functions/domain/src'])(
  'every error code in %s has a sentence',
  (directory) => {
    expect(listThrownCodes(directory).filter((code) => !ERROR_MESSAGES[code])).toEqual([]);
  },
);
