import { DomainError } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getProductRef } from './references.js';
import { getAccountRef } from '../account/references.js';
import { grantRole } from '../account/roles.js';
import { assertOwner } from '../core/assertOwner.js';
import { getDocument, getRequiredDocument } from '../core/documents.js';
import { getEventRef } from '../events/references.js';
import { replacePhotos } from '../photos/attachments.js';
import { getPlaceRef } from '../places/references.js';

function assertEditable(userId, product) {
  assertOwner(userId, product.sellerId);
  if (product.isRemoved) {
    throw new DomainError('not_found');
  }
}

async function assertOwnEvent({ db, userId }, { eventId, placeId }) {
  const event = await getRequiredDocument(db, getEventRef(db, eventId));
  if (event.organiserId !== userId || event.placeId !== placeId) {
    throw new DomainError('forbidden');
  }
}

export async function saveProduct(
  context,
  { productId, editId, placeId, eventId, stock, previousStock, ...details },
) {
  const { db, userId, now } = context;
  const { currency } = await getRequiredDocument(db, getPlaceRef(db, placeId));
  if (eventId) {
    await assertOwnEvent(context, { eventId, placeId });
  }
  const productRef = getProductRef(db, productId);
  const newProduct = {
    placeId,
    eventId,
    sellerId: userId,
    currency,
    stock: 0,
    photoUrls: [],
    active: true,
    isRemoved: false,
    createdAt: now,
  };

  await db.runTransaction(async (transaction) => {
    const { id, ...product } = (await getDocument(transaction, productRef)) ?? newProduct;
    assertEditable(userId, product);
    await replacePhotos(context, transaction, {
      previousUrls: product.photoUrls,
      nextUrls: details.photoUrls,
    });

    const stockChange = stock - previousStock;
    const appliedChange = product.lastEdit?.editId === editId ? product.lastEdit.stockChange : 0;
    transaction.set(productRef, {
      ...product,
      ...details,
      deliveryOptions: product.eventId ? ['pickup'] : details.deliveryOptions,
      stock: Math.max(0, product.stock + stockChange - appliedChange),
      lastEdit: { editId, stockChange },
    });
    if (!id) {
      grantRole(db, transaction, { userId, role: 'seller' });
      transaction.update(getAccountRef(db, userId), { salesCurrencies: FieldValue.arrayUnion(currency) });
    }
  });
}

export async function setProductActive({ db, userId }, { productId, active }) {
  const productRef = getProductRef(db, productId);

  await db.runTransaction(async (transaction) => {
    assertEditable(userId, await getRequiredDocument(transaction, productRef));
    transaction.update(productRef, { active });
  });
}

/** Withdraws a product for good. Its document stays, since open orders return stock to it. */
export function eraseProduct(context, productId) {
  const productRef = getProductRef(context.db, productId);

  return context.db.runTransaction(async (transaction) => {
    const { photoUrls } = await getRequiredDocument(transaction, productRef);
    await replacePhotos(context, transaction, { previousUrls: photoUrls, nextUrls: [] });
    transaction.update(productRef, {
      title: 'Removed product',
      photoUrls: [],
      active: false,
      isRemoved: true,
    });
  });
}
