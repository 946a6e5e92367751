import { HOUR_MS } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { createProduct } from './market.js';
import { buildPaymentFields } from './support/buildPaymentFields.js';
import { TIME_ZONE } from './support/time.js';
import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';
import { getEveningInDays } from '../../src/utils/getEveningInDays.js';

// A ticket type is its name, price in pesos and quantity. Each buyer gets tickets of the first.
const EVENTS = [
  {
    title: 'Candombe Night',
    description: 'Drums, a live trio and dancing until late.',
    organiser: 'renata',
    place: 'candombe',
    dayCount: 1,
    ticketTypes: [
      ['General', 650, 170],
      ['Front table', 1100, 4],
    ],
    attractionNames: ['DJ Marea', 'Cuerda del Faro', 'Renata Luz Trío'],
    products: [
      { photoName: 't-shirt', title: 'Tour T-shirt', price: 700 },
      { photoName: 'craft-beer', title: 'Craft beer', price: 220 },
    ],
    ticketCounts: { ana: 2, bruno: 1, lucia: 3, martina: 2, diego: 1 },
  },
  {
    title: 'Vinyl Fair',
    description: 'Thirty stalls of records, old and new.',
    organiser: 'bruno',
    place: 'lua',
    dayCount: 9,
    ticketTypes: [['Entry', 0, 300]],
    ticketCounts: { ana: 1 },
  },
  {
    title: 'Rooftop Jazz',
    description: 'A quartet above the city.',
    organiser: 'martina',
    place: 'terraza',
    dayCount: 15,
    ticketTypes: [['General', 900, 80]],
    ticketCounts: { ana: 2 },
  },
  {
    title: 'Beach Cinema',
    description: 'Bring a blanket.',
    organiser: 'facundo',
    place: 'ola',
    dayCount: 22,
    ticketTypes: [['General', 250, 120]],
    ticketCounts: {},
  },
];

export async function seedEvents(server, { users, places }) {
  for (const {
    title,
    description,
    dayCount,
    attractionNames = [],
    products = [],
    ticketCounts,
    ...definition
  } of EVENTS) {
    const [organiser, place] = [users[definition.organiser], places[definition.place]];
    const eventId = randomUUID();
    const getTime = (hourCount) => getEveningInDays(dayCount, TIME_ZONE) + hourCount * HOUR_MS;
    const ticketTypes = definition.ticketTypes.map(([name, price, quantity]) => ({
      ticketTypeId: randomUUID(),
      name,
      priceCents: price * 100,
      quantity,
    }));
    const attractions = attractionNames.map((name, index) => ({
      name,
      startsAt: getTime(index + 1),
      endsAt: getTime(index + 2),
    }));
    const photoUrl = await uploadSeedPhoto(
      server,
      organiser,
      `poster-${title.toLowerCase().replace(' ', '-')}`,
    );

    await server.runAction(organiser, 'saveEvent', {
      eventId,
      placeId: place.id,
      title,
      description,
      photoUrl,
      startsAt: getTime(1),
      endsAt: getTime(5),
      ticketTypes,
      attractions,
    });
    await server.runAction(organiser, 'publishEvent', { eventId });
    for (const product of products) {
      await createProduct(server, { ...product, seller: organiser, place, eventId, stock: 50 });
    }
    for (const [handle, qty] of Object.entries(ticketCounts)) {
      const [{ ticketTypeId, priceCents }] = ticketTypes;
      await server.runAction(users[handle], 'buyTickets', {
        ...buildPaymentFields(priceCents * qty),
        eventId,
        lines: [{ ticketTypeId, qty }],
      });
    }
  }
}
