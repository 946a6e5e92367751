import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePreferencesStore } from '../../store/preferencesStore.js';
import { useWalletStore } from '../../store/walletStore.js';
import { listReminders } from '../../utils/listReminders.js';
import { requestPermissionWithReason } from '../../utils/requestPermissionWithReason.js';
import { usePermission } from '../usePermission.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useNotificationSettings } from './useNotifications.js';

const PERMISSION_REASON = {
  title: 'Get a reminder?',
  message: 'Rambla can remind you two hours before your bookings and events.',
};

/** Keeps the phone's reminders equal to the stored bookings and tickets. Mounted once for a member. */
export function useReminderSync() {
  const { reminders } = usePlatform();
  const navigation = useNavigation();
  const { bookings, tickets } = useWalletStore();
  const { status: permissionStatus } = usePermission('reminders');
  const isEnabled = useNotificationSettings()?.reminders;

  async function scheduleReminders(_backend, nextReminders) {
    if (nextReminders.length > 0 && !usePreferencesStore.getState().hasAskedForReminders) {
      usePreferencesStore.setState({ hasAskedForReminders: true });
      await requestPermissionWithReason(reminders, PERMISSION_REASON);
    }
    await reminders.replaceAll(nextReminders);
  }
  // The scope runs the updates in order, so that an earlier one cannot bring back a withdrawn reminder.
  const { mutate } = useServiceMutation(scheduleReminders, {
    scope: { id: 'reminders' },
    hasInlineError: true,
  });

  useEffect(() => {
    if (bookings && tickets && isEnabled !== undefined) {
      mutate(isEnabled ? listReminders({ bookings, tickets }, Date.now()) : []);
    }
  }, [bookings, isEnabled, mutate, permissionStatus, tickets]);

  useEffect(
    () => reminders.subscribeToTaps((route) => navigation.navigate(...route)),
    [navigation, reminders],
  );
}
