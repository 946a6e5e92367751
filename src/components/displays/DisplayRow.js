import { DISPLAY_HEARTBEAT_MINUTES, formatDeviceTime, MINUTE_MS } from '@rambla/domain';
import { useLastHeartbeat } from '../../hooks/displays/useOperatorTools.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { DATE_TIME_FORMAT } from '../../utils/formatTime.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';

const OFFLINE_THRESHOLD_MS = (DISPLAY_HEARTBEAT_MINUTES + 1) * MINUTE_MS;

export function DisplayRow({ display, onPress }) {
  const heartbeat = useLastHeartbeat(display.id);
  const lastOnlineAt = heartbeat?.lastOnlineAt;
  const offlineAt = lastOnlineAt + OFFLINE_THRESHOLD_MS;
  const isOnline = useNowAtDeadlines([offlineAt]) < offlineAt;
  const badge = isOnline ? <Badge tone="success" label="Online" /> : <Badge label="Offline" />;

  return (
    <ListRow
      icon="tv-outline"
      title={display.name}
      caption={lastOnlineAt && `Last online ${formatDeviceTime(lastOnlineAt, DATE_TIME_FORMAT)}`}
      trailing={heartbeat !== undefined && badge}
      onPress={onPress}
    />
  );
}
