/** Returns `input` with its `startsAt` and `endsAt`, which arrive as epoch milliseconds, as Dates. */
export function convertPeriod(input) {
  return { ...input, startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
}
