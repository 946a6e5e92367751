import { idSchema } from '@rambla/domain';

const LINK_PREFIX = 'rambla://';

const ROUTES_BY_COLLECTION = new Map([
  ['places', { name: 'Place', idParam: 'placeId' }],
  ['groups', { name: 'Group', idParam: 'groupId' }],
  ['events', { name: 'Event', idParam: 'eventId' }],
]);

/** Returns the link that opens the record `recordId` of `collectionName`: rambla://places/abc. */
export function formatLink(collectionName, recordId) {
  return `${LINK_PREFIX}${collectionName}/${recordId}`;
}

/** Returns the `{ name, params }` of the route that `url` opens, or null if it is no link to a record. */
export function parseLink(url) {
  const [path] = url.split(/[?#]/);
  const [collectionName, recordId] = path.split('/').filter(Boolean).slice(-2);
  const route = ROUTES_BY_COLLECTION.get(collectionName);
  if (!route || !idSchema.safeParse(recordId).success) {
    return null;
  }
  return { name: route.name, params: { [route.idParam]: recordId } };
}
