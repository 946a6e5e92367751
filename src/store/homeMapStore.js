import { create } from 'zustand';
import { registerUserStore } from './stores.js';
import { offsetCamera } from '../utils/mapCamera.js';

const PICKER_ZOOM = 16;
// The picker sheet covers the lower half of the map.
const PICKED_POINT_OFFSET_POINTS = 170;

/** What the home map shows. Search and Create place set it before they return to the map. */
export const useHomeMapStore = registerUserStore(
  create(() => ({ camera: null, pickedPoint: null, checkInPlaceId: null })),
);

export function moveCamera(camera) {
  useHomeMapStore.setState({ camera });
}

export function pickPoint({ lat, lng }) {
  const camera = offsetCamera({ lat, lng, zoom: PICKER_ZOOM }, PICKED_POINT_OFFSET_POINTS);
  useHomeMapStore.setState({ camera, pickedPoint: { lat, lng }, checkInPlaceId: null });
}

export function selectCheckInPlace(checkInPlaceId) {
  useHomeMapStore.setState({ checkInPlaceId });
}

export function clearSelection() {
  useHomeMapStore.setState({ pickedPoint: null, checkInPlaceId: null });
}
