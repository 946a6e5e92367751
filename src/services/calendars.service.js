import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

export const saveCalendar = defineAction('bookings', 'saveCalendar');
export const setDateBlocked = defineAction('bookings', 'setDateBlocked');
export const setSlotBlocked = defineAction('bookings', 'setSlotBlocked');

export function watchCalendar({ db }, { calendarId }, observer) {
  return watchDocument(doc(db, 'calendars', calendarId), observer);
}

export function watchPlaceCalendars({ db }, { placeId, rowLimit }, observer) {
  return watchDocuments(
    query(
      collection(db, 'calendars'),
      where('placeId', '==', placeId),
      where('active', '==', true),
      orderBy('createdAt'),
      limit(rowLimit),
    ),
    observer,
  );
}

export function watchOwnCalendars({ db }, { userId, rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'calendars'), where('ownerId', '==', userId), orderBy('createdAt'), limit(rowLimit)),
    observer,
  );
}

export function watchAvailability({ db }, { calendarId, monthKeys }, observer) {
  return watchDocuments(
    query(collection(db, 'calendars', calendarId, 'availability'), where(documentId(), 'in', monthKeys)),
    observer,
  );
}
