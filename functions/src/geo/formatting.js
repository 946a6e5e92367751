function formatDegrees(degrees, fractionDigits, [positiveSuffix, negativeSuffix]) {
  return `${Math.abs(degrees).toFixed(fractionDigits)}° ${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

/** Returns text such as "35.000° S 20.100° W". */
export function formatCoordinates({ lat, lng }, fractionDigits = 3) {
  return `${formatDegrees(lat, fractionDigits, ['N', 'S'])} ${formatDegrees(lng, fractionDigits, ['E', 'W'])}`;
}

/** Joins `name` and the names of its `area`, without repeats. Commas only separate parts: the app splits on them. */
export function formatAddress({ name, area }) {
  const parts = [name, ...area.names].map((part) => part.replace(/\s*,\s*/g, ' '));
  return [...new Set(parts)].join(', ');
}
