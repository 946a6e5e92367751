import { Badge } from '../ui/Badge.js';

export function VirtualBadge({ style }) {
  return <Badge tone="warning" label="Virtual" style={style} />;
}
