export const CATEGORY_DETAILS = {
  cafe: { label: 'Café', icon: 'cafe-outline' },
  restaurant: { label: 'Restaurant', icon: 'restaurant-outline' },
  bar: { label: 'Bar', icon: 'wine-outline' },
  music: { label: 'Music', icon: 'musical-notes-outline' },
  culture: { label: 'Culture', icon: 'color-palette-outline' },
  shop: { label: 'Shop', icon: 'storefront-outline' },
  service: { label: 'Service', icon: 'cut-outline' },
  stay: { label: 'Stay', icon: 'bed-outline' },
  park: { label: 'Park', icon: 'leaf-outline' },
  beach: { label: 'Beach', icon: 'sunny-outline' },
  sport: { label: 'Sport', icon: 'football-outline' },
  other: { label: 'Other', icon: 'location-outline' },
};
