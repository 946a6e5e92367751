import { chunk } from 'es-toolkit/array/chunk';
import { useEffect, useReducer } from 'react';

/** Shows `items` in pages of `pageSize`, turning every `intervalMs`. Returns the current `pageItems` and their position. */
export function useRotatingPage(items, pageSize, intervalMs) {
  const [turnCount, turnPage] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(turnPage, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  const pages = chunk(items, pageSize);
  const pageIndex = turnCount % Math.max(1, pages.length);
  return { pageItems: pages[pageIndex] ?? [], pageIndex, pageCount: pages.length };
}
