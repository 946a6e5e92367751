// The default export of geo-tz merges zones that agree since 1970, and would put Oslo in Europe/Berlin.
import { find as findTimeZones, setCache } from 'geo-tz/all';

// The default cache keeps every polygon that it decodes, without a limit. This store keeps none.
setCache({ store: { get: () => undefined, set: () => undefined } });

export function getTimeZone({ lat, lng }) {
  return findTimeZones(lat, lng)[0];
}

/** Returns true if `timeZone` is one of those that apply outside territorial waters. */
export function isNauticalTimeZone(timeZone) {
  return timeZone.startsWith('Etc/GMT');
}
