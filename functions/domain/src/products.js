import { z } from 'zod';
import { amountCentsSchema } from './money.js';
import { createPhotoUrlsSchema } from './photos.js';
import { createIntegerSchema, createTextSchema, idSchema } from './schemas.js';

export const MAX_PRODUCT_PHOTO_COUNT = 4;

const stockSchema = createIntegerSchema(0, 100_000);

/**
 * Creates or edits the product `productId`. An edit changes the stock by `stock - previousStock`, so that it
 * keeps the sales made while the form was open. A repeated `editId` applies that change once.
 */
export const saveProductSchema = z.object({
  productId: idSchema,
  editId: idSchema,
  placeId: idSchema,
  eventId: idSchema.nullable(),
  title: createTextSchema({ maxLength: 60, requiredMessage: 'Enter a title.' }),
  priceCents: amountCentsSchema,
  stock: stockSchema,
  previousStock: z.int().min(0),
  photoUrls: createPhotoUrlsSchema(MAX_PRODUCT_PHOTO_COUNT),
  deliveryOptions: z
    .array(z.enum(['pickup', 'courier']))
    .min(1, 'Offer pickup, courier or both.')
    .max(2),
  courierFeeCents: amountCentsSchema,
});

export const setProductActiveSchema = z.object({ productId: idSchema, active: z.boolean() });
