import { defineAction } from './actions.js';

export const reverseGeocode = defineAction('places', 'reverseGeocode');
export const searchLocations = defineAction('places', 'searchLocations');
