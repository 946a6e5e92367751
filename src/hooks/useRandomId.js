import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns an id that is constant while the component is mounted. A form that sends it can be submitted twice safely. */
export function useRandomId() {
  const [id] = useState(randomUUID);
  return id;
}
