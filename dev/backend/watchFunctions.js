import { debounce } from 'es-toolkit/function/debounce';
import { utimesSync, watch } from 'node:fs';

const DEBOUNCE_DELAY_MS = 500;

/** The emulator watches only dev/functions, so a change in functions/ touches that entry to reload it. */
export function watchFunctions() {
  const touchEntry = () => utimesSync('dev/functions/index.js', new Date(), new Date());
  const watcher = watch('functions', { recursive: true }, debounce(touchEntry, DEBOUNCE_DELAY_MS));
  return () => watcher.close();
}
