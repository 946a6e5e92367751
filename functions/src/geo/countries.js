import { feature as findCountryFeature, iso1A2Codes } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';

// country-coder draws borders of control. Crimea and Western Sahara follow ISO 3166, as the towns do.
const COUNTRY_OVERRIDES_BY_TIME_ZONE = { 'Europe/Simferopol': 'UA', 'Africa/El_Aaiun': 'EH' };
const FALLBACK_CURRENCY = 'USD';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Returns the code of the innermost country or territory that contains the point, if there is one. */
export function findCountryCode({ lat, lng }, timeZone) {
  // Reserved codes, such as IC for the Canary Islands, have no currency and yield to their country's.
  const isAssignedCode = (code) => code in countryToCurrency;
  return COUNTRY_OVERRIDES_BY_TIME_ZONE[timeZone] ?? iso1A2Codes([lng, lat]).find(isAssignedCode);
}

export function getCountryName(countryCode) {
  return countryNames.of(countryCode).replace(' SAR China', '');
}

/** Returns the codes and other names by which a query can refer to a country, such as "USA" and "UK". */
export function listCountryAliases(countryCode) {
  const { iso1A3, nameEn, aliases = [] } = findCountryFeature(countryCode).properties;
  return [countryCode, iso1A3, nameEn, ...aliases];
}

export function getCurrency(countryCode) {
  return countryToCurrency[countryCode] ?? FALLBACK_CURRENCY;
}
