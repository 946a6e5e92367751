import { DomainError } from '@rambla/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { assertEventEditable } from './organiserTools.js';
import { getEventRef, getTicketTypesRef } from './references.js';
import { grantRole } from '../account/roles.js';
import { convertPeriod } from '../core/convertPeriod.js';
import { getRequiredDocuments, listDocuments } from '../core/documents.js';
import { replacePhotos } from '../photos/attachments.js';
import { getPlaceRef } from '../places/references.js';

/** Creates a draft, or edits an event. After an edit, syncEventTickets updates the tickets and tells their holders. */
export async function saveEvent(context, { eventId, placeId, ticketTypes, attractions, ...details }) {
  const { db, userId, now } = context;
  const eventRef = getEventRef(db, eventId);
  const fields = {
    ...convertPeriod(details),
    attractions: sortBy(attractions, ['startsAt']).map(convertPeriod),
  };

  await db.runTransaction(async (transaction) => {
    const [place, event] = await getRequiredDocuments(transaction, [getPlaceRef(db, placeId)], [eventRef]);
    if (event) {
      assertEventEditable(userId, event);
    }
    if (fields.endsAt <= now) {
      throw new DomainError('time_in_past');
    }
    const storedTypes = event ? await listDocuments(getTicketTypesRef(db, eventId), transaction) : [];
    await replacePhotos(context, transaction, {
      previousUrls: [event?.photoUrl],
      nextUrls: [fields.photoUrl],
    });

    writeTicketTypes(transaction, getTicketTypesRef(db, eventId), { storedTypes, ticketTypes });
    if (event) {
      transaction.update(eventRef, {
        ...fields,
        revision: event.revision + 1,
        dueAt: event.published ? now : null,
      });
    } else {
      transaction.create(eventRef, { ...fields, ...buildDraftFields(place), organiserId: userId });
      grantRole(db, transaction, { userId, role: 'organiser' });
    }
  });
  return { eventId };
}

function buildDraftFields({ id: placeId, name: placeName, address, regionKey, timeZone, currency }) {
  return {
    placeId,
    placeName,
    address,
    regionKey,
    timeZone,
    currency,
    published: false,
    isCancelled: false,
    staffIds: [],
    revision: 0,
  };
}

function writeTicketTypes(transaction, ticketTypesRef, { storedTypes, ticketTypes }) {
  for (const { id, name, sold } of storedTypes) {
    const nextType = ticketTypes.find(({ ticketTypeId }) => ticketTypeId === id);
    if ((nextType?.quantity ?? 0) < sold) {
      throw new DomainError('quantity_below_sold', { ticketTypeName: name, sold });
    }
    if (!nextType) {
      transaction.delete(ticketTypesRef.doc(id));
    }
  }
  ticketTypes.forEach(({ ticketTypeId, ...details }, index) => {
    const sold = storedTypes.find(({ id }) => id === ticketTypeId)?.sold ?? 0;
    transaction.set(ticketTypesRef.doc(ticketTypeId), {
      ...details,
      eventId: ticketTypesRef.parent.id,
      sold,
      index,
    });
  });
}
