/** Returns the entry of `options` that `key` hashes to, so that a record always gets the same one. */
export function pickByHash(options, key) {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 1_000_003, 0);
  return options[hash % options.length];
}
