import { createPreviewPermission } from './createPreviewPermission.js';

// At the door of the seeded Café Lua.
const POSITION = { lat: -34.9069, lng: -56.2027, accuracyMeters: 20 };

export const browserLocation = {
  ...createPreviewPermission('Location', {
    initialStatus: 'undetermined',
    grantedCaption: 'You stand at Café Lua, Montevideo',
  }),
  getPosition: async () => POSITION,
};
