import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';

// By handle: name, category, lat, lng, creator and photo.
const PLACES = {
  lua: ['Café Lua', 'cafe', -34.9068, -56.2025, 'ines', 'scene-cafe-interior'],
  faro: ['Mercado del Faro', 'shop', -34.9057, -56.2118, 'nicolas', 'scene-street-market'],
  candombe: ['Sala Candombe', 'music', -34.9101, -56.1935, 'renata', 'scene-concert-stage'],
  mirador: ['Mirador del Sur', 'park', -34.9109, -56.1938, 'lucia', 'scene-waterfront-sunset'],
  patio: ['Patio Jacarandá', 'restaurant', -34.9094, -56.1925, 'elena'],
  terraza: ['Terraza Sur', 'bar', -34.9005, -56.1925, 'martina', 'scene-rooftop-night'],
  barberia: ['Barbería Norte', 'service', -34.8938, -56.1945, 'gonzalo', 'scene-barber-shop'],
  jardin: ['Jardín del Lago', 'park', -34.9125, -56.1675, 'carla', 'scene-park-afternoon'],
  posada: ['Posada del Río', 'stay', -34.9115, -56.1795, 'elena'],
  ola: ['Parador La Ola', 'beach', -34.8265, -55.945, 'facundo', 'scene-beach-morning'],
  muelle: ['Muelle Dorado', 'beach', -34.776, -55.76, 'facundo', 'scene-waterfront-sunset'],
  lisbon: ['Miradouro Azul', 'bar', 38.7118, -9.1303, 'rafael', 'scene-rooftop-night'],
  tokyo: ['喫茶 月 Kissa Tsuki', 'cafe', 35.6618, 139.7041, 'rafael', 'scene-cafe-interior'],
  capeTown: ['Harbour Drum Market', 'shop', -33.9075, 18.4205, 'diego', 'scene-street-market'],
  sydney: ['Sunrise Swim Club', 'sport', -33.8908, 151.2743, 'diego', 'scene-beach-morning'],
};

/** Returns `{ id, lat, lng }` of each place by its handle. */
export async function seedPlaces(server, { users }) {
  const places = {};
  for (const [handle, [name, category, lat, lng, creatorHandle, photoName]] of Object.entries(PLACES)) {
    const creator = users[creatorHandle];
    const photoUrl = await uploadSeedPhoto(server, creator, photoName);
    const { placeId } = await server.runAction(creator, 'createPlace', {
      name,
      category,
      lat,
      lng,
      photoUrl,
    });
    places[handle] = { id: placeId, lat, lng };
  }
  return places;
}
