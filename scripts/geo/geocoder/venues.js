const VENUE_TAGS = ['amenity', 'shop', 'tourism', 'leisure', 'historic', 'building'];
const OPEN_SPACE_TYPES = ['square', 'beach', 'recreation_ground', 'grass', 'cemetery', 'retail'];
const IGNORED_AMENITIES = ['parking', 'parking_entrance', 'taxi', 'atm', 'bicycle_rental'];

/** Returns true for a feature that people visit: a business, a public building, a park or a beach. */
export function isVenue({ properties }) {
  const { amenity, place, natural, landuse } = properties;
  const isOpenSpace = [place, natural, landuse].some((type) => OPEN_SPACE_TYPES.includes(type));
  return !IGNORED_AMENITIES.includes(amenity) && (isOpenSpace || VENUE_TAGS.some((tag) => properties[tag]));
}
