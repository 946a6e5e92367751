import { usePermission } from '../../hooks/usePermission.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { ListRow } from '../ui/ListRow.js';

/** Shown while the phone keeps reminders from appearing. */
export function ReminderPermissionRow() {
  const { reminders } = usePlatform();
  const { status, requestPermission } = usePermission('reminders');

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <ListRow
      icon="notifications-off-outline"
      title="Allow notifications"
      caption="Reminders do not appear without them"
      onPress={status === 'denied' ? reminders.openSettings : requestPermission}
    />
  );
}
