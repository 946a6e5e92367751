import { usePlatform } from './usePlatform.js';
import { formatLink } from '../utils/links.js';

/** Returns `shareLink(collectionName, record)`, which opens the system's share sheet with a link to `record`. */
export function useShareLink() {
  const { shareText } = usePlatform().externalApps;
  return (collectionName, record) =>
    shareText(`${record.name} on Rambla: ${formatLink(collectionName, record.id)}`);
}
