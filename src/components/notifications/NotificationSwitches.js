import { ReminderPermissionRow } from './ReminderPermissionRow.js';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../hooks/notifications/useNotifications.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { SwitchRow } from '../ui/SwitchRow.js';

const SWITCHES = {
  social: { icon: 'chatbubbles-outline', title: 'Messages and matches' },
  commerce: { icon: 'receipt-outline', title: 'Orders, bookings and events' },
  prizes: { icon: 'gift-outline', title: 'Prizes' },
  email: { icon: 'mail-outline', title: 'E-mail', caption: 'Receipts, booking changes and prizes' },
  reminders: { icon: 'alarm-outline', title: 'Reminders', caption: 'Before bookings and events' },
};

export function NotificationSwitches() {
  const settings = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  const isDisabled = useIsOffline() || !settings;

  return (
    <>
      {Object.entries(SWITCHES).map(([settingName, rowProps]) => (
        <SwitchRow
          key={settingName}
          {...rowProps}
          isOn={settings?.[settingName] ?? true}
          isDisabled={isDisabled}
          onChange={(isOn) => updateSettings.mutate({ [settingName]: isOn })}
        />
      ))}
      {settings?.reminders && <ReminderPermissionRow />}
    </>
  );
}
