import { countOrderUnits, DELIVERY_RADIUS_METERS, getDistanceMeters, getGridCellId } from '@rambla/domain';
import { getRequiredDocuments } from '../core/documents.js';
import { writeDeliveryState } from '../market/orderWrites.js';
import { getDeliveryRef, getDestinationRef } from '../market/references.js';
import { getPlaceRef } from '../places/references.js';

// Every courier can read an open job, so it names no buyer and gives only a rounded trip length.
const TRIP_ROUNDING_METERS = 100;

/** It reads and then writes: call it before the transaction's first write. */
export async function openDeliveryJob(context, transaction, order) {
  const { db } = context;
  const [place, { point }] = await getRequiredDocuments(transaction, [
    getPlaceRef(db, order.placeId),
    getDestinationRef(db, order.id),
  ]);

  transaction.create(getDeliveryRef(db, order.id), {
    orderId: order.id,
    orderNumber: order.number,
    unitCount: countOrderUnits(order.items).outstandingQty,
    placeId: place.id,
    lat: place.lat,
    lng: place.lng,
    gridCellId: getGridCellId(place, DELIVERY_RADIUS_METERS),
    tripMeters: Math.ceil(getDistanceMeters(place, point) / TRIP_ROUNDING_METERS) * TRIP_ROUNDING_METERS,
    feeCents: order.feeCents,
    currency: order.currency,
  });
  writeDeliveryState(context, transaction, order.id, { status: 'open', courierId: null });
}
