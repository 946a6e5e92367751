import { Badge } from '../ui/Badge.js';

const LOW_STOCK_THRESHOLD = 3;

/** Marks a product that is paused, sold out or nearly so. */
export function StockBadge({ product: { active, stock }, style }) {
  if (!active) {
    return <Badge tone="warning" label="Paused" style={style} />;
  }
  if (stock === 0) {
    return <Badge tone="danger" label="Sold out" style={style} />;
  }
  return stock <= LOW_STOCK_THRESHOLD && <Badge label={`${stock} left`} style={style} />;
}
