import { AboutRows } from '../../components/account/AboutRows.js';
import { ShowOnDisplayRow } from '../../components/displays/ShowOnDisplayRow.js';
import { GameSwitchRow } from '../../components/matching/GameSwitchRow.js';
import { NotificationSwitches } from '../../components/notifications/NotificationSwitches.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { Column } from '../../components/ui/Stack.js';
import { useEmail } from '../../hooks/auth/useSession.js';
import { useSignOut } from '../../hooks/auth/useSignIn.js';
import { setThemePreference, usePreferencesStore } from '../../store/preferencesStore.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message: 'Offline copies and unsent messages are removed from this phone. Your account stays as it is.',
  confirmLabel: 'Sign out of this phone',
};

export function SettingsScreen({ navigation }) {
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const email = useEmail();
  const signOut = useSignOut();

  return (
    <ScreenLayout title="Settings">
      <ScrollContent>
        <SectionHeader title="Visibility" />
        <GameSwitchRow />
        <ShowOnDisplayRow />
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SectionHeader title="Notifications" />
        <NotificationSwitches />
        <SectionHeader title="Theme" />
        <Column hasGutter paddingTop="sm">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Column>
        <SectionHeader title="Account" />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          caption={email}
          hasChevron={false}
          onPress={() => signOut.confirmAndMutate(SIGN_OUT_QUESTION)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          caption="Removes your profile and memberships"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <SectionHeader title="About" />
        <AboutRows />
      </ScrollContent>
    </ScreenLayout>
  );
}
